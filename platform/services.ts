import type { ComponentType } from 'react';

import type { Backend } from './backend';
import type { DateTimePickerProps } from './dateTimePicker/types';
import type { NetworkMonitor } from './network/types';
import type { AuthStorage, Cipher, Keychain, KeyValueStore } from './storage/types';

/** Everything that an entry point supplies to the app. */
export interface AppServices {
  keyValueStore: KeyValueStore;
  keychain: Keychain;
  cipher: Cipher;
  networkMonitor: NetworkMonitor;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  connectBackend: (authStorage: AuthStorage) => Backend;
  openSystemSettings: () => Promise<void>;
  reportError: (error: unknown) => void;
}
