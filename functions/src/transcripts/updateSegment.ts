import type { Transaction } from 'firebase-admin/firestore';

import type { GroupDocument } from '~/api/model/document';
import { AppError } from '~/api/model/errors';
import { transcriptPageSchema, type TranscriptSegment } from '~/api/model/transcript';

import { listEntities } from '../common/entities';
import { getDocumentReference } from '../common/recordingEntities';
import { moveTalkTime } from './speakers';
import { getPagesCollection, writePages } from './transcriptPages';

/** Below Firestore's 1 MiB document limit. */
const MAX_PAGE_JSON_BYTES = 1_000_000;

export type SegmentChanges = Partial<
  Pick<TranscriptSegment, 'text' | 'speakerLabel' | 'translation'>
>;

function applyChanges(segment: TranscriptSegment, changes: SegmentChanges): TranscriptSegment {
  const { text = segment.text, speakerLabel = segment.speakerLabel } = changes;
  const { translation = text === segment.text ? segment.translation : null } = changes;
  return { ...segment, text, speakerLabel, translation };
}

/**
 * Changes one segment and returns it. New text clears the translation unless `changes` has one, and
 * a new speaker takes over the segment's talk time. `document` must come from `transaction`, and
 * the caller's reads must come first, because this function reads and then writes.
 */
export async function updateSegment(
  { id: documentId, groupId, speakers }: GroupDocument,
  segmentIndex: number,
  changes: SegmentChanges,
  transaction: Transaction
): Promise<TranscriptSegment> {
  const pageQuery = getPagesCollection(groupId, documentId)
    .where('firstSegmentIndex', '<=', segmentIndex)
    .orderBy('firstSegmentIndex', 'desc')
    .limit(1);
  const [page] = await listEntities(pageQuery, transcriptPageSchema, transaction);
  const segment = page?.segments[segmentIndex - page.firstSegmentIndex];
  if (!page || !segment) {
    throw new AppError('not-found', `documentId=${documentId} has no segmentIndex=${segmentIndex}`);
  }

  const updatedSegment = applyChanges(segment, changes);
  if (!speakers.some((speaker) => speaker.label === updatedSegment.speakerLabel)) {
    throw new AppError(
      'invalid-input',
      `speakerLabel is not a speaker of documentId=${documentId}`
    );
  }
  const segments = page.segments.with(segmentIndex - page.firstSegmentIndex, updatedSegment);
  if (Buffer.byteLength(JSON.stringify(segments)) > MAX_PAGE_JSON_BYTES) {
    throw new AppError(
      'limit-exceeded',
      `pageId=${page.id} of documentId=${documentId} would exceed ${MAX_PAGE_JSON_BYTES} bytes`
    );
  }

  writePages(groupId, documentId, [{ ...page, segments }], transaction);
  transaction.update(getDocumentReference(groupId, documentId), {
    speakers: moveTalkTime(speakers, segment, updatedSegment.speakerLabel),
  });
  return updatedSegment;
}
