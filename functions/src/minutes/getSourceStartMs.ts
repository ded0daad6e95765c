import type { GroupDocument } from '~/api/model/document';
import type { TranscriptSegment } from '~/api/model/transcript';

/** Returns the time that a reference to `segment` shows; `null` for a transcript without times. */
export function getSourceStartMs(
  segment: TranscriptSegment | null,
  { hasTimestamps }: Pick<GroupDocument, 'hasTimestamps'>
): number | null {
  return segment && hasTimestamps ? segment.startMs : null;
}
