import './admin';

import { doc, serverTimestamp, updateDoc, writeBatch } from 'firebase/firestore';

import {
  createUploadUrlCallable,
  type MediaKey,
  type Recording,
  type RecordingState,
  type SignedUrl,
} from '~/api/model/recording';
import { createRecordingData, type RecordingDefinition } from '~/dev/seed/writeRecording';
import {
  getDocumentReference,
  getRecordingReference,
  requireRecording,
} from '~/functions/src/common/recordingEntities';
import { invokeCallable } from '~/platform/backend';

import type { TestUser } from './createTestUser';
import { generateTestId } from './generateTestId';
import { waitUntil } from './waitUntil';

/** Creates an `uploading` recording and its document as a phone does, under the security rules. */
export async function createRecording(
  { backend: { firestore }, userId }: TestUser,
  groupId: string,
  fields: Partial<RecordingDefinition> = {}
): Promise<MediaKey> {
  const mediaKey = { groupId, recordingId: generateTestId('recording') };
  const { recording, document } = createRecordingData({ ...mediaKey, ownerId: userId, ...fields });
  const documentPath = getDocumentReference(groupId, mediaKey.recordingId).path;
  await writeBatch(firestore)
    .set(doc(firestore, getRecordingReference(mediaKey).path), recording)
    .set(doc(firestore, documentPath), { ...document, updatedAt: serverTimestamp() })
    .commit();
  return mediaKey;
}

export function setRecordingState(
  { backend }: TestUser,
  mediaKey: MediaKey,
  state: RecordingState
): Promise<void> {
  const reference = doc(backend.firestore, getRecordingReference(mediaKey).path);
  return updateDoc(reference, { state, error: null });
}

export function requestUploadUrl(
  { backend }: TestUser,
  mediaKey: MediaKey,
  byteCount: number
): Promise<SignedUrl> {
  return invokeCallable(backend, createUploadUrlCallable, { ...mediaKey, byteCount });
}

/** Uploads `audio` and sets `uploaded`, which starts the emulator's functions. Returns the URL. */
export async function uploadAudio(
  owner: TestUser,
  mediaKey: MediaKey,
  audio: Uint8Array<ArrayBuffer>
): Promise<string> {
  const { url } = await requestUploadUrl(owner, mediaKey, audio.length);
  await fetch(url, { method: 'PUT', body: audio });
  await setRecordingState(owner, mediaKey, 'uploaded');
  return url;
}

/** Returns the recording once it is `done` or `failed`. */
export function waitForFinalState(mediaKey: MediaKey): Promise<Recording> {
  return waitUntil(async () => {
    const recording = await requireRecording(mediaKey);
    return ['done', 'failed'].includes(recording.state) ? recording : null;
  });
}
