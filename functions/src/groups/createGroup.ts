import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { AppError } from '~/api/model/errors';
import { type createGroupCallable, groupSchema } from '~/api/model/group';
import { getGroupPath, getUserPath } from '~/api/model/paths';
import { userProfileSchema } from '~/api/model/user';

import type { RequestOf } from '../common/createCallable';
import { findEntity, requireEntity } from '../common/entities';
import { addMember } from './addMember';
import { issueInviteCode } from './inviteCodes';

export async function createGroup(
  { groupId, name, type }: RequestOf<typeof createGroupCallable>,
  userId: string
): Promise<{ groupId: string }> {
  await getFirestore().runTransaction(async (transaction) => {
    const profile = await requireEntity(getUserPath(userId), userProfileSchema, transaction);
    const existingGroup = await findEntity(getGroupPath(groupId), groupSchema, transaction);
    if (existingGroup?.createdBy === userId) {
      return;
    }
    if (existingGroup) {
      throw new AppError('already-exists', `groupId=${groupId} is in use`);
    }
    transaction.create(getFirestore().doc(getGroupPath(groupId)), {
      name,
      type,
      createdBy: userId,
      createdAt: FieldValue.serverTimestamp(),
      memberCount: 0,
      customVocabulary: [],
    });
    addMember(transaction, groupId, profile, 'admin');
    issueInviteCode(transaction, groupId);
  });

  return { groupId };
}
