import type { MediaKey, SignedUrl } from '~/api/model/recording';

/** Remote audio storage. Every method rejects with an `AppError`. */
export interface MediaStore {
  /** Streams the file at `localPath`, which is relative to the app's documents directory. */
  put(localPath: string, key: MediaKey, onProgress?: (fraction: number) => void): Promise<void>;
  getUrl(key: MediaKey): Promise<SignedUrl>;
  delete(key: MediaKey): Promise<void>;
}
