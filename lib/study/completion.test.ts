import { createStudyUnits, createUnitIds } from '~/tests/support/createStudyUnits';

import { applyCompletionChanges, rankMembers, summarizeProgress } from './completion';

describe('summarizeProgress', () => {
  it.each([
    [0, 0, 0],
    [0, 4, 0],
    [1, 4, 25],
    [2, 3, 67],
    [1, 500, 1],
    [499, 500, 99],
    [500, 500, 100],
  ])('reports %i of %i units as %i percent', (completedCount, unitCount, expectedPercentage) => {
    const units = createStudyUnits(createUnitIds(unitCount));

    const { percentage } = summarizeProgress(units, new Set(createUnitIds(completedCount)));

    expect(percentage).toBe(expectedPercentage);
  });

  it('does not count a deleted unit', () => {
    const summary = summarizeProgress(createStudyUnits(['a', 'b']), new Set(['a', 'deleted']));

    expect(summary).toMatchObject({ completedCount: 1, percentage: 50 });
  });

  it('returns the first incomplete unit as the next one', () => {
    const { nextUnit } = summarizeProgress(createStudyUnits(['a', 'b', 'c']), new Set(['b']));

    expect(nextUnit.id).toBe('a');
  });
});

describe('applyCompletionChanges', () => {
  it('adds a completed unit to the stored ones', () => {
    const changes = [{ unitId: 'b', isCompleted: true }];

    expect(applyCompletionChanges(['a'], changes)).toEqual(new Set(['a', 'b']));
  });

  it('uses the latest change to a unit', () => {
    const changes = [true, false].map((isCompleted) => ({ unitId: 'a', isCompleted }));

    expect(applyCompletionChanges([], changes)).toEqual(new Set());
  });
});

describe('rankMembers', () => {
  it('sorts the highest percentage first', () => {
    const percentages = new Map(Object.entries({ jiwoo: 25, minsu: 75 }));

    expect(rankMembers(['jiwoo', 'minsu'], percentages)[0].userId).toBe('minsu');
  });

  it('reports 0 for a member without a record', () => {
    expect(rankMembers(['jiwoo'], new Map())).toEqual([{ userId: 'jiwoo', percentage: 0 }]);
  });

  it('omits a former member', () => {
    expect(rankMembers([], new Map([['minsu', 50]]))).toEqual([]);
  });
});
