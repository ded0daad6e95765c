import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getUserPath } from '~/api/model/paths';
import { notificationPreferencesSchema, type UserProfile } from '~/api/model/user';

import type { TestLogin } from '../testLogins';

/** Creates the Auth user, unless it exists, and the profile of a user who has entered a name. */
export async function writeUser({
  userId,
  email,
  displayName,
  language,
}: TestLogin): Promise<void> {
  const { users } = await getAuth().getUsers([{ uid: userId }]);
  if (users.length === 0) {
    await getAuth().createUser({ uid: userId, email, emailVerified: true });
  }
  const profile: Omit<UserProfile, 'id'> = {
    displayName,
    language,
    notificationPreferences: notificationPreferencesSchema.parse({}),
    createdAt: new Date(),
  };
  await getFirestore().doc(getUserPath(userId)).set(profile);
}
