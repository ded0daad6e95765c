import {
  type CollectionReference,
  FieldValue,
  getFirestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { getDocumentSubcollectionPath } from '~/api/model/paths';
import {
  type TranscriptPage,
  transcriptPageSchema,
  type TranscriptSegment,
} from '~/api/model/transcript';

import { listEntities } from '../common/entities';
import { getDocumentReference } from '../common/recordingEntities';

export function getPagesCollection(groupId: string, documentId: string): CollectionReference {
  const path = getDocumentSubcollectionPath(groupId, documentId, 'transcriptPages');
  return getFirestore().collection(path);
}

/** Returns every segment of a document. A segment's `index` is its index in the result. */
export async function listSegments(
  groupId: string,
  documentId: string,
  transaction?: Transaction
): Promise<TranscriptSegment[]> {
  const query = getPagesCollection(groupId, documentId).orderBy('firstSegmentIndex');
  const pages = await listEntities(query, transcriptPageSchema, transaction);
  return pages.flatMap((page) => page.segments);
}

/** Writes `pages` and increments the document's `transcriptRevision`. */
export function writePages(
  groupId: string,
  documentId: string,
  pages: TranscriptPage[],
  transaction: Transaction
): void {
  for (const { id, ...page } of pages) {
    transaction.set(getPagesCollection(groupId, documentId).doc(id), page);
  }
  transaction.update(getDocumentReference(groupId, documentId), {
    transcriptRevision: FieldValue.increment(1),
  });
}
