import {
  type CollectionReference,
  FieldValue,
  getFirestore,
  type Query,
} from 'firebase-admin/firestore';

import { type DocumentKey, documentSchema } from '~/api/model/document';
import { AppError } from '~/api/model/errors';
import { getCollectionPath, getDocumentSubcollectionPath } from '~/api/model/paths';
import type { Task } from '~/api/model/task';

import type { ObjectStorage } from '../clients/types';
import { deleteQueryResults, deleteReferences, listReferences } from '../common/bulkWrites';
import { findEntity } from '../common/entities';
import { assertOwnerOrAdmin, requireMember } from '../common/membership';
import {
  getDocumentReference,
  getRecordingReference,
  getTombstoneReference,
} from '../common/recordingEntities';
import { deleteNotifications } from '../notifications/deleteNotifications';
import { getJobReference } from '../processing/jobs';
import { deleteAudioObjects } from './audioObjects';
import { scheduleCleanup } from './cleanupJobs';

const EMPTY_TASK_SOURCE = {
  documentId: null,
  segmentIndex: null,
  sourceStartMs: null,
  assigneeSpeakerLabel: null,
  isSourceDeleted: true,
} satisfies Partial<Task>;

function getSubcollection(
  ...pathSegments: Parameters<typeof getDocumentSubcollectionPath>
): CollectionReference {
  return getFirestore().collection(getDocumentSubcollectionPath(...pathSegments));
}

function queryByDocumentId(
  groupId: string,
  documentId: string,
  collectionName: 'passages' | 'tasks'
): Query {
  return getFirestore()
    .collection(getCollectionPath(groupId, collectionName))
    .where('documentId', '==', documentId);
}

/** Links are symmetric. The outgoing links locate the incoming ones, so they are deleted last. */
async function deleteLinks(groupId: string, documentId: string): Promise<void> {
  const outgoingLinks = await listReferences(getSubcollection(groupId, documentId, 'links'));
  const incomingLinks = outgoingLinks.map((link) =>
    getSubcollection(groupId, link.id, 'links').doc(documentId)
  );
  await deleteReferences([...incomingLinks, ...outgoingLinks]);
}

async function clearTaskSources(groupId: string, documentId: string): Promise<void> {
  const query = queryByDocumentId(groupId, documentId, 'tasks');
  // Most calls repeat a deletion and find no task, so they need no transaction.
  if ((await listReferences(query)).length === 0) {
    return;
  }
  await getFirestore().runTransaction(async (transaction) => {
    const tasks = await transaction.get(query);
    tasks.docs.forEach((task) => transaction.update(task.ref, EMPTY_TASK_SOURCE));
  });
}

/** Deletes what belongs or refers to a document, but not the document itself. */
export async function deleteDependentData(
  groupId: string,
  documentId: string,
  storage: ObjectStorage
): Promise<void> {
  await Promise.all([
    deleteQueryResults(getSubcollection(groupId, documentId, 'versions')),
    deleteQueryResults(getSubcollection(groupId, documentId, 'transcriptPages')),
    deleteQueryResults(queryByDocumentId(groupId, documentId, 'passages')),
    deleteLinks(groupId, documentId),
    clearTaskSources(groupId, documentId),
    deleteNotifications({ groupId, subjectType: 'document', subjectId: documentId }),
  ]);
  await deleteAudioObjects({ groupId, recordingId: documentId }, storage);
}

/**
 * Deletes a document with its recording, audio, versions, transcript, passages and links. Its tasks
 * stay without a source. Idempotent; after the first commit a cleanup job finishes a failed call.
 */
export async function deleteDocumentData(
  groupId: string,
  documentId: string,
  storage: ObjectStorage
): Promise<void> {
  const mediaKey = { groupId, recordingId: documentId };
  const document = getDocumentReference(groupId, documentId);
  const tombstone = getTombstoneReference(groupId, documentId);

  await getFirestore().runTransaction(async (transaction) => {
    if (!(await transaction.get(document)).exists) {
      return;
    }
    transaction.create(tombstone, { deletedAt: FieldValue.serverTimestamp() });
    transaction.delete(document);
    transaction.delete(getRecordingReference(mediaKey));
    // A stage commits only while its job exists, so a running stage writes nothing after this.
    transaction.delete(getJobReference(mediaKey));
    scheduleCleanup({ groupId, documentId, scope: 'document' }, transaction);
  });
  await deleteDependentData(groupId, documentId, storage);
}

export async function deleteDocument(
  { groupId, documentId }: DocumentKey,
  userId: string,
  storage: ObjectStorage
): Promise<void> {
  const member = await requireMember(groupId, userId);
  const document = await findEntity(getDocumentReference(groupId, documentId).path, documentSchema);
  if (document) {
    assertOwnerOrAdmin(member, document.ownerId);
  } else if (!(await getTombstoneReference(groupId, documentId).get()).exists) {
    throw new AppError('not-found', `documentId=${documentId} is not in groupId=${groupId}`);
  }
  await deleteDocumentData(groupId, documentId, storage);
}
