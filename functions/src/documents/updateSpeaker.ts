import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { DocumentKey, GroupDocument, Speaker } from '~/api/model/document';
import { AppError } from '~/api/model/errors';
import { memberSchema } from '~/api/model/group';
import { getCollectionPath, getEntityPath } from '~/api/model/paths';
import { type Task, taskSchema } from '~/api/model/task';
import type { linkSpeakerCallable, renameSpeakerCallable } from '~/api/model/transcriptEditing';

import type { RequestOf } from '../common/createCallable';
import { listEntities, requireEntity } from '../common/entities';
import { requireMember } from '../common/membership';
import { getDocumentReference, requireDocument } from '../common/recordingEntities';

function writeSpeaker(
  { id, groupId, speakers }: GroupDocument,
  speakerLabel: string,
  changes: Partial<Pick<Speaker, 'name' | 'userId'>>,
  transaction: Transaction
): void {
  if (!speakers.some(({ label }) => label === speakerLabel)) {
    throw new AppError('not-found', `speakerLabel is not a speaker of documentId=${id}`);
  }
  transaction.update(getDocumentReference(groupId, id), {
    speakers: speakers.map((speaker) =>
      speaker.label === speakerLabel ? { ...speaker, ...changes } : speaker
    ),
  });
}

async function listUnassignedTasks(
  { groupId, documentId, speakerLabel }: DocumentKey & { speakerLabel: string },
  transaction: Transaction
): Promise<Task[]> {
  const query = getFirestore()
    .collection(getCollectionPath(groupId, 'tasks'))
    .where('documentId', '==', documentId);
  const tasks = await listEntities(query, taskSchema, transaction);
  return tasks.filter(
    (task) => task.assigneeId === null && task.assigneeSpeakerLabel === speakerLabel
  );
}

export function renameSpeaker(
  { groupId, documentId, speakerLabel, name }: RequestOf<typeof renameSpeakerCallable>,
  userId: string
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    await requireMember(groupId, userId, transaction);
    const document = await requireDocument(groupId, documentId, transaction);
    writeSpeaker(document, speakerLabel, { name }, transaction);
  });
}

/** Names a speaker after a member, and gives the member that speaker's unassigned tasks. */
export function linkSpeaker(
  request: RequestOf<typeof linkSpeakerCallable>,
  userId: string
): Promise<void> {
  const { groupId, documentId, speakerLabel, memberId } = request;
  const firestore = getFirestore();

  return firestore.runTransaction(async (transaction) => {
    await requireMember(groupId, userId, transaction);
    const document = await requireDocument(groupId, documentId, transaction);
    if (memberId === null) {
      writeSpeaker(document, speakerLabel, { name: null, userId: null }, transaction);
      return;
    }
    const member = await requireEntity(
      getEntityPath(groupId, 'members', memberId),
      memberSchema,
      transaction
    );
    const tasks = await listUnassignedTasks(request, transaction);

    writeSpeaker(
      document,
      speakerLabel,
      { name: member.displayName, userId: memberId },
      transaction
    );
    for (const { id, ownerId, remindAt } of tasks) {
      transaction.update(firestore.doc(getEntityPath(groupId, 'tasks', id)), {
        assigneeId: memberId,
        assignedBy: userId,
        ownerId: memberId,
        remindAt: ownerId === memberId ? remindAt : null,
      });
    }
  });
}
