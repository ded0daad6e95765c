import { createNumberedSegments } from '~/tests/support/meetingData';

import {
  findReferencedPositionMs,
  findReferencedSegment,
  findSegmentAtPosition,
} from './findSegment';

const segments = createNumberedSegments(3);

describe('findSegmentAtPosition', () => {
  it.each([
    ['before the first segment', 0, undefined],
    ['in the pause after a segment', 10_200, 0],
    ['one frame before a segment', 10_350, 1],
    ['after the last segment', 99_000, 2],
  ])('handles a position %s', (_description, positionMs, expectedIndex) => {
    expect(findSegmentAtPosition(segments, positionMs)?.index).toBe(expectedIndex);
  });
});

describe('findReferencedSegment', () => {
  it.each([
    ['a start time that was rounded down', { timeMs: 10_000 }, 1],
    ['a time inside a segment', { timeMs: 15_000 }, 1],
    ['an index together with a time', { segmentIndex: 0, timeMs: 15_000 }, 0],
    ['an index out of range', { segmentIndex: 3 }, undefined],
    ['an empty reference', {}, undefined],
  ])('resolves %s', (_description, reference, expectedIndex) => {
    expect(findReferencedSegment(segments, reference)?.index).toBe(expectedIndex);
  });
});

describe('findReferencedPositionMs', () => {
  it('moves a rounded time to the start of its segment', () => {
    expect(findReferencedPositionMs(segments, { timeMs: 10_000 })).toBe(10_400);
  });

  it('keeps a time inside a segment', () => {
    expect(findReferencedPositionMs(segments, { timeMs: 15_000 })).toBe(15_000);
  });

  it('keeps the time while the transcript is not loaded', () => {
    expect(findReferencedPositionMs([], { segmentIndex: 1, timeMs: 10_400 })).toBe(10_400);
  });
});
