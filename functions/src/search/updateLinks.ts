import { compact, difference } from 'es-toolkit';
import {
  type CollectionReference,
  type FieldValue,
  getFirestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { MAX_RELATED_DOCUMENT_COUNT, MIN_LINK_SCORE } from '~/api/model/link';
import { getDocumentSubcollectionPath } from '~/api/model/paths';

import { getDocumentReference } from '../common/recordingEntities';
import { type IndexTarget, runIndexTransaction } from './indexRevision';
import { findNearestPassages, getPassagesCollection, type ScoredPassage } from './passages';

/** Exceeds the displayed count, so that links which other documents created are scored again. */
const MAX_NEIGHBOR_COUNT = 50;

type VectorValue = ReturnType<typeof FieldValue.vector>;

function getLinksCollection(groupId: string, fromId: string): CollectionReference {
  return getFirestore().collection(getDocumentSubcollectionPath(groupId, fromId, 'links'));
}

/** Returns the overview passages of similar documents, most similar first. */
async function findNeighbors(
  { groupId, documentId }: IndexTarget,
  overviewId: string
): Promise<ScoredPassage[]> {
  const overview = await getPassagesCollection(groupId).doc(overviewId).get();
  const vector = overview.get('overviewEmbedding') as VectorValue | undefined;
  if (!vector) {
    return [];
  }
  const overviews = await findNearestPassages(groupId, {
    vectorField: 'overviewEmbedding',
    queryVector: vector.toArray(),
    minScore: MIN_LINK_SCORE,
    limit: MAX_NEIGHBOR_COUNT,
  });
  return overviews.filter((passage) => passage.documentId !== documentId);
}

/** Returns `null` when the neighbor was deleted, or its overview replaced, after it was scored. */
async function confirmNeighbor(
  neighbor: ScoredPassage,
  transaction: Transaction
): Promise<ScoredPassage | null> {
  const snapshots = await transaction.getAll(
    getDocumentReference(neighbor.groupId, neighbor.documentId),
    getPassagesCollection(neighbor.groupId).doc(neighbor.id),
    { fieldMask: [] }
  );
  return snapshots.every((snapshot) => snapshot.exists) ? neighbor : null;
}

/**
 * Links the document with its most similar documents in both directions, and keeps each existing
 * link that still scores `MIN_LINK_SCORE`. Without `overviewId`, it removes every link.
 */
export async function updateLinks(
  target: IndexTarget,
  overviewId: string | undefined
): Promise<void> {
  const { groupId, documentId } = target;
  const links = await getLinksCollection(groupId, documentId).select().get();
  const linkedIds = links.docs.map(({ id }) => id);
  const neighbors = (overviewId ? await findNeighbors(target, overviewId) : []).filter(
    (neighbor, rank) => rank < MAX_RELATED_DOCUMENT_COUNT || linkedIds.includes(neighbor.documentId)
  );
  const obsoleteIds = difference(
    linkedIds,
    neighbors.map((neighbor) => neighbor.documentId)
  );

  await runIndexTransaction(target, async (transaction) => {
    const confirmedNeighbors = await Promise.all(
      neighbors.map((neighbor) => confirmNeighbor(neighbor, transaction))
    );
    for (const { documentId: otherId, score } of compact(confirmedNeighbors)) {
      const link = { fromId: documentId, toId: otherId, score };
      const reverseLink = { fromId: otherId, toId: documentId, score };
      transaction.set(getLinksCollection(groupId, documentId).doc(otherId), link);
      transaction.set(getLinksCollection(groupId, otherId).doc(documentId), reverseLink);
    }
    for (const otherId of obsoleteIds) {
      transaction.delete(getLinksCollection(groupId, documentId).doc(otherId));
      transaction.delete(getLinksCollection(groupId, otherId).doc(documentId));
    }
  });
}
