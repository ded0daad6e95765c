import { chunk } from 'es-toolkit';
import {
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

/** Deleted index entries count towards the 10 MiB limit of a commit, and a passage has many. */
const DELETE_BATCH_SIZE = 20;
const TRANSACTION_BATCH_SIZE = 100;

export async function listReferences(query: Query): Promise<DocumentReference[]> {
  const querySnapshot = await query.select().get();
  return querySnapshot.docs.map((snapshot) => snapshot.ref);
}

export async function deleteReferences(references: DocumentReference[]): Promise<void> {
  for (const batchReferences of chunk(references, DELETE_BATCH_SIZE)) {
    const batch = getFirestore().batch();
    batchReferences.forEach((reference) => batch.delete(reference));
    await batch.commit();
  }
}

export async function deleteQueryResults(query: Query): Promise<void> {
  await deleteReferences(await listReferences(query));
}

/**
 * Runs `writeChanges` in one transaction for each batch of results. The transaction reads its batch
 * again, so `snapshots` omits deleted documents and can include some that no longer match `query`.
 */
export async function runBatchTransactions(
  query: Query,
  writeChanges: (snapshots: DocumentSnapshot[], transaction: Transaction) => Promise<void> | void
): Promise<void> {
  for (const references of chunk(await listReferences(query), TRANSACTION_BATCH_SIZE)) {
    await getFirestore().runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(...references);
      const existingSnapshots = snapshots.filter((snapshot) => snapshot.exists);
      await writeChanges(existingSnapshots, transaction);
    });
  }
}
