import type { TranscriptSegment } from '~/api/model/transcript';

/** A player can report a position up to one AAC frame before the one that it was sent to. */
const SEEK_TOLERANCE_MS = 64;
/** A time in a document body is rounded down to the second. */
const CITED_TIME_PRECISION_MS = 1000;

/** Refers to a line of a transcript. `segmentIndex` takes precedence. */
export interface SegmentReference {
  segmentIndex?: number;
  timeMs?: number;
}

/** Returns the last segment that has started at `positionMs`. */
export function findSegmentAtPosition(
  segments: TranscriptSegment[],
  positionMs: number
): TranscriptSegment | undefined {
  return segments.findLast(({ startMs }) => startMs <= positionMs + SEEK_TOLERANCE_MS);
}

export function findReferencedSegment(
  segments: TranscriptSegment[],
  { segmentIndex, timeMs }: SegmentReference
): TranscriptSegment | undefined {
  if (segmentIndex !== undefined) {
    return segments[segmentIndex];
  }
  if (timeMs === undefined) {
    return undefined;
  }
  return (
    segments.find(
      ({ startMs }) => startMs >= timeMs && startMs < timeMs + CITED_TIME_PRECISION_MS
    ) ?? findSegmentAtPosition(segments, timeMs)
  );
}

/** Returns the position to play `reference` from, which is never before its segment. */
export function findReferencedPositionMs(
  segments: TranscriptSegment[],
  reference: SegmentReference
): number | undefined {
  const segment = findReferencedSegment(segments, reference);
  return segment ? Math.max(segment.startMs, reference.timeMs ?? 0) : reference.timeMs;
}
