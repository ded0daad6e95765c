import { useDeferredValue, useMemo, useState } from 'react';

import type { TranscriptSegment } from '~/api/model/transcript';
import { createSegmentMatcher } from '~/lib/transcript/createSegmentMatcher';

export interface TranscriptFind {
  /** `null` while the find bar is closed. */
  input: string | null;
  setInput: (input: string | null) => void;
  /** The text that the matches are for. It lags behind `input` while the user types. */
  query: string;
  matchCount: number;
  /** Starts at 1, and is 0 without a match. */
  matchNumber: number;
  /** The index of the segment with the current match. */
  segmentIndex: number | undefined;
  moveToMatch: (direction: 1 | -1) => void;
}

export function useTranscriptFind(
  segments: TranscriptSegment[],
  includesTranslation: boolean
): TranscriptFind {
  const [{ input, matchIndex }, setState] = useState<{ input: string | null; matchIndex: number }>({
    input: null,
    matchIndex: 0,
  });
  const query = useDeferredValue(input?.trim() ?? '');
  const findSegmentIndexes = useMemo(
    () => createSegmentMatcher(segments, includesTranslation),
    [segments, includesTranslation]
  );
  const segmentIndexes = useMemo(() => findSegmentIndexes(query), [findSegmentIndexes, query]);
  const matchCount = segmentIndexes.length;
  // A correction can remove a match.
  const currentIndex = Math.min(matchIndex, matchCount - 1);

  return {
    input,
    setInput: (nextInput) => setState({ input: nextInput, matchIndex: 0 }),
    query,
    matchCount,
    matchNumber: currentIndex + 1,
    segmentIndex: segmentIndexes[currentIndex],
    moveToMatch(direction) {
      if (matchCount > 0) {
        setState({ input, matchIndex: (currentIndex + direction + matchCount) % matchCount });
      }
    },
  };
}
