import { formatDate } from './formatDate';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 7) }));
afterAll(() => jest.useRealTimers());

it('omits the current year', () => {
  expect(formatDate(new Date(2027, 0, 8), 'weekdayDate', 'ko')).toBe('1월 8일 (금)');
});

it('includes any other year', () => {
  expect(formatDate(new Date(2026, 11, 30), 'date', 'en')).toBe('Dec 30, 2026');
});
