import { AppError } from '~/api/model/errors';
import type { createUploadUrlCallable, MediaKey, SignedUrl } from '~/api/model/recording';

import type { ObjectStorage } from '../clients/types';
import type { RequestOf } from '../common/createCallable';
import { requireMember } from '../common/membership';
import { enforceRateLimit } from '../common/rateLimit';
import { requireRecording } from '../common/recordingEntities';
import { getUploadKey } from './audioObjects';

const UPLOAD_URL_TTL_SEC = 15 * 60;
const PLAYBACK_URL_TTL_SEC = 60 * 60;

function getExpiryDate(ttlSec: number): Date {
  return new Date(Date.now() + ttlSec * 1000);
}

export async function createUploadUrl(
  { byteCount, ...mediaKey }: RequestOf<typeof createUploadUrlCallable>,
  userId: string,
  storage: ObjectStorage
): Promise<SignedUrl> {
  await requireMember(mediaKey.groupId, userId);
  const { id, ownerId, state } = await requireRecording(mediaKey);
  if (ownerId !== userId) {
    throw new AppError('permission-denied', `userId=${userId} does not own recordingId=${id}`);
  }
  if (state !== 'recorded' && state !== 'uploading') {
    throw new AppError('invalid-state', `recordingId=${id} accepts no upload in state=${state}`);
  }
  await enforceRateLimit('uploadAudio', userId);

  const ttlSec = UPLOAD_URL_TTL_SEC;
  return {
    expiresAt: getExpiryDate(ttlSec),
    url: await storage.createUploadUrl(getUploadKey(mediaKey), { byteCount, ttlSec }),
  };
}

export async function createPlaybackUrl(
  mediaKey: MediaKey,
  userId: string,
  storage: ObjectStorage
): Promise<SignedUrl> {
  await requireMember(mediaKey.groupId, userId);
  const { id, remoteKey } = await requireRecording(mediaKey);
  if (remoteKey === null) {
    throw new AppError('not-found', `recordingId=${id} has no processed audio`);
  }

  const ttlSec = PLAYBACK_URL_TTL_SEC;
  return {
    expiresAt: getExpiryDate(ttlSec),
    url: await storage.createDownloadUrl(remoteKey, { ttlSec }),
  };
}
