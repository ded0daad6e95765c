import { formatClockTime, parseClockTime } from './clockTime';

const CASES = [
  [0, '00:00'],
  [312_000, '05:12'],
  [3_723_000, '1:02:03'],
];

it.each(CASES)('formats %i ms as %s', (timeMs, text) => {
  expect(formatClockTime(timeMs)).toBe(text);
});

it.each(CASES)('returns %i ms for %s', (timeMs, text) => {
  expect(parseClockTime(text)).toBe(timeMs);
});

it.each(['', '12', '12:60', '1:2', '1:02:03:04'])('returns null for %j', (text) => {
  expect(parseClockTime(text)).toBeNull();
});
