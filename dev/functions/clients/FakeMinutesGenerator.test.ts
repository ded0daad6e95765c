import { TEMPLATE_SECTIONS } from '~/api/model/template';

import { SAMPLE_SCRIPTS } from '../../samples/scripts';
import { FakeMinutesGenerator } from './FakeMinutesGenerator';

function generateMinutes(language, texts, template = 'minutes') {
  const segments = texts.map((text, index) => ({ index, speakerLabel: 'Speaker 1', text }));
  return new FakeMinutesGenerator().generateMinutes({
    template,
    language,
    memberNames: ['김민수'],
    segments,
  });
}

describe.each(SAMPLE_SCRIPTS)('the script $id', ({ language, template, segments }) => {
  let minutes;

  beforeAll(async () => {
    minutes = await generateMinutes(
      language,
      segments.map(({ text }) => text),
      template
    );
  });

  it('fills every section of its template', () => {
    const filledKeys = minutes.sections
      .filter(({ points }) => points.length > 0)
      .map(({ key }) => key);

    expect(['summary', ...filledKeys]).toEqual(TEMPLATE_SECTIONS[template]);
  });

  it('yields at least three keywords', () => {
    expect(minutes.keywords.length).toBeGreaterThanOrEqual(3);
  });

  it('yields a task that a speaker takes', () => {
    expect(minutes.actionItems).toContainEqual(expect.objectContaining({ isSelfAssigned: true }));
  });
});

it.each([
  ['en', 'Minsu sends the report by Friday.', ['Send the report', 'Minsu', false, 'by Friday']],
  ['en', 'Ana, could you book a room by tomorrow?', ['Book a room', 'Ana', false, 'by tomorrow']],
  ['en', "Okay, I'll call the printer.", ['Call the printer', null, true, null]],
  [
    'ko',
    '민수 씨, 보고서를 금요일까지 보내 주세요.',
    ['보고서 보내기', '민수 씨', false, '금요일까지'],
  ],
  [
    'ko',
    '장소는 제가 내일 오후 2시까지 예약하겠습니다.',
    ['장소 예약하기', null, true, '내일 오후 2시까지'],
  ],
])(
  'extracts the %s task in "%s"',
  async (language, text, [title, assigneeName, isSelfAssigned, deadlinePhrase]) => {
    const { actionItems } = await generateMinutes(language, [text]);

    expect(actionItems).toEqual([
      { title, assigneeName, isSelfAssigned, deadlinePhrase, segmentIndex: 0 },
    ]);
  }
);

it('takes the title from the announced topic', async () => {
  const { title } = await generateMinutes('ko', ['오늘은 가을 여행 일정을 논의할게요.']);

  expect(title).toBe('가을 여행 일정');
});

it('builds the title from keywords when no topic is announced', async () => {
  const { title } = await generateMinutes('en', [
    'The venue [laughter] has a stage.',
    'Is the venue on a hill?',
  ]);

  expect(title).toBe('Venue, stage, hill');
});

it('lists Korean keywords without particles, verbs or member names', async () => {
  const { keywords } = await generateMinutes('ko', [
    '민수가 숙소를 찾았어요. 숙소는 바다에서 가까워요.',
  ]);

  expect(keywords).toEqual(['숙소', '바다']);
});

it('extracts a referenced source', async () => {
  const { referencedSources } = await generateMinutes('en', [
    'According to the annual report, sales grew.',
  ]);

  expect(referencedSources).toEqual([{ title: 'Annual report', segmentIndex: 0 }]);
});

it('finds the only decision among 3,000 segments', async () => {
  const texts = new Array(3_000).fill('Nothing new here.').with(2_000, 'We decided to hire.');

  const { sections } = await generateMinutes('en', texts);

  expect(sections).toContainEqual({
    key: 'decisions',
    points: [{ text: 'Decided to hire.', segmentIndex: 2_000 }],
  });
});
