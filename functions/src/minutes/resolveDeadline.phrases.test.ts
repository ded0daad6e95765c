import { resolveDeadline } from './resolveDeadline';

/** Wednesday, January 13, 2027. */
const CONTEXT = { meetingStartedAt: new Date('2027-01-13T10:00+09:00'), timeZone: 'Asia/Seoul' };

/** `localTime` is `MM-dd HH:mm` in 2027. */
function createSeoulDate(localTime: string) {
  return new Date(`2027-${localTime.replace(' ', 'T')}+09:00`);
}

describe('Korean phrases', () => {
  it.each([
    ['오늘 중으로', '01-13 18:00'],
    ['낼까지요', '01-14 18:00'],
    ['내일모레', '01-15 18:00'],
    ['글피', '01-16 18:00'],
    ['늦어도 목요일까지는', '01-14 18:00'],
    ['금요일 날까지 할게요', '01-15 18:00'],
    ['돌아오는 월요일', '01-18 18:00'],
  ])('resolves a day: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each([
    ['담주 화요일', '01-19 18:00'],
    ['차주 월요일', '01-18 18:00'],
    ['다 다음 주 수요일', '01-27 18:00'],
    ['이번 주 안으로', '01-15 18:00'],
    ['다음 주까지', '01-22 18:00'],
    ['주말까지', '01-17 18:00'],
    ['주말 전까지', '01-15 18:00'],
    ['2월 첫째 주 금요일', '02-05 18:00'],
    ['2월 둘째 주까지', '02-12 18:00'],
    ['이번 달 마지막 금요일', '01-29 18:00'],
  ])('resolves a week: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each([
    ['이십 일까지', '01-20 18:00'],
    ['이십일 일까지', '01-21 18:00'],
    ['5일까지', '02-05 18:00'],
    ['다음 달 10일 안에', '02-10 18:00'],
    ['시월 삼일', '10-03 18:00'],
    ['1월 20일 전까지', '01-20 18:00'],
    ['1/22(금)', '01-22 18:00'],
    ['2027. 1. 22.', '01-22 18:00'],
  ])('resolves a date: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each([
    ['월말', '01-31 18:00'],
    ['이달 안에', '01-31 18:00'],
    ['3월까지', '03-31 18:00'],
    ['이번 분기 말', '03-31 18:00'],
    ['상반기 중', '06-30 18:00'],
    ['연말까지', '12-31 18:00'],
  ])('resolves the end of a period: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each([
    ['이틀 뒤', '01-15 18:00'],
    ['삼 일 내로', '01-16 18:00'],
    ['일주일 안에', '01-20 18:00'],
    ['한 달 후', '02-13 18:00'],
    ['2주 뒤 월요일', '01-25 18:00'],
    ['내일부터 사흘 안에', '01-17 18:00'],
    ['영업일 기준 3일 이내', '01-18 18:00'],
    ['한 시간 반 뒤', '01-13 11:30'],
  ])('resolves a duration: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each([
    ['내일 오후 두 시 반', '01-14 14:30'],
    ['3시까지', '01-13 15:00'],
    ['내일 열 시 십오 분', '01-14 10:15'],
    ['내일 오후 03시', '01-14 15:00'],
    ['내일 06:30', '01-14 06:30'],
    ['내일 오전 중', '01-14 12:00'],
    ['퇴근 전까지', '01-13 18:00'],
    ['오늘 밤 12시', '01-13 23:59'],
    ['오늘 밤 1시', '01-14 01:00'],
    ['금요일 EOD까지', '01-15 18:00'],
  ])('resolves a time: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each(['다음 달 초', '2월 중순', '조만간', '이삼 일 안에', '2, 3일 안에', '목요일이나 금요일'])(
    'rejects %j as vague',
    (phrase) => {
      expect(resolveDeadline(phrase, CONTEXT)).toBeNull();
    }
  );

  it.each(['다음 회의 전까지', '3일 전까지', '금요일 전날', '다음 주 전까지', '그 다음 날'])(
    'rejects %j as relative to another day or event',
    (phrase) => {
      expect(resolveDeadline(phrase, CONTEXT)).toBeNull();
    }
  );

  it.each(['어제까지', '지난주 금요일', '이번 주 월요일', '1월 12일'])(
    'rejects %j as past',
    (phrase) => {
      expect(resolveDeadline(phrase, CONTEXT)).toBeNull();
    }
  );

  it.each(['2월 30일', '다음 달 31일', '1월 20일 금요일', '25시', '내일 3시 70분'])(
    'rejects %j as invalid',
    (phrase) => {
      expect(resolveDeadline(phrase, CONTEXT)).toBeNull();
    }
  );

  it('resolves decomposed Hangul', () => {
    expect(resolveDeadline('내일'.normalize('NFD'), CONTEXT)).toEqual(
      createSeoulDate('01-14 18:00')
    );
  });
});

describe('English phrases', () => {
  it.each([
    ['the day after tomorrow', '01-15 18:00'],
    ['no later than Thursday', '01-14 18:00'],
    ['Fri. at the latest', '01-15 18:00'],
    ['this coming Monday', '01-18 18:00'],
  ])('resolves a day: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each([
    ['next Friday', '01-22 18:00'],
    ['Monday of next week', '01-18 18:00'],
    ['by end of week', '01-15 18:00'],
    ['end of next week', '01-22 18:00'],
    ['over the weekend', '01-17 18:00'],
    ['before the weekend', '01-15 18:00'],
    ['the second Monday of next month', '02-08 18:00'],
    ['last Friday in March', '03-26 18:00'],
  ])('resolves a week: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each([
    ['by the 20th', '01-20 18:00'],
    ['the twenty-first', '01-21 18:00'],
    ['on the 5th', '02-05 18:00'],
    ['March third', '03-03 18:00'],
    ['Friday, Jan 22', '01-22 18:00'],
    ['2027-02-18', '02-18 18:00'],
  ])('resolves a date: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each([
    ['by the end of the month', '01-31 18:00'],
    ['end of February', '02-28 18:00'],
    ['end of Q2', '06-30 18:00'],
    ['by year-end', '12-31 18:00'],
  ])('resolves the end of a period: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each([
    ['in three days', '01-16 18:00'],
    ['in two weeks’ time', '01-27 18:00'],
    ['a week from Tuesday', '01-26 18:00'],
    ['Friday in two weeks', '01-29 18:00'],
    ['two Fridays from now', '01-22 18:00'],
    ['within 3 business days', '01-18 18:00'],
    ['in the next 48 hours', '01-15 10:00'],
  ])('resolves a duration: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each([
    ['EOD', '01-13 18:00'],
    ['close of business Thursday', '01-14 18:00'],
    ['tomorrow at two thirty', '01-14 14:30'],
    ['Friday at 9:30 a.m.', '01-15 09:30'],
    ['by noon tomorrow', '01-14 12:00'],
    ['first thing Monday morning', '01-18 09:00'],
    ['9 tonight', '01-13 21:00'],
    ['by midnight', '01-13 23:59'],
    ['2027-01-22T09:00', '01-22 09:00'],
  ])('resolves a time: %s', (phrase, expectedTime) => {
    expect(resolveDeadline(phrase, CONTEXT)).toEqual(createSeoulDate(expectedTime));
  });

  it.each(['ASAP', 'early next month', 'by March', 'in 2-3 days', 'Thursday or Friday', '4.22'])(
    'rejects %j as vague',
    (phrase) => {
      expect(resolveDeadline(phrase, CONTEXT)).toBeNull();
    }
  );

  it.each(['after Friday', 'a day before Friday', 'before next week', 'the next day'])(
    'rejects %j as relative to another day or event',
    (phrase) => {
      expect(resolveDeadline(phrase, CONTEXT)).toBeNull();
    }
  );

  it.each(['yesterday', 'last Friday', 'two days ago', 'March 3, 2020'])(
    'rejects %j as past',
    (phrase) => {
      expect(resolveDeadline(phrase, CONTEXT)).toBeNull();
    }
  );

  it.each(['February 30', 'Friday the 20th'])('rejects %j as invalid', (phrase) => {
    expect(resolveDeadline(phrase, CONTEXT)).toBeNull();
  });

  it.each(['5pm PST', '2027-01-22T09:00Z'])('rejects %j as in another time zone', (phrase) => {
    expect(resolveDeadline(phrase, CONTEXT)).toBeNull();
  });
});
