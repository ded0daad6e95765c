import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '~/api/model/errors';
import { getEntityPath } from '~/api/model/paths';
import { type assignTaskCallable, type Task, taskSchema } from '~/api/model/task';

import type { RequestOf } from '../common/createCallable';
import { requireEntity } from '../common/entities';
import { assertOwnerOrAdmin, findMember, listMembers, requireMember } from '../common/membership';
import { getUnassignedTaskOwnerId } from './getUnassignedTaskOwnerId';

async function resolveOwnerId(
  task: Task,
  assigneeId: string | null,
  transaction: Transaction
): Promise<string> {
  const { groupId } = task;
  if (assigneeId === null) {
    const members = await listMembers(groupId, transaction);
    return getUnassignedTaskOwnerId(task.createdBy, members) ?? task.ownerId;
  }
  if (!(await findMember(groupId, assigneeId, transaction))) {
    throw new AppError(
      'invalid-state',
      `assigneeId=${assigneeId} is not a member of groupId=${groupId}`
    );
  }
  return assigneeId;
}

/**
 * Any member can take an unassigned task; only its owner or an admin can make another change.
 * Repeating a call succeeds without a write, also when the first call gave the task away.
 */
export async function assignTask(
  {
    groupId,
    taskId,
    assigneeId,
    expectedAssigneeId,
    shouldComplete,
  }: RequestOf<typeof assignTaskCallable>,
  userId: string
): Promise<void> {
  if (shouldComplete && assigneeId !== userId) {
    throw new AppError('invalid-input', `shouldComplete requires assigneeId=${userId}`);
  }
  const firestore = getFirestore();
  const taskPath = getEntityPath(groupId, 'tasks', taskId);

  await firestore.runTransaction(async (transaction) => {
    const caller = await requireMember(groupId, userId, transaction);
    const task = await requireEntity(taskPath, taskSchema, transaction);
    const done = task.done || shouldComplete;
    if (task.assigneeId === assigneeId && task.done === done) {
      return;
    }
    if (task.assigneeId !== expectedAssigneeId) {
      throw new AppError(
        'invalid-state',
        `taskId=${taskId} has assigneeId=${task.assigneeId}, not expectedAssigneeId=${expectedAssigneeId}`
      );
    }
    const isTakingTask = task.assigneeId === null && assigneeId === userId;
    if (!isTakingTask) {
      assertOwnerOrAdmin(caller, task.ownerId);
    }

    const ownerId = await resolveOwnerId(task, assigneeId, transaction);
    transaction.update(firestore.doc(taskPath), {
      assigneeId,
      assignedBy: assigneeId === null ? null : userId,
      // Linking the speaker to a member later must not override this assignment.
      assigneeSpeakerLabel: null,
      ownerId,
      remindAt: ownerId === task.ownerId ? task.remindAt : null,
      done,
    } satisfies Partial<Task>);
  });
}
