import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher, Keychain, KeyValueStore } from '~/platform/storage/types';

// Benchmarks import this file, and are type-checked without Jest's globals.
declare const jest: { fn: () => (error: unknown) => void };

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** AES-256-GCM in the layout that expo-crypto uses: nonce, ciphertext, tag. */
export const nodeCipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('base64'),

  async importKey(keyBase64) {
    const key = Buffer.from(keyBase64, 'base64');
    return {
      async encryptText(plaintext) {
        const nonce = randomBytes(NONCE_BYTES);
        const cipher = createCipheriv('aes-256-gcm', key, nonce);
        const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
        return Buffer.concat(parts).toString('base64');
      },

      async decryptText(sealedBase64) {
        const bytes = Buffer.from(sealedBase64, 'base64');
        const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_BYTES));
        decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
        const ciphertext = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
        return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
      },
    };
  },
};

/** In-memory storage services. `items` and `secrets` are the raw AsyncStorage and keychain. */
export function createStorageServices({
  items = new Map<string, string>(),
  secrets = new Map<string, string>(),
  reportError = jest.fn(),
} = {}) {
  return {
    items,
    secrets,
    cipher: nodeCipher,
    reportError,
    keyValueStore: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      multiSet: async (entries) => entries.forEach(([key, value]) => items.set(key, value)),
      getAllKeys: async () => [...items.keys()],
      multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    } satisfies KeyValueStore,
    keychain: {
      getSecret: async (name) => secrets.get(name) ?? null,
      setSecret: async (name, value) => void secrets.set(name, value),
      deleteSecret: async (name) => void secrets.delete(name),
    } satisfies Keychain,
  };
}
