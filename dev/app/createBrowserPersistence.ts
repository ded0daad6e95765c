import type { Persistence } from 'firebase/auth';

import type { AuthStorage } from '~/platform/storage/types';

/** Stands in for `getReactNativePersistence`, which the browser build of Firebase Auth lacks. */
export function createBrowserPersistence(storage: AuthStorage): Persistence {
  // Firebase Auth takes a class, and instantiates it.
  return class FakeAuthPersistence {
    static readonly type = 'LOCAL';
    readonly type = 'LOCAL';

    _isAvailable(): Promise<boolean> {
      return Promise.resolve(true);
    }

    _set(key: string, value: unknown): Promise<void> {
      return storage.setItem(key, JSON.stringify(value));
    }

    async _get(key: string): Promise<unknown> {
      return JSON.parse((await storage.getItem(key)) ?? 'null') as unknown;
    }

    _remove(key: string): Promise<void> {
      return storage.removeItem(key);
    }

    // No other process writes the storage, so there are no changes to report.
    _addListener(): void {}

    _removeListener(): void {}
  };
}
