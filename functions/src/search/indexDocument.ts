import { chunk, isEqual, zip } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { type DocumentKey, documentSchema, type GroupDocument } from '~/api/model/document';
import { transcriptPageSchema } from '~/api/model/transcript';

import type { ServiceClients } from '../clients/types';
import { listEntities, parseSnapshot } from '../common/entities';
import { getDocumentReference } from '../common/recordingEntities';
import { getPagesCollection } from '../transcripts/transcriptPages';
import { createPassages, type PassageDraft } from './createPassages';
import {
  getIndexRevision,
  type IndexTarget,
  runIndexTransaction,
  StaleRevisionError,
} from './indexRevision';
import { getPassagesCollection } from './passages';
import { createTokenRecord, getTokenRecordReference } from './tokenRecords';
import { updateLinks } from './updateLinks';

const PASSAGE_BATCH_SIZE = 32;
const EMBEDDING_TIMEOUT_MS = 120_000;

export type IndexClients = Pick<ServiceClients, 'getEmbedder'>;

async function writeInBatches<Item>(
  target: IndexTarget,
  items: Item[],
  writeItem: (transaction: Transaction, item: Item) => void
): Promise<void> {
  for (const batch of chunk(items, PASSAGE_BATCH_SIZE)) {
    await runIndexTransaction(target, (transaction) =>
      batch.forEach((item) => writeItem(transaction, item))
    );
  }
}

/** Deletes obsolete passages, updates those whose text is unchanged, and returns the new drafts. */
async function reconcilePassages(
  target: IndexTarget,
  drafts: PassageDraft[],
  tokenRecordId: string
): Promise<PassageDraft[]> {
  const passages = getPassagesCollection(target.groupId);
  const { docs } = await passages
    .where('documentId', '==', target.documentId)
    .select('lines')
    .get();
  const storedLinesById = new Map(
    docs.map((snapshot): [string, unknown] => [snapshot.id, snapshot.get('lines')])
  );

  const currentIds = new Set([tokenRecordId, ...drafts.map(({ id }) => id)]);
  const obsoleteIds = [...storedLinesById.keys()].filter((id) => !currentIds.has(id));
  await writeInBatches(target, obsoleteIds, (transaction, id) =>
    transaction.delete(passages.doc(id))
  );

  const changedDrafts = drafts.filter(
    ({ id, passage }) => storedLinesById.has(id) && !isEqual(storedLinesById.get(id), passage.lines)
  );
  await writeInBatches(target, changedDrafts, (transaction, { id, passage }) =>
    transaction.update(passages.doc(id), { ...passage })
  );
  return drafts.filter(({ id }) => !storedLinesById.has(id));
}

/** Stores each batch as soon as it is embedded, so a retry resumes after the last stored one. */
async function embedPassages(
  target: IndexTarget,
  drafts: PassageDraft[],
  clients: IndexClients
): Promise<void> {
  const passages = getPassagesCollection(target.groupId);
  for (const batch of chunk(drafts, PASSAGE_BATCH_SIZE)) {
    const texts = batch.map(({ embeddingText }) => embeddingText);
    const signal = AbortSignal.timeout(EMBEDDING_TIMEOUT_MS);
    const vectors = await clients.getEmbedder().embedTexts(texts, signal);
    await writeInBatches(target, zip(batch, vectors), (transaction, [draft, vector]) =>
      transaction.set(passages.doc(draft.id), {
        ...draft.passage,
        [draft.vectorField]: FieldValue.vector(vector),
      })
    );
  }
}

async function writeIndex(
  target: IndexTarget,
  document: GroupDocument,
  clients: IndexClients
): Promise<void> {
  const pagesQuery = getPagesCollection(target.groupId, target.documentId).orderBy(
    'firstSegmentIndex'
  );
  const pages = await listEntities(pagesQuery, transcriptPageSchema);
  const tokenRecord = createTokenRecord(document, pages);
  const tokenRecordReference = getTokenRecordReference(document);
  const drafts = createPassages(
    document,
    pages.flatMap((page) => page.segments)
  );

  await runIndexTransaction(target, (transaction) => {
    transaction.set(tokenRecordReference, { ...tokenRecord, pendingSince: new Date() });
  });
  const newDrafts = await reconcilePassages(target, drafts, tokenRecordReference.id);
  await embedPassages(target, newDrafts, clients);
  await updateLinks(
    target,
    drafts.find(({ vectorField }) => vectorField === 'overviewEmbedding')?.id
  );
  await runIndexTransaction(target, (transaction) => {
    transaction.update(tokenRecordReference, { pendingSince: FieldValue.delete() });
  });
}

/**
 * Brings the document's token record, passages and links up to date. Idempotent, and safe to run
 * concurrently. Keyword search is current and obsolete passages are gone before the embedder is
 * used; if a later step throws, the token record keeps its `pendingSince`.
 */
export async function indexDocument(
  { groupId, documentId }: DocumentKey,
  clients: IndexClients
): Promise<void> {
  const snapshot = await getDocumentReference(groupId, documentId).get();
  if (!snapshot.exists) {
    return;
  }
  const target = { groupId, documentId, revision: getIndexRevision(snapshot) };
  try {
    await writeIndex(target, parseSnapshot(snapshot, documentSchema), clients);
  } catch (error) {
    if (!(error instanceof StaleRevisionError)) {
      throw error;
    }
  }
}
