import { getDateRange } from './dateFilter';

const SUNDAY_EVENING = new Date(2027, 0, 31, 21, 30);

it.each([
  ['today', new Date(2027, 0, 31), new Date(2027, 1, 1)],
  ['thisWeek', new Date(2027, 0, 25), new Date(2027, 1, 1)],
  ['thisMonth', new Date(2027, 0, 1), new Date(2027, 1, 1)],
  ['lastMonth', new Date(2026, 11, 1), new Date(2027, 0, 1)],
  ['thisYear', new Date(2027, 0, 1), new Date(2028, 0, 1)],
])('resolves %s', (preset, startAt, endAt) => {
  expect(getDateRange(preset, SUNDAY_EVENING)).toEqual({ startAt, endAt });
});

it('resolves lastMonth to February on March 31', () => {
  expect(getDateRange('lastMonth', new Date(2027, 2, 31)).startAt).toEqual(new Date(2027, 1, 1));
});

it('includes the whole first and last day of a custom range', () => {
  const range = { firstDay: new Date(2027, 0, 4, 15), lastDay: new Date(2027, 0, 6, 9) };

  expect(getDateRange(range, SUNDAY_EVENING)).toEqual({
    startAt: new Date(2027, 0, 4),
    endAt: new Date(2027, 0, 7),
  });
});
