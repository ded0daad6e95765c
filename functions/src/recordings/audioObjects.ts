import type { MediaKey } from '~/api/model/recording';

import type { ObjectStorage } from '../clients/types';
import type { AudioFile } from './audioFile';

const CONTENT_TYPE_BY_FORMAT: Record<AudioFile['audioFormat'], string> = {
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
};

/** Upload URLs are signed for this key only, so none of them can replace processed audio. */
export function getUploadKey({ groupId, recordingId }: MediaKey): string {
  return `uploads/${groupId}/${recordingId}`;
}

function getProcessedAudioKey({ groupId, recordingId }: MediaKey, extension: string): string {
  return `audio/${groupId}/${recordingId}.${extension}`;
}

/** Stores the audio that members play, and returns its key. */
export async function putProcessedAudio(
  mediaKey: MediaKey,
  { audio, audioFormat }: AudioFile,
  storage: ObjectStorage
): Promise<string> {
  const key = getProcessedAudioKey(mediaKey, audioFormat);
  await storage.putObject(key, audio, CONTENT_TYPE_BY_FORMAT[audioFormat]);
  return key;
}

/** Deletes every possible key, because a stage stores audio before it sets `remoteKey`. */
export async function deleteAudioObjects(
  mediaKey: MediaKey,
  storage: ObjectStorage
): Promise<void> {
  const processedKeys = Object.keys(CONTENT_TYPE_BY_FORMAT).map((extension) =>
    getProcessedAudioKey(mediaKey, extension)
  );
  const keys = [getUploadKey(mediaKey), ...processedKeys];
  await Promise.all(keys.map((key) => storage.deleteObject(key)));
}
