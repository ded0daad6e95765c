import { createRecordingService } from '~/api/service/recordings';
import { createFirestoreListener } from '~/database/createFirestoreListener';
import type { EncryptedStorage } from '~/database/EncryptedStorage';
import { i18n } from '~/locales/i18n';
import { generateId } from '~/platform/backend';
import { getTimeZone } from '~/platform/getTimeZone';
import { createMediaStore } from '~/platform/media/createMediaStore';
import { createRecordingSession, type RecordingSession } from '~/recording/createRecordingSession';

import type { SessionDependencies } from './openSession';

/** Connects the recorder and the upload queue to the device and the backend. */
export function openRecordingSession(
  userId: string,
  storage: EncryptedStorage,
  { services, backend, networkStore }: SessionDependencies
): RecordingSession {
  const { fileStore, microphone, localNotifications, reportError } = services;
  const listenToQuery = createFirestoreListener(backend.firestore, reportError);

  return createRecordingSession({
    userId,
    storage,
    fileStore,
    microphone,
    mediaStore: createMediaStore(backend, fileStore),
    recordingService: createRecordingService(backend, listenToQuery),
    localNotifications,
    i18n,
    getTimeZone,
    generateId: () => generateId(backend),
    isOnline: () => networkStore.getState().isOnline,
    reportError,
  });
}
