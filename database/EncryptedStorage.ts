import type { z } from 'zod';

import { createSerialQueue } from '~/lib/async/createSerialQueue';
import type { Cipher, CipherKey, Keychain, KeyValueStore } from '~/platform/storage/types';

export interface StorageServices {
  keyValueStore: KeyValueStore;
  keychain: Keychain;
  cipher: Cipher;
  reportError: (error: unknown) => void;
}

/**
 * JSON values, encrypted with one key for each scope. Storage keys are not encrypted, so they hold
 * ids and never user content. Writes are applied in call order.
 */
export class EncryptedStorage {
  private readonly runSerially = createSerialQueue();
  private isDestroyed = false;

  private constructor(
    private readonly scope: string,
    private readonly services: StorageServices,
    private readonly cipherKey: CipherKey,
    private readonly keys: Set<string>
  ) {}

  /** Rejects when the keychain is unreadable, because a new key would make every value unreadable. */
  static async openScope(scope: string, services: StorageServices): Promise<EncryptedStorage> {
    const { keychain, cipher, keyValueStore } = services;
    let secret = await keychain.getSecret(scope);
    if (secret === null) {
      secret = await cipher.generateKey();
      await keychain.setSecret(scope, secret);
    }
    const keys = (await keyValueStore.getAllKeys())
      .filter((scopedKey) => scopedKey.startsWith(`${scope}/`))
      .map((scopedKey) => scopedKey.slice(scope.length + 1));
    return new EncryptedStorage(scope, services, await cipher.importKey(secret), new Set(keys));
  }

  listKeys(prefix: string): string[] {
    return [...this.keys].filter((key) => key.startsWith(prefix));
  }

  /** Returns `undefined` when the value is missing or corrupt, and reports a corrupt one. */
  async readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    const sealedText = await this.services.keyValueStore.getItem(this.getScopedKey(key));
    if (sealedText === null) {
      return undefined;
    }
    try {
      return schema.parse(JSON.parse(await this.cipherKey.decryptText(sealedText)));
    } catch (cause) {
      this.services.reportError(new Error(`The value of key=${key} is corrupt`, { cause }));
      return undefined;
    }
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    const plaintext = JSON.stringify(value);
    return this.runSerially(async () => {
      // A screen can save a draft while it unmounts after sign-out.
      if (this.isDestroyed) {
        return;
      }
      const sealedText = await this.cipherKey.encryptText(plaintext);
      await this.services.keyValueStore.setItem(this.getScopedKey(key), sealedText);
      this.keys.add(key);
    });
  }

  /** Stores one or more values in one native write, and returns the stored size of each in bytes. */
  writeValues(entries: [key: string, value: unknown][]): Promise<number[]> {
    return this.runSerially(async () => {
      if (this.isDestroyed) {
        return [];
      }
      const sealedEntries = await Promise.all(
        entries.map(async ([key, value]): Promise<[string, string]> => [
          this.getScopedKey(key),
          await this.cipherKey.encryptText(JSON.stringify(value)),
        ])
      );
      await this.services.keyValueStore.multiSet(sealedEntries);
      entries.forEach(([key]) => this.keys.add(key));
      return sealedEntries.map(([, sealedText]) => sealedText.length);
    });
  }

  removeValues(keys: string[]): Promise<void> {
    return this.runSerially(() => this.removeKeys(keys));
  }

  /** Resolves once every earlier write has settled. Reads do not wait for writes. */
  waitForWrites(): Promise<void> {
    return this.runSerially(() => Promise.resolve());
  }

  /** Deletes every value and the scope's key. Later writes store nothing. */
  destroyScope(): Promise<void> {
    return this.runSerially(async () => {
      this.isDestroyed = true;
      await this.removeKeys([...this.keys]);
      await this.services.keychain.deleteSecret(this.scope);
    });
  }

  private async removeKeys(keys: string[]): Promise<void> {
    // AsyncStorage on Android rejects an empty list.
    if (keys.length > 0) {
      await this.services.keyValueStore.multiRemove(keys.map((key) => this.getScopedKey(key)));
      keys.forEach((key) => this.keys.delete(key));
    }
  }

  private getScopedKey(key: string): string {
    return `${this.scope}/${key}`;
  }
}
