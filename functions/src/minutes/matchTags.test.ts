import { matchTags } from './matchTags';

const TAGS = [
  { id: 'budget', label: '광고 예산' },
  { id: 'beta', label: 'Beta' },
];

describe('matchTags', () => {
  it('ignores spacing and letter case', () => {
    expect(matchTags(['광고예산', 'BETA'], TAGS)).toEqual(['budget', 'beta']);
  });

  it('does not match part of a label', () => {
    expect(matchTags(['광고', 'bet'], TAGS)).toEqual([]);
  });
});
