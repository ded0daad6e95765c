import { getFirestore } from 'firebase-admin/firestore';

import type { renameGroupCallable, rotateInviteCodeCallable } from '~/api/model/membership';
import { getGroupPath } from '~/api/model/paths';

import type { RequestOf } from '../common/createCallable';
import { requireAdmin } from '../common/membership';
import { replaceInviteCode } from './inviteCodes';

export function renameGroup(
  { groupId, name }: RequestOf<typeof renameGroupCallable>,
  userId: string
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    await requireAdmin(groupId, userId, transaction);
    transaction.update(getFirestore().doc(getGroupPath(groupId)), { name });
  });
}

export function rotateInviteCode(
  { groupId }: RequestOf<typeof rotateInviteCodeCallable>,
  userId: string
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    await requireAdmin(groupId, userId, transaction);
    await replaceInviteCode(transaction, groupId);
  });
}
