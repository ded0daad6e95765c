import fc from 'fast-check';

import { type DeadlineContext, resolveDeadline } from './resolveDeadline';

const RUN_OPTIONS = { seed: 20270113, numRuns: 1_000 };

const TIME_ZONES = ['Asia/Seoul', 'America/New_York', 'America/Santiago', 'Australia/Lord_Howe'];
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const KOREAN_WORDS = (
  '오늘 내일 모레 이번 다음 주 달 말 금요일 일요일 삼월 십오일 이틀 두 시간 뒤 안에 부터 오전 오후 밤 ' +
  '시 반 마지막 둘째 전 까지'
).split(' ');

const ENGLISH_WORDS = (
  'by at in the this next last end of from today tomorrow Friday March week month days hours two ' +
  'first noon tonight pm 0 3 12 31st 9:30 2/29 2027'
).split(' ');

const contextArbitrary = fc.record({
  meetingStartedAt: fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  }),
  timeZone: fc.constantFrom(...TIME_ZONES),
});

function createWordsArbitrary(words: string[]) {
  return fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 5 });
}

const spokenPhraseArbitrary = fc
  .oneof(createWordsArbitrary(KOREAN_WORDS), createWordsArbitrary(ENGLISH_WORDS))
  .map((words) => words.join(' '));

function assertForAnyMeeting<Input>(
  inputArbitrary: fc.Arbitrary<Input>,
  assertProperty: (input: Input, context: DeadlineContext) => void
) {
  fc.assert(fc.property(inputArbitrary, contextArbitrary, assertProperty), RUN_OPTIONS);
}

it('returns null or a date after the start of the meeting, for any text', () => {
  const textArbitrary = fc.oneof(spokenPhraseArbitrary, fc.string({ unit: 'binary' }), fc.string());

  assertForAnyMeeting(textArbitrary, (phrase, context) => {
    const dueAt = resolveDeadline(phrase, context);

    expect(dueAt === null || dueAt > context.meetingStartedAt).toBe(true);
  });
});

it('returns null for any phrase that includes an unknown word', () => {
  assertForAnyMeeting(spokenPhraseArbitrary, (phrase, context) => {
    expect(resolveDeadline(`${phrase} unless`, context)).toBeNull();
  });
});

it('ignores the spacing of a Korean phrase', () => {
  assertForAnyMeeting(createWordsArbitrary(KOREAN_WORDS), (words, context) => {
    expect(resolveDeadline(words.join(' '), context)).toEqual(
      resolveDeadline(words.join(''), context)
    );
  });
});

it('resolves a weekday to 18:00 on that weekday in the time zone of the meeting', () => {
  assertForAnyMeeting(fc.constantFrom(...WEEKDAYS), (weekday, context) => {
    const localTime = resolveDeadline(weekday, context)?.toLocaleString('en-GB', {
      timeZone: context.timeZone,
      weekday: 'long',
      hour: '2-digit',
      minute: '2-digit',
    });

    expect(localTime).toMatch(new RegExp(`^${weekday},? 18:00$`));
  });
});
