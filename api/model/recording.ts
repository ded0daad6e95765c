import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { dateSchema, idSchema } from './fields';
import { contentLanguageSchema, interfaceLanguageSchema, spokenLanguageSchema } from './language';
import { LIMITS } from './limits';
import { templateSchema } from './template';

export const audioFormatSchema = z.enum(['aac', 'm4a', 'mp3', 'wav']);
export type AudioFormat = z.infer<typeof audioFormatSchema>;

export const recordingStateSchema = z.enum([
  'recorded',
  'uploading',
  'uploaded',
  'transcribing',
  'done',
  'failed',
]);
export type RecordingState = z.infer<typeof recordingStateSchema>;

export const processingStageSchema = z.enum(['transcribe', 'minutes', 'translate']);
export type ProcessingStage = z.infer<typeof processingStageSchema>;

/** The cause of the `failed` state. The owner writes only `upload-refused`. */
export const recordingErrorSchema = z.enum([
  'upload-refused',
  'audio-missing',
  'audio-unreadable',
  'audio-too-long',
  'transcription-failed',
  'minutes-failed',
  'translation-failed',
  'processing-stalled',
]);
export type RecordingError = z.infer<typeof recordingErrorSchema>;

const RETRYABLE_RECORDING_ERRORS: RecordingError[] = [
  'transcription-failed',
  'minutes-failed',
  'translation-failed',
  'processing-stalled',
];

/** Returns whether `retryProcessing` accepts `error`. The other errors need another upload. */
export function isRetryableRecordingError(error: RecordingError | null): boolean {
  return error !== null && RETRYABLE_RECORDING_ERRORS.includes(error);
}

/** What the user chooses before recording or importing. */
export const recordingOptionsSchema = z.object({
  template: templateSchema,
  projectId: idSchema.nullable(),
  language: spokenLanguageSchema,
  translateTo: contentLanguageSchema.nullable(),
});
export type RecordingOptions = z.infer<typeof recordingOptionsSchema>;

/** `groups/{groupId}/recordings/{id}`. A recording and its document have the same id. */
export const recordingSchema = recordingOptionsSchema.extend({
  id: idSchema,
  groupId: idSchema,
  ownerId: idSchema,
  /** A title from the user or a calendar event, which the generated title does not replace. */
  title: z.string().nullable(),
  interfaceLanguage: interfaceLanguageSchema,
  startedAt: dateSchema,
  timeZone: z.string(),
  durationSec: z.int().min(0),
  /** Offsets from the start of the audio, in milliseconds. */
  bookmarks: z.array(z.int().min(0)),
  /** The container that was uploaded; `null` for an imported transcript. */
  audioFormat: audioFormatSchema.nullable(),
  state: recordingStateSchema,
  error: recordingErrorSchema.nullable(),

  // Server-only fields, absent when the owner creates the recording.
  remoteKey: z.string().nullable().default(null),
  /** The stage that is running, or that failed. `null` before processing and after it. */
  stage: processingStageSchema.nullable().default(null),
});
export type Recording = z.infer<typeof recordingSchema>;

/** Identifies a recording's audio. The server derives the storage key from it. */
export const mediaKeySchema = z.object({ groupId: idSchema, recordingId: idSchema });
export type MediaKey = z.infer<typeof mediaKeySchema>;

const signedUrlSchema = z.object({ url: z.string(), expiresAt: dateSchema });
export type SignedUrl = z.infer<typeof signedUrlSchema>;

export const createUploadUrlCallable = defineCallable(
  'createUploadUrl',
  mediaKeySchema.extend({ byteCount: z.int().min(1).max(LIMITS.audioFileBytes) }),
  signedUrlSchema
);

export const createPlaybackUrlCallable = defineCallable(
  'createPlaybackUrl',
  mediaKeySchema,
  signedUrlSchema
);

export const deleteAudioCallable = defineCallable(
  'deleteAudio',
  mediaKeySchema,
  emptyResponseSchema
);

export const retryProcessingCallable = defineCallable(
  'retryProcessing',
  mediaKeySchema,
  emptyResponseSchema
);
