import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from './types';

const NONCE_AND_TAG_BYTES = 28;

export const deviceCipher: Cipher = {
  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('base64');
  },

  async importKey(keyBase64) {
    const key = await AESEncryptionKey.import(keyBase64, 'base64');
    return {
      async encryptText(plaintext) {
        const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
        return sealedData.combined('base64');
      },

      async decryptText(sealedBase64) {
        // On Android, fromCombined accepts only bytes, and the plaintext has trailing padding.
        const sealedBytes = toByteArray(sealedBase64);
        const bytes = await aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key);
        return new TextDecoder().decode(
          bytes.subarray(0, sealedBytes.length - NONCE_AND_TAG_BYTES)
        );
      },
    };
  },
};
