import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from './config';
import { retryEmulatorLockTimeouts } from './retryEmulatorLockTimeouts';

/** Stops google-auth-library from asking the cloud metadata server for a project or credentials. */
export const GOOGLE_AUTH_ENVIRONMENT = {
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};

/** Connects the Admin SDK's default app to the emulators. Idempotent. */
export function initializeEmulatorAdmin(): void {
  if (getApps().length > 0) {
    return;
  }
  Object.assign(process.env, GOOGLE_AUTH_ENVIRONMENT, {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`,
    CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.tasks}`,
  });
  initializeApp({
    projectId: DEV_PROJECT_ID,
    // Without serviceAccountId, taskQueue().enqueue() requests it from the metadata server.
    serviceAccountId: `emulator@${DEV_PROJECT_ID}.iam.gserviceaccount.com`,
  });
  retryEmulatorLockTimeouts(getFirestore());
}
