import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';

function ignoreMissingUser(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
    throw error;
  }
}

/** Blocks sign-in and token refresh. Succeeds when the user is already deleted. */
export async function disableAuthUser(userId: string): Promise<void> {
  await getAuth().updateUser(userId, { disabled: true }).catch(ignoreMissingUser);
}

/** Succeeds when the user is already deleted. */
export async function deleteAuthUser(userId: string): Promise<void> {
  await getAuth().deleteUser(userId).catch(ignoreMissingUser);
}
