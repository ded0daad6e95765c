import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getFirestore } from 'firebase-admin/firestore';

import type { GroupDocument } from '~/api/model/document';
import type { MediaKey, Recording } from '~/api/model/recording';
import {
  getDocumentReference,
  getRecordingReference,
} from '~/functions/src/common/recordingEntities';
import { createJob, enqueueCurrentJob, type JobQueue } from '~/functions/src/processing/jobs';

type OwnerFields = Omit<Recording, 'id' | 'remoteKey' | 'stage'>;

export type RecordingDefinition = MediaKey & Pick<Recording, 'ownerId'> & Partial<OwnerFields>;

/** Returns the ADTS audio of the sample script with `scriptId`. */
export function readSampleAudio(scriptId: string): Buffer<ArrayBuffer> {
  return readFileSync(path.join(__dirname, '../samples/audio', `${scriptId}.aac`));
}

/** Returns the recording and the version-0 document that a phone writes before its upload. */
export function createRecordingData({ recordingId, ...fields }: RecordingDefinition): {
  recording: OwnerFields;
  document: Partial<GroupDocument>;
} {
  const recording: OwnerFields = {
    template: 'minutes',
    projectId: null,
    language: 'ko',
    translateTo: null,
    title: null,
    interfaceLanguage: 'ko',
    startedAt: new Date(),
    timeZone: 'Asia/Seoul',
    durationSec: 0,
    bookmarks: [],
    audioFormat: 'aac',
    state: 'uploading',
    error: null,
    ...fields,
  };
  const { groupId, ownerId, projectId, template, title, startedAt } = recording;
  const document = {
    groupId,
    ownerId,
    projectId,
    template,
    title: title ?? '',
    body: '',
    recordingId,
    currentVersion: 0,
    createdAt: startedAt,
    updatedAt: startedAt,
  };
  return { recording, document };
}

export async function writeRecording(definition: RecordingDefinition): Promise<void> {
  const { recording, document } = createRecordingData(definition);
  await getFirestore()
    .batch()
    .create(getRecordingReference(definition), recording)
    .create(getDocumentReference(definition.groupId, definition.recordingId), document)
    .commit();
}

/** Skips the `uploaded` state, so the emulator's trigger does not also process the recording. */
export async function enqueueTranscription(mediaKey: MediaKey, queue: JobQueue): Promise<void> {
  await getFirestore().runTransaction((transaction) => {
    createJob(mediaKey, { stage: 'transcribe' }, transaction);
    return Promise.resolve();
  });
  await enqueueCurrentJob(mediaKey, queue);
}
