import type { MediaKey, SignedUrl } from '~/api/model/recording';

import type { UploadOptions } from '../files/types';

/** Remote audio storage. Every method rejects with an `AppError`. */
export interface MediaStore {
  /** Streams the file at `localPath`, which is relative to the app's documents directory. */
  put(localPath: string, key: MediaKey, options?: UploadOptions): Promise<void>;
  getUrl(key: MediaKey): Promise<SignedUrl>;
  delete(key: MediaKey): Promise<void>;
}
