import { AppState } from 'react-native';
import { z } from 'zod';

import { MUTATIONS } from '~/api/service/mutations';
import { createFirestoreListener } from '~/database/createFirestoreListener';
import type { EncryptedStorage } from '~/database/EncryptedStorage';
import { openStorage } from '~/database/migrations';
import { Outbox } from '~/database/Outbox';
import { QueryCache } from '~/database/QueryCache';
import { QueryStorage } from '~/database/QueryStorage';
import { type Backend, generateId } from '~/platform/backend';
import type { AppServices } from '~/platform/services';
import { type RecordingSession, wipeLocalAudio } from '~/recording/createRecordingSession';

import { DraftWatcher } from './DraftWatcher';
import { type NetworkStore, subscribeToReconnect } from './networkStore';
import { openRecordingSession } from './openRecordingSession';

export const accountSchema = z.object({ userId: z.string(), email: z.string().nullable() });
export type Account = z.infer<typeof accountSchema>;

export interface SessionDependencies {
  services: AppServices;
  backend: Backend;
  networkStore: NetworkStore;
}

/** Everything that belongs to the signed-in account. It outlives every screen. */
export interface Session extends Account {
  backend: Backend;
  storage: EncryptedStorage;
  queryCache: QueryCache;
  outbox: Outbox;
  draftWatcher: DraftWatcher;
  recording: RecordingSession;
  /** Stops all background work, and keeps the stored data. */
  closeSession: () => Promise<void>;
}

export function openAccountStorage(
  userId: string,
  services: AppServices
): Promise<EncryptedStorage> {
  return openStorage(`account.${userId}`, services);
}

/** Deletes what the account has stored on this device. Its session must be closed. */
export async function wipeLocalData(
  { userId, storage }: Pick<Session, 'userId' | 'storage'>,
  services: AppServices
): Promise<void> {
  // Started together, so that one failure does not leave the other data behind.
  await Promise.all([
    storage.destroyScope(),
    wipeLocalAudio(userId, services),
    services.sharing.clearSharedFiles(),
    services.filePicker.clearPickedFiles(),
    services.localNotifications.clearNotifications(),
  ]);
}

export async function openSession(
  account: Account,
  { services, backend, networkStore }: SessionDependencies
): Promise<Session> {
  const { reportError } = services;
  const storage = await openAccountStorage(account.userId, services);
  const queryStorage = new QueryStorage(storage);
  const listenToQuery = createFirestoreListener(backend.firestore, reportError);
  const queryCache = new QueryCache(queryStorage, listenToQuery, reportError);
  const isOnline = (): boolean => networkStore.getState().isOnline;
  const outbox = new Outbox({
    storage,
    backend,
    mutations: MUTATIONS,
    generateId: () => generateId(backend),
    isOnline,
    reportError,
  });
  await outbox.loadEntries();
  const draftWatcher = new DraftWatcher({ storage, queryCache, outbox, isOnline, reportError });
  const recording = openRecordingSession(account.userId, storage, {
    services,
    backend,
    networkStore,
  });

  function resumeSync(): void {
    queryCache.retryFailedQueries();
    void outbox.flushEntries();
    draftWatcher.checkDrafts();
    recording.uploadQueue.resumeUploads();
  }

  const unsubscribeFromReconnect = subscribeToReconnect(networkStore, resumeSync);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      resumeSync();
    } else if (appState === 'background') {
      queryCache.evictIdleQueries().catch(reportError);
    }
  });
  resumeSync();

  return {
    ...account,
    backend,
    storage,
    queryCache,
    outbox,
    draftWatcher,
    recording,
    async closeSession() {
      unsubscribeFromReconnect();
      appStateSubscription.remove();
      outbox.stopSending();
      draftWatcher.stopWatching();
      queryCache.stopListeners();
      await recording.closeRecordingSession();
    },
  };
}
