import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { documentKeySchema } from '~/api/model/document';

import { type IndexClients, indexDocument } from './indexDocument';

/** A younger record may belong to a task that is still running or retrying. */
const MIN_PENDING_AGE_MS = 5 * 60_000;
const MAX_DOCUMENT_COUNT = 100;

/**
 * Finishes the indexing that failed earlier, such as during an embedding outage. Each attempt renews
 * `pendingSince`, so a document that keeps failing does not block the others.
 */
export async function resumePendingIndexes(clients: IndexClients): Promise<void> {
  const pendingRecords = await getFirestore()
    .collectionGroup('passages')
    .where('pendingSince', '<=', new Date(Date.now() - MIN_PENDING_AGE_MS))
    .orderBy('pendingSince')
    .select('documentId')
    .limit(MAX_DOCUMENT_COUNT)
    .get();

  for (const record of pendingRecords.docs) {
    const documentKey = documentKeySchema.parse({
      ...record.data(),
      groupId: record.ref.parent.parent?.id,
    });
    try {
      await record.ref.update({ pendingSince: new Date() });
      await indexDocument(documentKey, clients);
    } catch (error) {
      logger.warn(`Indexing of documentId=${documentKey.documentId} failed`, error);
    }
  }
}
