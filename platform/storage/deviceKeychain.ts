import * as SecureStore from 'expo-secure-store';

import type { Keychain } from './types';

// A recording continues while the phone is locked, so its storage key must be readable then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceKeychain: Keychain = {
  getSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
