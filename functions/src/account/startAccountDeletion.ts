import { getFirestore } from 'firebase-admin/firestore';

import { getUserPath } from '~/api/model/paths';

import { createDeletionJob } from '../deletion/deletionJobs';
import { disableAuthUser } from './authUsers';

/** Records the deletion and locks the account. A repeated call records no second job. */
export async function startAccountDeletion(userId: string): Promise<void> {
  const profile = getFirestore().doc(getUserPath(userId));
  await getFirestore().runTransaction(async (transaction) => {
    if ((await transaction.get(profile)).exists) {
      // An ID token stays valid for up to an hour, but joining or creating a group needs a profile.
      transaction.delete(profile);
      createDeletionJob({ kind: 'account', userId }, transaction);
    }
  });
  await disableAuthUser(userId);
}
