import { getEntityPath } from '~/api/model/paths';

import { adminFirestore } from '../admin';
import { generateTestId } from '../generateTestId';

export interface Membership {
  groupId: string;
  userId: string;
}

/** Makes `userId` a member of a new group. */
export async function createMembership(userId = generateTestId('user')): Promise<Membership> {
  const groupId = generateTestId('group');
  const member = { groupId, userId, role: 'member', displayName: 'Alex', aliases: [] };
  await adminFirestore
    .doc(getEntityPath(groupId, 'members', userId))
    .set({ ...member, joinedAt: new Date() });
  return { groupId, userId };
}

export async function removeMembership({ groupId, userId }: Membership): Promise<void> {
  await adminFirestore.doc(getEntityPath(groupId, 'members', userId)).delete();
}
