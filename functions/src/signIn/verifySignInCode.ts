import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { AppError } from '~/api/model/errors';
import type { InterfaceLanguage } from '~/api/model/language';
import { getUserPath } from '~/api/model/paths';
import type { verifySignInCodeCallable } from '~/api/model/signIn';
import { notificationPreferencesSchema } from '~/api/model/user';

import type { RequestOf } from '../common/createCallable';
import { consumeSignInCode } from './signInCodes';

async function findOrCreateUser(email: string): Promise<UserRecord> {
  try {
    return await getAuth().getUserByEmail(email);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
      return getAuth().createUser({ email, emailVerified: true });
    }
    throw error;
  }
}

async function ensureProfile(userId: string, language: InterfaceLanguage): Promise<void> {
  const reference = getFirestore().doc(getUserPath(userId));
  await getFirestore().runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) {
      transaction.create(reference, {
        displayName: null,
        language,
        notificationPreferences: notificationPreferencesSchema.parse({}),
        createdAt: FieldValue.serverTimestamp(),
      });
    }
  });
}

export async function verifySignInCode({
  email,
  code,
  language,
}: RequestOf<typeof verifySignInCodeCallable>): Promise<{ customToken: string }> {
  await consumeSignInCode(email, code);
  const user = await findOrCreateUser(email);
  if (user.disabled) {
    throw new AppError('account-disabled', `userId=${user.uid} is disabled`);
  }
  // Firebase Auth can let a signed-in user claim another person's address, which stays unverified.
  if (!user.emailVerified) {
    throw new AppError('account-disabled', `userId=${user.uid} has emailVerified=false`);
  }
  await ensureProfile(user.uid, language);
  return { customToken: await getAuth().createCustomToken(user.uid) };
}
