import { createListItems } from './createListItems';

const THURSDAY = new Date(2027, 0, 21, 12);
const MONDAY = new Date(2027, 0, 18, 12);

/** Returns each heading's name and each document's day of January. */
function listItemNames(days, now) {
  const documents = days.map((day) => ({ id: day, createdAt: new Date(2027, 0, day) }));
  return createListItems(documents, now).map((item) => item.name ?? item.key);
}

it('puts one heading before each period', () => {
  expect(listItemNames([21, 20, 19, 18, 17, 11, 10, 1], THURSDAY).join(' ')).toBe(
    'today 21 yesterday 20 thisWeek 19 18 lastWeek 17 11 month 10 1'
  );
});

it('starts a new period for each older month', () => {
  expect(listItemNames([1, 0], THURSDAY)).toEqual(['month', 1, 'month', 0]);
});

it('lists Sunday under yesterday on a Monday', () => {
  expect(listItemNames([17, 16], MONDAY)).toEqual(['yesterday', 17, 'lastWeek', 16]);
});

it('lists a document with a future date under today', () => {
  expect(listItemNames([22, 21], THURSDAY)).toEqual(['today', 22, 21]);
});
