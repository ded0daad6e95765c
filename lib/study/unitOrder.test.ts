import { createStudyUnits } from '~/tests/support/createStudyUnits';

import { getNextOrder, getOrderChanges, moveUnitId, sortUnitsByIds } from './unitOrder';

const UNITS = createStudyUnits(['a', 'b', 'c']);

function getSortedIds(unitIds) {
  return sortUnitsByIds(UNITS, unitIds).map(({ id }) => id);
}

describe('getNextOrder', () => {
  it('uses the current time', () => {
    expect(getNextOrder(UNITS, new Date(1_000))).toBe(1_000);
  });

  it('follows the last unit when the clock is behind it', () => {
    expect(getNextOrder(UNITS, new Date(5))).toBe(21);
  });
});

describe('sortUnitsByIds', () => {
  it('ignores an unknown id', () => {
    expect(getSortedIds(['c', 'deleted', 'a', 'b'])).toEqual(['c', 'a', 'b']);
  });

  it('appends unlisted units in their current order', () => {
    expect(getSortedIds(['b'])).toEqual(['b', 'a', 'c']);
  });
});

describe('moveUnitId', () => {
  it.each([
    ['c', 0, ['c', 'a', 'b']],
    ['a', 1, ['b', 'a', 'c']],
    ['a', 2, ['b', 'c', 'a']],
  ])('moves %s to index %i', (unitId, targetIndex, expectedIds) => {
    expect(moveUnitId(['a', 'b', 'c'], unitId, targetIndex)).toEqual(expectedIds);
  });
});

describe('getOrderChanges', () => {
  it('changes only the units whose index differs', () => {
    expect(getOrderChanges(sortUnitsByIds(UNITS, ['b', 'a', 'c']))).toEqual([
      { id: 'b', order: 0 },
      { id: 'a', order: 10 },
    ]);
  });

  it('makes equal orders distinct', () => {
    expect(getOrderChanges(UNITS.map((unit) => ({ ...unit, order: 7 })))).toEqual([
      { id: 'b', order: 8 },
      { id: 'c', order: 9 },
    ]);
  });
});
