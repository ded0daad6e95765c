import { z } from 'zod';

import { documentSchema, type GroupDocument } from '~/api/model/document';
import { interfaceLanguageSchema } from '~/api/model/language';
import { type AudioFormat, audioFormatSchema, type RecordingOptions } from '~/api/model/recording';
import { getInitialDocumentFields, recordingMetadataSchema } from '~/api/service/recordings';
import { formatDate } from '~/lib/time/formatDate';

import type { RecordingDependencies } from './types';

export const DEFAULT_RECORDING_OPTIONS: RecordingOptions = {
  template: 'minutes',
  projectId: null,
  language: 'ko',
  translateTo: null,
};

/** The record of audio on this phone. It is part of the stored format. */
export const localRecordingSchema = recordingMetadataSchema.extend({
  documentTitle: z.string(),
  state: z.enum(['capturing', 'recorded', 'uploaded', 'upload-refused', 'group-unavailable']),
  isOnServer: z.boolean(),
  localPath: z.string(),
  audioFormat: audioFormatSchema,
  byteCount: z.int(),
  /** The native recorder's file. From `audioOffset`, `localPath` is a copy of its start. */
  part: z.object({ path: z.string(), audioOffset: z.int() }).nullable(),
  /** Parts that could not be appended to `localPath`. Each becomes a recording of its own. */
  keptPartPaths: z.array(z.string()),
});
export type LocalRecording = z.infer<typeof localRecordingSchema>;

export interface RecordingRequest {
  groupId: string;
  title: string | null;
  options: RecordingOptions;
}

interface LocalRecordingInput extends RecordingRequest {
  id: string;
  startedAt: Date;
  audioFormat: AudioFormat;
}

export function getAudioPath({
  ownerId,
  groupId,
  id,
  audioFormat,
}: Pick<LocalRecording, 'ownerId' | 'groupId' | 'id' | 'audioFormat'>): string {
  return `${ownerId}/${groupId}/${id}.${audioFormat}`;
}

/** Returns a record in the `capturing` state, with no audio yet. */
export function createLocalRecording(
  { options, ...input }: LocalRecordingInput,
  { userId, i18n, getTimeZone }: RecordingDependencies
): LocalRecording {
  const interfaceLanguage = interfaceLanguageSchema.parse(i18n.language);
  const title = input.title?.trim() || null;
  const defaultTitle = i18n.t('record.defaultTitle', {
    template: i18n.t(`common.templates.${options.template}`),
    date: formatDate(input.startedAt, 'date', interfaceLanguage),
  });

  return localRecordingSchema.parse({
    ...input,
    ...options,
    title,
    documentTitle: title ?? defaultTitle,
    ownerId: userId,
    interfaceLanguage,
    timeZone: getTimeZone(),
    durationSec: 0,
    bookmarks: [],
    state: 'capturing',
    isOnServer: false,
    localPath: getAudioPath({ ...input, ownerId: userId }),
    byteCount: 0,
    part: null,
    keptPartPaths: [],
  } satisfies LocalRecording);
}

/** Returns whether this phone may hold the only copy of the audio. */
export function isUnsent({ state }: LocalRecording): boolean {
  return state !== 'uploaded';
}

/** Returns the document that the upload of `recording` creates. */
export function getLocalDocument(recording: LocalRecording): GroupDocument {
  const { id, startedAt, durationSec } = recording;
  const fields = getInitialDocumentFields(recording);
  return documentSchema.parse({ ...fields, id, durationSec, updatedAt: startedAt });
}
