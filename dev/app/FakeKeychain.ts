import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Keychain } from '~/platform/storage/types';

/** Keeps secrets in localStorage, so the browser preview's encryption protects nothing. */
export class FakeKeychain implements Keychain {
  getSecret(name: string): Promise<string | null> {
    return AsyncStorage.getItem(`keychain/${name}`);
  }

  setSecret(name: string, value: string): Promise<void> {
    return AsyncStorage.setItem(`keychain/${name}`, value);
  }

  deleteSecret(name: string): Promise<void> {
    return AsyncStorage.removeItem(`keychain/${name}`);
  }
}
