import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { EncryptedStorage } from '~/database/EncryptedStorage';
import { openStorage } from '~/database/migrations';
import { reconnectFirestore } from '~/platform/backend';
import type { AppServices } from '~/platform/services';
import type { AuthStorage } from '~/platform/storage/types';

import { createNetworkStore, subscribeToReconnect } from './networkStore';
import type { SessionDependencies } from './openSession';
import { loadPreferencesStore, type PreferencesState } from './preferencesStore';
import { loadSessionStore, type SessionState } from './sessionStore';
import { subscribeTokenInvalidation } from './subscribeTokenInvalidation';

/** The services and stores that exist from launch, whether or not a user is signed in. */
export interface Runtime extends SessionDependencies {
  preferencesStore: StoreApi<PreferencesState>;
  sessionStore: StoreApi<SessionState>;
}

function createAuthStorage(storage: EncryptedStorage): AuthStorage {
  return {
    getItem: async (key) => (await storage.readValue(`auth/${key}`, z.string())) ?? null,
    setItem: async (key, value) => {
      await storage.writeValue(`auth/${key}`, value);
    },
    removeItem: (key) => storage.removeValues([`auth/${key}`]),
  };
}

/** Reads local storage only, so it completes without a network. */
export async function startRuntime(services: AppServices): Promise<Runtime> {
  const deviceStorage = await openStorage('device', services);
  const preferencesStore = await loadPreferencesStore(deviceStorage);
  const backend = services.connectBackend(createAuthStorage(deviceStorage));
  const networkStore = createNetworkStore(services.networkMonitor);
  subscribeToReconnect(networkStore, () => {
    reconnectFirestore(backend).catch(services.reportError);
  });

  const dependencies = { services, backend, networkStore };
  const sessionStore = await loadSessionStore(deviceStorage, dependencies);
  subscribeTokenInvalidation(sessionStore, dependencies);
  return { ...dependencies, preferencesStore, sessionStore };
}

const runtimeByServices = new WeakMap<AppServices, Promise<Runtime>>();

/**
 * Starts the runtime at most once in a process, unless it fails. When Android recreates the
 * activity, the root component mounts again while the first runtime may still be recording.
 */
export function startRuntimeOnce(services: AppServices): Promise<Runtime> {
  let runtime = runtimeByServices.get(services);
  if (!runtime) {
    runtime = startRuntime(services);
    runtimeByServices.set(services, runtime);
    runtime.catch(() => runtimeByServices.delete(services));
  }
  return runtime;
}
