import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { Member } from '~/api/model/group';
import { getEntityPath, getGroupPath } from '~/api/model/paths';
import type { UserProfile } from '~/api/model/user';

export function addMember(
  transaction: Transaction,
  groupId: string,
  profile: Pick<UserProfile, 'id' | 'displayName'>,
  role: Member['role']
): void {
  transaction.create(getFirestore().doc(getEntityPath(groupId, 'members', profile.id)), {
    groupId,
    userId: profile.id,
    role,
    // A name that is still in the user's outbox is copied here when it arrives.
    displayName: profile.displayName ?? '',
    aliases: [],
    joinedAt: FieldValue.serverTimestamp(),
  });
  transaction.update(getFirestore().doc(getGroupPath(groupId)), {
    memberCount: FieldValue.increment(1),
  });
}
