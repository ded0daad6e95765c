/** @jest-environment ./tests/unit/TimeZoneEnvironment.js */
import { describeInEachTimeZone, describeInTimeZone } from '~/tests/unit/describeInTimeZone';

import {
  findRelativeDayName,
  getDayInOtherMonth,
  getDayKey,
  getDayPeriod,
  getMonthRange,
  getNextFullHour,
  listMonthDays,
  parseDayKey,
} from './days';

const SEOUL_MORNING = '2027-01-08T08:00+09:00';

describeInTimeZone('Asia/Seoul', () => {
  it('puts 08:00 Seoul time on its own day, not the UTC day', () => {
    expect(getDayKey(new Date(SEOUL_MORNING))).toBe('2027-01-08');
  });
});

describeInTimeZone('America/Los_Angeles', () => {
  it('puts 08:00 Seoul time on the previous day', () => {
    expect(getDayKey(new Date(SEOUL_MORNING))).toBe('2027-01-07');
  });

  it('bounds a month with a daylight-saving change by local midnights', () => {
    expect(getMonthRange(new Date('2027-03-31T12:00'))).toEqual({
      startAt: new Date('2027-03-01T00:00-08:00'),
      endAt: new Date('2027-04-01T00:00-07:00'),
    });
  });

  it('returns a future full hour during the hour that repeats', () => {
    expect(getNextFullHour(new Date('2027-11-07T01:30-08:00'))).toEqual(
      new Date('2027-11-07T02:00-08:00')
    );
  });
});

describeInEachTimeZone(() => {
  it('parses a day key as local midnight', () => {
    expect(parseDayKey('2027-01-08')).toEqual(new Date(2027, 0, 8));
  });

  it('lists each day of a month once', () => {
    const dayKeys = listMonthDays(new Date('2027-11-15T08:00')).map(getDayKey);

    expect([dayKeys.length, dayKeys[0], dayKeys.at(-1)]).toEqual([30, '2027-11-01', '2027-11-30']);
  });

  it.each([
    ['2027-03-13T23:59', 'yesterday'],
    ['2027-03-14T23:59', 'today'],
    ['2027-03-15T00:00', 'tomorrow'],
    ['2027-03-16T00:00', undefined],
  ])('on March 14, names %s as %s', (date, expected) => {
    expect(findRelativeDayName(new Date(date), new Date('2027-03-14T08:00'))).toBe(expected);
  });

  it.each([
    ['04:59', 'evening'],
    ['08:00', 'morning'],
    ['12:00', 'afternoon'],
    ['18:00', 'evening'],
  ])('puts %s in the %s', (time, expected) => {
    expect(getDayPeriod(new Date(`2027-01-07T${time}`))).toBe(expected);
  });

  it('selects February 1 as the month after January 31', () => {
    const now = new Date('2027-01-31T08:00');

    expect(getDayKey(getDayInOtherMonth(now, 1, now))).toBe('2027-02-01');
  });

  it('selects today on returning to the current month', () => {
    const day = getDayInOtherMonth(parseDayKey('2027-02-01'), -1, new Date('2027-01-07T08:00'));

    expect(getDayKey(day)).toBe('2027-01-07');
  });
});
