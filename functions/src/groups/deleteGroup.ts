import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { Member } from '~/api/model/group';
import type { deleteGroupCallable } from '~/api/model/membership';
import { getGroupPath } from '~/api/model/paths';

import type { RequestOf } from '../common/createCallable';
import { listMembers, requireAdmin } from '../common/membership';
import { createDeletionJob } from '../deletion/deletionJobs';
import { revokeInviteCode } from './inviteCodes';
import { revokeMembership } from './revokeMembership';

/** Ends all access to the group and records its deletion. Reads before it writes. */
export async function startGroupDeletion(
  groupId: string,
  members: Member[],
  transaction: Transaction
): Promise<void> {
  await revokeInviteCode(transaction, groupId);
  // Members lose access first: a phone that can read a missing recording deletes its unsent audio.
  members.forEach((member) => revokeMembership(member, transaction));
  transaction.update(getFirestore().doc(getGroupPath(groupId)), { memberCount: 0 });
  createDeletionJob({ kind: 'group', groupId }, transaction);
}

export function deleteGroup(
  { groupId }: RequestOf<typeof deleteGroupCallable>,
  userId: string
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    await requireAdmin(groupId, userId, transaction);
    await startGroupDeletion(groupId, await listMembers(groupId, transaction), transaction);
  });
}
