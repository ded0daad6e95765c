import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '~/api/model/callable';
import { DEV_PORTS, DEV_PROJECT_ID, getDevOrigin, LOOPBACK_HOST } from '~/dev/config';
import type { Backend } from '~/platform/backend';

import { generateTestId } from './generateTestId';

/** Returns a signed-out client SDK instance of its own, connected to the emulators. */
export function createTestBackend(): Backend {
  const app = initializeApp(
    { projectId: DEV_PROJECT_ID, apiKey: 'emulator' },
    generateTestId('app')
  );
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, getDevOrigin('auth'), { disableWarnings: true });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, DEV_PORTS.firestore);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, DEV_PORTS.functions);
  return { auth, firestore, functions };
}

/** Closes the listeners and connections of every client SDK instance. */
export async function closeTestBackends(): Promise<void> {
  await Promise.all(getApps().map((app) => deleteApp(app)));
}
