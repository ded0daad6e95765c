import { type DocumentSnapshot, getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { DocumentKey, GroupDocument } from '~/api/model/document';

import { hashText } from '../common/hashText';
import { getDocumentReference, getTombstoneReference } from '../common/recordingEntities';

const REVISION_FIELDS: (keyof GroupDocument)[] = [
  'currentVersion',
  'transcriptRevision',
  'keywords',
  'projectId',
  'tagIds',
];

/** The state of a document that one indexing run works from. */
export interface IndexTarget extends DocumentKey {
  revision: string;
}

/** The document changed or was deleted during an indexing run. A change starts another run. */
export class StaleRevisionError extends Error {
  override name = 'StaleRevisionError';
}

/** Returns a value that changes whenever the document's index must change. */
export function getIndexRevision(snapshot: DocumentSnapshot): string {
  return hashText(JSON.stringify(REVISION_FIELDS.map((field): unknown => snapshot.get(field))));
}

/**
 * Commits `writeChanges` only while the document exists at `revision`, so a slow run can neither
 * overwrite a newer one nor restore the index of a deleted document.
 */
export async function runIndexTransaction(
  { groupId, documentId, revision }: IndexTarget,
  writeChanges: (transaction: Transaction) => Promise<void> | void
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const [document, tombstone] = await transaction.getAll(
      getDocumentReference(groupId, documentId),
      getTombstoneReference(groupId, documentId),
      { fieldMask: REVISION_FIELDS }
    );
    if (!document?.exists || tombstone?.exists || getIndexRevision(document) !== revision) {
      throw new StaleRevisionError(`documentId=${documentId} is no longer at revision=${revision}`);
    }
    await writeChanges(transaction);
  });
}
