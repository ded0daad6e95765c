import { getFirestore } from 'firebase-admin/firestore';

import { type DocumentKey, documentSchema, type GroupDocument } from '~/api/model/document';

import { parseSnapshot } from '../common/entities';
import { getDocumentReference } from '../recordings/recordingEntities';

/** Returns the documents that still exist, in order. Index records outlive a deleted document briefly. */
export async function listDocuments(documentKeys: DocumentKey[]): Promise<GroupDocument[]> {
  if (documentKeys.length === 0) {
    return [];
  }
  const snapshots = await getFirestore().getAll(
    ...documentKeys.map(({ groupId, documentId }) => getDocumentReference(groupId, documentId))
  );
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => parseSnapshot(snapshot, documentSchema));
}
