import { getFirestore } from 'firebase-admin/firestore';

import { getUserCollectionPath } from '~/api/model/paths';

import { deleteQueryResults } from '../common/bulkWrites';
import { findMember } from '../common/membership';
import { queryOwnedTasks, transferStudyUnits, unassignTasks } from './transferOwnership';

/** Completes a departure from the group, unless the user has joined it again. Idempotent. */
export async function cleanUpMembership(groupId: string, userId: string): Promise<void> {
  if (await findMember(groupId, userId)) {
    return;
  }
  const openTasks = queryOwnedTasks(groupId, userId).where('done', '==', false);
  const notifications = getFirestore().collection(getUserCollectionPath(userId, 'notifications'));
  await unassignTasks(groupId, userId, openTasks);
  await transferStudyUnits(groupId, userId);
  await deleteQueryResults(notifications.where('groupId', '==', groupId));
}
