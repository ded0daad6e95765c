import { getFirestore, type Query } from 'firebase-admin/firestore';

import { getCollectionPath } from '~/api/model/paths';
import { type Task, taskSchema } from '~/api/model/task';

import { runBatchTransactions } from '../common/bulkWrites';
import { parseSnapshot } from '../common/entities';
import { findLongestStandingAdmin, listMembers } from '../common/membership';
import { getUnassignedTaskOwnerId } from '../tasks/getUnassignedTaskOwnerId';

const EMPTY_ASSIGNMENT = {
  assigneeId: null,
  assignedBy: null,
  remindAt: null,
} satisfies Partial<Task>;

export function queryOwnedTasks(groupId: string, userId: string): Query {
  return getFirestore()
    .collection(getCollectionPath(groupId, 'tasks'))
    .where('ownerId', '==', userId);
}

/** Unassigns a former member's `tasks`, or deletes them when the group has no member to own them. */
export function unassignTasks(groupId: string, userId: string, tasks: Query): Promise<void> {
  return runBatchTransactions(tasks, async (snapshots, transaction) => {
    const members = await listMembers(groupId, transaction);
    for (const snapshot of snapshots.filter((task) => task.get('ownerId') === userId)) {
      const { createdBy } = parseSnapshot(snapshot, taskSchema);
      const ownerId = getUnassignedTaskOwnerId(createdBy, members);
      if (ownerId) {
        transaction.update(snapshot.ref, { ...EMPTY_ASSIGNMENT, ownerId });
      } else {
        transaction.delete(snapshot.ref);
      }
    }
  });
}

/** Gives a former member's units to an admin, because only `createdBy` can rename or delete one. */
export function transferStudyUnits(groupId: string, userId: string): Promise<void> {
  const units = getFirestore()
    .collection(getCollectionPath(groupId, 'studyUnits'))
    .where('createdBy', '==', userId);
  return runBatchTransactions(units, async (snapshots, transaction) => {
    const admin = findLongestStandingAdmin(await listMembers(groupId, transaction));
    for (const { ref } of snapshots) {
      if (admin) {
        transaction.update(ref, { createdBy: admin.userId });
      } else {
        transaction.delete(ref);
      }
    }
  });
}
