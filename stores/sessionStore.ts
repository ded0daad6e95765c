import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EncryptedStorage } from '~/database/EncryptedStorage';
import { createSerialQueue } from '~/lib/async/createSerialQueue';

import {
  type Account,
  accountSchema,
  openSession,
  type Session,
  type SessionDependencies,
} from './openSession';

const ACCOUNT_KEY = 'account';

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
    await session?.closeSession();
    if (account) {
      store.setState({ session: await openSession(account, dependencies) });
      await deviceStorage.writeValue(ACCOUNT_KEY, account);
    } else {
      await deviceStorage.removeValues([ACCOUNT_KEY]);
    }
  }

  async function endSession(): Promise<void> {
    const { session } = store.getState();
    await backend.auth.signOut();
    await switchAccount(undefined);
    await session?.wipeLocalData();
  }

  const storedAccount = await deviceStorage.readValue(ACCOUNT_KEY, accountSchema);
  if (storedAccount) {
    store.setState({ session: await openSession(storedAccount, dependencies) });
  }
  backend.auth.onAuthStateChanged((user) => {
    const account = user ? { userId: user.uid, email: user.email } : undefined;
    runSerially(() => switchAccount(account)).catch(services.reportError);
  });
  return store;
}
