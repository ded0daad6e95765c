import { countEligibleVoters, getDefaultClosingTime, getNextSelection, tallyVotes } from './polls';

function tallySelections(selections) {
  const votes = selections.map((optionIndexes, index) => ({
    userId: `user-${index}`,
    optionIndexes,
  }));
  return tallyVotes(['Rooftop', 'Office', 'Park'], votes);
}

describe('tallyVotes', () => {
  it.each([
    ['no votes', [], [0, 0, 0]],
    ['single choices', [[0], [0], [2]], [67, 0, 33]],
    ['multiple choices', [[0, 1], [0]], [100, 50, 0]],
  ])('gives each option its share of the voters for %s', (_name, selections, expected) => {
    expect(tallySelections(selections).map(({ percentage }) => percentage)).toEqual(expected);
  });

  it.each([
    ['no votes', [], [false, false, false]],
    ['a winner', [[1], [1], [2]], [false, true, false]],
    ['a tie', [[0], [2]], [true, false, true]],
  ])('marks the leading options for %s', (_name, selections, expected) => {
    expect(tallySelections(selections).map(({ isLeading }) => isLeading)).toEqual(expected);
  });
});

describe('getNextSelection', () => {
  it('replaces the selection in a single-choice poll', () => {
    expect(getNextSelection({ multi: false }, [0], 2)).toEqual([2]);
  });

  it('adds an unselected option in a multiple-choice poll', () => {
    expect(getNextSelection({ multi: true }, [0], 2)).toEqual([0, 2]);
  });

  it('removes a selected option in a multiple-choice poll', () => {
    expect(getNextSelection({ multi: true }, [0, 2], 0)).toEqual([2]);
  });
});

it('counts former members and deleted accounts that voted as eligible', () => {
  const votes = [{ userId: 'emma' }, { userId: 'former' }, { userId: null }, { userId: null }];

  expect(countEligibleVoters(['emma', 'minsu'], votes)).toBe(5);
});

it.each(['2027-01-08T09:00', '2027-01-08T23:30'])('closes at 18:00 on the day after %s', (now) => {
  expect(getDefaultClosingTime(new Date(now))).toEqual(new Date('2027-01-09T18:00'));
});
