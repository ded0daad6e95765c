import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EncryptedStorage } from '~/database/EncryptedStorage';
import { createSerialQueue } from '~/lib/async/createSerialQueue';

import {
  type Account,
  accountSchema,
  openAccountStorage,
  openSession,
  type Session,
  type SessionDependencies,
  wipeLocalData,
} from './openSession';

const ACCOUNT_KEY = 'account';

/** Holds the user id from the start of a sign-out until the account's data has been deleted. */
const PENDING_SIGN_OUT_KEY = 'pendingSignOut';

export interface SessionState {
  session: Session | null;
  /** Signs out of Firebase and deletes everything that the account has stored on this device. */
  endSession: () => Promise<void>;
}

/**
 * Opens the last account's session without waiting for Firebase Auth, whose start-up can take 60 s
 * on a stalled network, and follows `onAuthStateChanged` from then on.
 */
export async function loadSessionStore(
  deviceStorage: EncryptedStorage,
  dependencies: SessionDependencies
): Promise<StoreApi<SessionState>> {
  const { backend, services } = dependencies;
  const runSerially = createSerialQueue();
  // Queued operations read the latest state: a superseded one would reopen a deleted session.
  let authAccount: Account | undefined;
  const store = createStore<SessionState>(() => ({
    session: null,
    endSession: () => runSerially(endSession),
  }));

  /** Keeps the previous account's data: an expired sign-in must not lose an unsent recording. */
  async function switchAccount(account: Account | undefined): Promise<void> {
    const { session } = store.getState();
    if (session?.userId === account?.userId) {
      return;
    }
    store.setState({ session: null });
    if (session) {
      await session.closeSession();
      // Reminders show task titles, and nothing updates them once the session is closed.
      await services.localNotifications.clearNotifications().catch(services.reportError);
    }
    if (account) {
      store.setState({ session: await openSession(account, dependencies) });
      await deviceStorage.writeValue(ACCOUNT_KEY, account);
    } else {
      await deviceStorage.removeValues([ACCOUNT_KEY]);
    }
  }

  async function endSession(): Promise<void> {
    const { session } = store.getState();
    if (!session) {
      return;
    }
    // A full disk must not prevent the sign-out.
    await deviceStorage
      .writeValue(PENDING_SIGN_OUT_KEY, session.userId)
      .catch(services.reportError);
    await backend.auth.signOut();
    await completeSignOut(session.userId);
  }

  /** Completes a sign-out that failed or was terminated, unless its account is signed in. */
  async function resolvePendingSignOut(): Promise<void> {
    const userId = await deviceStorage.readValue(PENDING_SIGN_OUT_KEY, z.string());
    if (userId === undefined) {
      return;
    }
    if (userId === authAccount?.userId) {
      await deviceStorage.removeValues([PENDING_SIGN_OUT_KEY]);
    } else {
      await completeSignOut(userId);
    }
  }

  async function completeSignOut(userId: string): Promise<void> {
    const { session } = store.getState();
    // Only the session's own instance can drop the writes that its screens make as they unmount.
    const storage =
      session?.userId === userId ? session.storage : await openAccountStorage(userId, services);
    await switchAccount(undefined);
    await wipeLocalData({ userId, storage }, services);
    await deviceStorage.removeValues([PENDING_SIGN_OUT_KEY]);
  }

  const storedAccount = await deviceStorage.readValue(ACCOUNT_KEY, accountSchema);
  if (storedAccount) {
    store.setState({ session: await openSession(storedAccount, dependencies) });
  }
  backend.auth.onAuthStateChanged((user) => {
    authAccount = user ? { userId: user.uid, email: user.email } : undefined;
    runSerially(resolvePendingSignOut).catch(services.reportError);
    runSerially(() => switchAccount(authAccount)).catch(services.reportError);
  });
  return store;
}
