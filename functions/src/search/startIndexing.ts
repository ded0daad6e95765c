import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';

import { FUNCTIONS_REGION } from '~/api/model/callable';
import { type DocumentKey, documentSchema } from '~/api/model/document';

import { findEntity } from '../common/entities';
import { getDocumentReference } from '../common/recordingEntities';
import { TASK_TIMEOUT_SEC } from '../processing/CloudTasksJobQueue';
import { getTokenRecordReference } from './tokenRecords';

const recordKeySchema = documentSchema.pick({ id: true, groupId: true, createdAt: true });

/** The transaction keeps a late trigger from creating a record for a deleted document. */
async function markIndexPending({ groupId, documentId }: DocumentKey): Promise<void> {
  const { path } = getDocumentReference(groupId, documentId);
  await getFirestore().runTransaction(async (transaction) => {
    const document = await findEntity(path, recordKeySchema, transaction);
    if (document) {
      const fields = { documentId, pendingSince: new Date() };
      transaction.set(getTokenRecordReference(document), fields, { merge: true });
    }
  });
}

/**
 * Enqueues an `indexDocument` task. `pendingSince` is set first, so `resumePendingIndexes` also
 * finds a document whose task never commits.
 */
export async function startIndexing(documentKey: DocumentKey): Promise<void> {
  await markIndexPending(documentKey);
  await getFunctions()
    .taskQueue(`locations/${FUNCTIONS_REGION}/functions/indexDocument`)
    .enqueue(documentKey, { dispatchDeadlineSeconds: TASK_TIMEOUT_SEC });
}
