/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The storage that Firebase Auth persists its user through. */
export interface AuthStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Keychain {
  /** Resolves to `null` when no secret has `name`, and rejects when the keychain is locked. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface CipherKey {
  /** Returns the nonce, ciphertext and authentication tag, in base64. */
  encryptText(plaintext: string): Promise<string>;
  /** Rejects when `sealedBase64` was changed, or was encrypted with another key. */
  decryptText(sealedBase64: string): Promise<string>;
}

/** AES-256-GCM. */
export interface Cipher {
  /** Returns a new random key in base64. */
  generateKey(): Promise<string>;
  importKey(keyBase64: string): Promise<CipherKey>;
}
