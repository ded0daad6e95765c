import { AppError } from '~/api/model/errors';
import type { MediaKey } from '~/api/model/recording';

import type { ObjectStorage } from '../clients/types';
import { assertOwnerOrAdmin, requireMember } from '../common/membership';
import { getRecordingReference, requireRecording } from '../common/recordingEntities';
import { deleteAudioObjects } from './audioObjects';

/** Deletes a recording's audio and keeps its transcript and minutes. */
export async function deleteAudio(
  mediaKey: MediaKey,
  userId: string,
  storage: ObjectStorage
): Promise<void> {
  const member = await requireMember(mediaKey.groupId, userId);
  const { id, ownerId, state, stage } = await requireRecording(mediaKey);
  assertOwnerOrAdmin(member, ownerId);
  if (state === 'uploaded' || (state === 'transcribing' && stage === 'transcribe')) {
    throw new AppError('invalid-state', `recordingId=${id} is being transcribed`);
  }

  // remoteKey is cleared last, so the app still offers the deletion after a storage failure.
  await deleteAudioObjects(mediaKey, storage);
  await getRecordingReference(mediaKey).update({ remoteKey: null });
}
