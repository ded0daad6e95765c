import { execFileSync } from 'node:child_process';

import { resolveDeadline } from './resolveDeadline';

function resolveInZone(phrase: string, startedAt: string, timeZone = 'Asia/Seoul') {
  return resolveDeadline(phrase, { meetingStartedAt: new Date(startedAt), timeZone });
}

describe('the meeting date', () => {
  it('is the date in the time zone of the recording, not in UTC', () => {
    expect(resolveInZone('내일 오후 2시', '2027-01-13T08:00+09:00')).toEqual(
      new Date('2027-01-14T14:00+09:00')
    );
  });

  it.each([
    ['a bare weekday excludes the meeting date', 'Friday', '2027-01-15', '2027-01-22'],
    ['"this" weekday includes the meeting date', 'this Friday', '2027-01-15', '2027-01-15'],
    ['next week starts on the day after a Sunday', 'next Friday', '2027-01-17', '2027-01-22'],
    ['next week starts seven days after a Monday', 'next Friday', '2027-01-18', '2027-01-29'],
    ['this week ends on Sunday once Friday has passed', '이번 주 안에', '2027-01-16', '2027-01-17'],
    ['next month follows a month of 31 days', '다음 달 말', '2027-01-31', '2027-02-28'],
    ['a date in January follows a meeting in December', '1월 5일', '2027-12-20', '2028-01-05'],
    ['the 31st skips a month without one', 'by the 31st', '2027-04-10', '2027-05-31'],
    ['February 29 is in the next leap year', 'Feb 29', '2027-06-01', '2028-02-29'],
  ])('%s', (_description, phrase, meetingDate, expectedDate) => {
    expect(resolveInZone(phrase, `${meetingDate}T10:00+09:00`)).toEqual(
      new Date(`${expectedDate}T18:00+09:00`)
    );
  });
});

describe('an evening meeting', () => {
  const startedAt = '2027-01-13T19:30+09:00';

  it('moves "today" from 18:00 to the end of the day', () => {
    expect(resolveInZone('오늘까지', startedAt)).toEqual(new Date('2027-01-13T23:59+09:00'));
  });

  it('reads an hour as p.m. when its a.m. reading has passed', () => {
    expect(resolveInZone('오늘 10시까지', startedAt)).toEqual(new Date('2027-01-13T22:00+09:00'));
  });

  it('gives no deadline for a time that has passed', () => {
    expect(resolveInZone('by 3 pm', startedAt)).toBeNull();
  });
});

describe('daylight saving time', () => {
  it.each([
    [
      'keeps 18:00 after clocks go forward',
      'Monday',
      '2027-03-12T15:00Z',
      '2027-03-15T18:00-04:00',
    ],
    [
      'keeps 18:00 after clocks go back',
      'in a week',
      '2027-11-03T15:00Z',
      '2027-11-10T18:00-05:00',
    ],
    ['counts hours as elapsed time', 'in 24 hours', '2027-03-13T15:00Z', '2027-03-14T15:00Z'],
    [
      'moves a skipped time forward',
      'Sunday 2:30am',
      '2027-03-12T15:00Z',
      '2027-03-14T03:30-04:00',
    ],
    [
      'takes the first repeated time',
      'Sunday 1:30am',
      '2027-11-05T15:00Z',
      '2027-11-07T01:30-04:00',
    ],
  ])('%s', (_description, phrase, startedAt, expectedInstant) => {
    expect(resolveInZone(phrase, startedAt, 'America/New_York')).toEqual(new Date(expectedInstant));
  });

  // Jest cannot change the time zone of its own process.
  it.each(['UTC', 'Europe/Berlin'])('is independent of the process time zone %s', (processZone) => {
    const script = `require('./resolveDeadline').resolveDeadline('tomorrow 1:30am', {
      meetingStartedAt: new Date('2027-10-30T22:30Z'),
      timeZone: 'Europe/London',
    }).toISOString()`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: processZone },
      encoding: 'utf8',
    });

    expect(output.trim()).toBe('2027-10-31T00:30:00.000Z');
  });
});

describe('invalid input', () => {
  it.each(['', '  ', '까지', 'by'])('gives no deadline for %j', (phrase) => {
    expect(resolveInZone(phrase, '2027-01-13T10:00+09:00')).toBeNull();
  });

  it('gives no deadline for an unknown time zone', () => {
    expect(resolveInZone('tomorrow', '2027-01-13T10:00+09:00', 'Asia/Unknown')).toBeNull();
  });
});
