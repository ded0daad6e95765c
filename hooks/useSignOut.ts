import { deleteAccountCallable } from '~/api/model/account';
import { countDrafts } from '~/api/service/drafts';
import { READ_MARK_MUTATIONS } from '~/api/service/mutations';

import { useCallable } from './useCallable';
import { useUnsentRecordingCount } from './useLocalRecordings';
import { useOutboxEntries } from './useOutbox';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';
import { useUnregisterDevice } from './useUnregisterDevice';

interface SignOut {
  unsentRecordingCount: number;
  unsentChangeCount: number;
  signOut: () => Promise<void>;
}

function useEndSession(): () => Promise<void> {
  const { sessionStore, preferencesStore } = useRuntime();
  return async () => {
    await sessionStore.getState().endSession();
    // The lock was this account's choice; the other preferences belong to the device.
    await preferencesStore.getState().updatePreferences({ isAppLockEnabled: false });
  };
}

export function useSignOut(): SignOut {
  const { storage } = useSession();
  const unsentEntries = useOutboxEntries().filter(
    ({ mutation }) => !READ_MARK_MUTATIONS.includes(mutation)
  );
  const unregisterDevice = useUnregisterDevice();
  const endSession = useEndSession();
  return {
    unsentRecordingCount: useUnsentRecordingCount(),
    unsentChangeCount: unsentEntries.length + countDrafts(storage),
    async signOut() {
      await unregisterDevice();
      await endSession();
    },
  };
}

/** The server removes the account's devices, so this does not unregister one. */
export function useDeleteAccount(): () => Promise<void> {
  const deleteAccount = useCallable(deleteAccountCallable);
  const endSession = useEndSession();
  return async () => {
    await deleteAccount({});
    await endSession();
  };
}
