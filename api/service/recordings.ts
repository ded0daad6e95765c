import {
  doc,
  type Firestore,
  runTransaction,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';
import type { z } from 'zod';

import { type Caption, translateCaptionCallable } from '~/api/model/caption';
import type { documentSchema } from '~/api/model/document';
import { AppError } from '~/api/model/errors';
import { getEntityPath } from '~/api/model/paths';
import { type MediaKey, type Recording, recordingSchema } from '~/api/model/recording';
import type { QueryListener } from '~/database/createFirestoreListener';
import type { QueryDefinition } from '~/database/query';
import { type Backend, invokeCallable } from '~/platform/backend';

import { isPermissionDenied } from './isPermissionDenied';

/** Slightly longer than the server's own limit for a caption. */
const CAPTION_TIMEOUT_MS = 25_000;

/** The fields that the owner's phone supplies. Parsing removes any other key. */
export const recordingMetadataSchema = recordingSchema.omit({
  state: true,
  error: true,
  remoteKey: true,
  stage: true,
});
type RecordingMetadata = z.infer<typeof recordingMetadataSchema>;

interface UploadRequest extends RecordingMetadata {
  documentTitle: string;
  /** Once the server has had the recording, its absence means that it was deleted. */
  isOnServer: boolean;
}

type UploadDecision = 'send-audio' | 'processing' | 'done' | 'deleted';

/** What the phone asks of the server for its own recordings. Every write is idempotent. */
export interface RecordingService {
  /** Creates the recording and its document when they are new. Rejects with `not-member`. */
  beginUpload(request: UploadRequest): Promise<UploadDecision>;
  completeUpload(key: MediaKey): Promise<void>;
  failUpload(key: MediaKey): Promise<void>;
  /** A snapshot can predate a write of this service, and `onError` ends the subscription. */
  watchRecording(
    key: MediaKey,
    onChange: (recording: Recording | null) => void,
    onError: () => void
  ): () => void;
  translateCaption(
    request: z.input<typeof translateCaptionCallable.requestSchema>
  ): Promise<Caption[]>;
}

function getRecordingPath({ groupId, recordingId }: MediaKey): string {
  return getEntityPath(groupId, 'recordings', recordingId);
}

export function getRecordingQuery(key: MediaKey): QueryDefinition<Recording> {
  return { documentPath: getRecordingPath(key), schema: recordingSchema };
}

/** Returns whether the server is waiting for the owner's phone to send the audio. */
export function isAwaitingAudio({ state, error }: Pick<Recording, 'state' | 'error'>): boolean {
  const isUploadFailure = error === 'upload-refused' || error === 'audio-missing';
  return state === 'recorded' || state === 'uploading' || isUploadFailure;
}

/** Returns the fields of a recording's document before its minutes exist. */
export function getInitialDocumentFields(
  request: UploadRequest
): Omit<z.input<typeof documentSchema>, 'id' | 'updatedAt'> {
  const { id, groupId, ownerId, projectId, template, documentTitle, startedAt } = request;
  return {
    groupId,
    ownerId,
    projectId,
    template,
    title: documentTitle,
    body: '',
    recordingId: id,
    currentVersion: 0,
    createdAt: startedAt,
  };
}

async function readRecording(
  firestore: Firestore,
  transaction: Transaction,
  key: MediaKey
): Promise<Recording | null> {
  try {
    const snapshot = await transaction.get(doc(firestore, getRecordingPath(key)));
    return snapshot.exists()
      ? recordingSchema.parse({ ...snapshot.data(), id: snapshot.id })
      : null;
  } catch (cause) {
    // The rules let every member read a recording, including a missing one.
    throw isPermissionDenied(cause)
      ? new AppError('not-member', `groupId=${key.groupId} is not readable`, { cause })
      : cause;
  }
}

// Offline, a transaction rejects, whereas a plain write would never settle.
function beginUpload(firestore: Firestore, request: UploadRequest): Promise<UploadDecision> {
  const { id, ...metadata } = recordingMetadataSchema.parse(request);
  const key = { groupId: request.groupId, recordingId: id };
  const reference = doc(firestore, getRecordingPath(key));

  return runTransaction(firestore, async (transaction) => {
    const recording = await readRecording(firestore, transaction, key);
    if (!recording && request.isOnServer) {
      return 'deleted';
    }
    if (!recording) {
      transaction.set(reference, { ...metadata, state: 'uploading', error: null });
      transaction.set(doc(firestore, getEntityPath(key.groupId, 'documents', id)), {
        ...getInitialDocumentFields(request),
        updatedAt: serverTimestamp(),
      });
      return 'send-audio';
    }
    if (isAwaitingAudio(recording)) {
      transaction.update(reference, { state: 'uploading', error: null });
      return 'send-audio';
    }
    return recording.state === 'done' ? 'done' : 'processing';
  });
}

function endUpload(
  firestore: Firestore,
  key: MediaKey,
  result: Pick<Recording, 'state' | 'error'>
): Promise<void> {
  return runTransaction(firestore, async (transaction) => {
    const recording = await readRecording(firestore, transaction, key);
    if (recording?.state === 'uploading') {
      transaction.update(doc(firestore, getRecordingPath(key)), result);
    }
  });
}

export function createRecordingService(
  backend: Backend,
  listenToQuery: QueryListener
): RecordingService {
  const { firestore } = backend;
  return {
    beginUpload: (request) => beginUpload(firestore, request),
    completeUpload: (key) => endUpload(firestore, key, { state: 'uploaded', error: null }),
    failUpload: (key) => endUpload(firestore, key, { state: 'failed', error: 'upload-refused' }),
    watchRecording: (key, onChange, onError) =>
      listenToQuery(
        getRecordingQuery(key),
        ([row]) => onChange(row ? recordingSchema.parse(row.entity) : null),
        onError
      ),
    async translateCaption(request) {
      const options = { timeout: CAPTION_TIMEOUT_MS };
      return (await invokeCallable(backend, translateCaptionCallable, request, options)).captions;
    },
  };
}
