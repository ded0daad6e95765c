import { AppError } from '~/api/model/errors';
import {
  createPlaybackUrlCallable,
  createUploadUrlCallable,
  deleteAudioCallable,
} from '~/api/model/recording';

import { type Backend, invokeCallable } from '../backend';
import type { FileStore } from '../files/types';
import type { MediaStore } from './types';

const REQUEST_TIMEOUT_STATUS = 408;
const TOO_MANY_REQUESTS_STATUS = 429;

function isTransientStatus(status: number): boolean {
  return status >= 500 || status === REQUEST_TIMEOUT_STATUS || status === TOO_MANY_REQUESTS_STATUS;
}

/** Reaches the object storage through signed URLs, so it works with whichever the server uses. */
export function createMediaStore(backend: Backend, fileStore: FileStore): MediaStore {
  return {
    async put(localPath, key, options) {
      const request = { ...key, byteCount: await fileStore.getByteCount(localPath) };
      const { url, expiresAt } = await invokeCallable(backend, createUploadUrlCallable, request);
      const status = await fileStore.uploadFile(localPath, url, options).catch((cause: unknown) => {
        throw new AppError('network', `PUT for recordingId=${key.recordingId} failed`, { cause });
      });

      if (status < 200 || status >= 300) {
        // iOS can defer a background upload until its URL has expired.
        const isTransient = isTransientStatus(status) || expiresAt <= new Date();
        throw new AppError(
          isTransient ? 'service-unavailable' : 'permission-denied',
          `PUT for recordingId=${key.recordingId} returned status=${status}`
        );
      }
    },
    getUrl: (key) => invokeCallable(backend, createPlaybackUrlCallable, key),
    delete: (key) => invokeCallable(backend, deleteAudioCallable, key),
  };
}
