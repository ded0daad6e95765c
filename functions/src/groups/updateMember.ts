import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '~/api/model/errors';
import { type Member, memberSchema } from '~/api/model/group';
import {
  hasOtherAdmin,
  type setMemberAliasesCallable,
  type setMemberRoleCallable,
} from '~/api/model/membership';
import { getEntityPath } from '~/api/model/paths';

import type { RequestOf } from '../common/createCallable';
import { requireEntity } from '../common/entities';
import { assertOwnerOrAdmin, listMembers, requireAdmin, requireMember } from '../common/membership';

async function updateMember(
  groupId: string,
  memberId: string,
  changes: Partial<Member>,
  transaction: Transaction
): Promise<void> {
  const memberPath = getEntityPath(groupId, 'members', memberId);
  await requireEntity(memberPath, memberSchema, transaction);
  transaction.update(getFirestore().doc(memberPath), changes);
}

export function setMemberRole(
  { groupId, memberId, role }: RequestOf<typeof setMemberRoleCallable>,
  userId: string
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    await requireAdmin(groupId, userId, transaction);
    if (role === 'member' && !hasOtherAdmin(await listMembers(groupId, transaction), memberId)) {
      throw new AppError(
        'invalid-state',
        `memberId=${memberId} is the only admin of groupId=${groupId}`
      );
    }
    await updateMember(groupId, memberId, { role }, transaction);
  });
}

export function setMemberAliases(
  { groupId, memberId, aliases }: RequestOf<typeof setMemberAliasesCallable>,
  userId: string
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    assertOwnerOrAdmin(await requireMember(groupId, userId, transaction), memberId);
    await updateMember(groupId, memberId, { aliases }, transaction);
  });
}
