import { createSegmentMatcher } from './createSegmentMatcher';

const segments = [
  { index: 0, text: '광고예산을 정해요', translation: 'Set the ad Budget' },
  { index: 1, text: '출시는 3월이에요', translation: null },
];

describe('createSegmentMatcher', () => {
  it('finds a word inside a Korean compound', () => {
    expect(createSegmentMatcher(segments, false)('예산')).toEqual([0]);
  });

  it('searches the translation when it is included', () => {
    expect(createSegmentMatcher(segments, true)('budg')).toEqual([0]);
  });

  it('ignores a translation that is not included', () => {
    expect(createSegmentMatcher(segments, false)('budg')).toEqual([]);
  });

  it('finds nothing for a blank query', () => {
    expect(createSegmentMatcher(segments, true)(' ')).toEqual([]);
  });
});
