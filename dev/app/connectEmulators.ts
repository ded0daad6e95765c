import {
  connectAuthEmulator,
  getReactNativePersistence,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';

import type { Backend } from '~/platform/backend';
import { connectFirebase } from '~/platform/connectFirebase';
import type { AuthStorage } from '~/platform/storage/types';

import { DEV_PORTS, DEV_PROJECT_ID, getDevOrigin } from '../config';
import { createEmulatorToken } from '../testLogins';
import { createBrowserPersistence } from './createBrowserPersistence';
import { DEV_HOST, devSettingsStore } from './devSettings';

/** In the browser, `/?testLogin=<userId>` signs that user in. */
export function connectEmulators(authStorage: AuthStorage): Backend {
  const isBrowser = Platform.OS === 'web';
  const backend = connectFirebase(
    { projectId: DEV_PROJECT_ID, apiKey: 'emulator' },
    isBrowser ? createBrowserPersistence(authStorage) : getReactNativePersistence(authStorage)
  );
  connectAuthEmulator(backend.auth, getDevOrigin('auth', DEV_HOST), { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, DEV_HOST, DEV_PORTS.firestore);
  connectFunctionsEmulator(backend.functions, DEV_HOST, DEV_PORTS.functions);

  // The app enables the network again when the network monitor reports a reconnect.
  devSettingsStore.subscribe(({ isOffline }) => {
    if (isOffline) {
      void disableNetwork(backend.firestore);
    }
  });

  const userId = isBrowser && new URLSearchParams(window.location.search).get('testLogin');
  if (userId) {
    void signInWithCustomToken(backend.auth, createEmulatorToken(userId));
  }
  return backend;
}
