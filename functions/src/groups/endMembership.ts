import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '~/api/model/errors';
import type { Member } from '~/api/model/group';
import {
  findSuccessor,
  type leaveGroupCallable,
  type removeMemberCallable,
} from '~/api/model/membership';
import { getEntityPath, getGroupPath } from '~/api/model/paths';

import type { RequestOf } from '../common/createCallable';
import { listMembers, requireAdmin, requireMember } from '../common/membership';
import { createDeletionJob } from '../deletion/deletionJobs';
import { startGroupDeletion } from './deleteGroup';
import { replaceInviteCode } from './inviteCodes';
import { revokeMembership } from './revokeMembership';

/**
 * Removes `member`, who is one of `members`. Promotes a successor to the last admin, and deletes
 * a group that becomes empty, which needs a transaction that has not written yet.
 */
export async function endMembership(
  member: Member,
  members: Member[],
  transaction: Transaction
): Promise<void> {
  const { groupId, userId } = member;
  if (members.length === 1) {
    await startGroupDeletion(groupId, members, transaction);
    return;
  }
  const firestore = getFirestore();
  revokeMembership(member, transaction);
  transaction.update(firestore.doc(getGroupPath(groupId)), { memberCount: members.length - 1 });
  const successor = findSuccessor(members, userId);
  if (successor) {
    const successorPath = getEntityPath(groupId, 'members', successor.userId);
    transaction.update(firestore.doc(successorPath), { role: 'admin' });
  }
}

export function leaveGroup(
  { groupId }: RequestOf<typeof leaveGroupCallable>,
  userId: string
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const member = await requireMember(groupId, userId, transaction);
    await endMembership(member, await listMembers(groupId, transaction), transaction);
    createDeletionJob({ kind: 'membership', groupId, userId }, transaction);
  });
}

/** Rotates the invite code also when the member has just left, so that they cannot join again. */
export function removeMember(
  { groupId, memberId }: RequestOf<typeof removeMemberCallable>,
  userId: string
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    await requireAdmin(groupId, userId, transaction);
    if (memberId === userId) {
      throw new AppError('invalid-input', `memberId=${memberId} is the caller; call leaveGroup`);
    }
    const members = await listMembers(groupId, transaction);
    await replaceInviteCode(transaction, groupId);
    const member = members.find((candidate) => candidate.userId === memberId);
    if (member) {
      await endMembership(member, members, transaction);
      createDeletionJob({ kind: 'membership', groupId, userId: memberId }, transaction);
    }
  });
}
