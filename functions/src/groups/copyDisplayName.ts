import { getFirestore } from 'firebase-admin/firestore';

import { getEntityPath, getUserPath } from '~/api/model/paths';
import { userProfileSchema } from '~/api/model/user';

import { findEntity } from '../common/entities';
import { listMemberships } from '../common/membership';

/** Reads the current name instead of the event's, because triggers can arrive out of order. */
export async function copyDisplayName(userId: string): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const profile = await findEntity(getUserPath(userId), userProfileSchema, transaction);
    if (!profile?.displayName) {
      return;
    }
    for (const { groupId } of await listMemberships(userId, transaction)) {
      transaction.update(getFirestore().doc(getEntityPath(groupId, 'members', userId)), {
        displayName: profile.displayName,
      });
    }
  });
}
