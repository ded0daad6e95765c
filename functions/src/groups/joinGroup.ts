import { getFirestore } from 'firebase-admin/firestore';

import { AppError } from '~/api/model/errors';
import { groupKeySchema, groupSchema, type joinGroupCallable } from '~/api/model/group';
import { LIMITS } from '~/api/model/limits';
import { getGroupPath, getUserPath } from '~/api/model/paths';
import { userProfileSchema } from '~/api/model/user';

import type { RequestOf } from '../common/createCallable';
import { findEntity, requireEntity } from '../common/entities';
import { findMember } from '../common/membership';
import { enforceRateLimit } from '../common/rateLimit';
import { addMember } from './addMember';
import { getInviteCodePath } from './inviteCodes';

/** Succeeds without a change when the user is already a member. */
export async function joinGroup(
  { inviteCode }: RequestOf<typeof joinGroupCallable>,
  userId: string
): Promise<{ groupId: string }> {
  await enforceRateLimit('joinGroup', userId);

  return getFirestore().runTransaction(async (transaction) => {
    const invite = await findEntity(getInviteCodePath(inviteCode), groupKeySchema, transaction);
    if (!invite) {
      throw new AppError('invite-code-unknown', 'No group has the given inviteCode');
    }
    const { groupId } = invite;
    if (await findMember(groupId, userId, transaction)) {
      return { groupId };
    }

    const { memberCount } = await requireEntity(getGroupPath(groupId), groupSchema, transaction);
    if (memberCount >= LIMITS.groupMemberCount) {
      throw new AppError('limit-exceeded', `groupId=${groupId} has memberCount=${memberCount}`);
    }
    const profile = await requireEntity(getUserPath(userId), userProfileSchema, transaction);
    addMember(transaction, groupId, profile, 'member');
    return { groupId };
  });
}
