import { LIMITS } from '~/api/model/limits';
import type { TranscriptSegment } from '~/api/model/transcript';

import { getDocumentReference, getRecordingReference } from '../common/recordingEntities';
import { AudioError, type AudioFile, readAudioFile } from '../recordings/audioFile';
import { getUploadKey, putProcessedAudio } from '../recordings/audioObjects';
import { scheduleCleanup } from '../recordings/cleanupJobs';
import { createSegments } from '../transcripts/createSegments';
import { paginateSegments } from '../transcripts/paginateSegments';
import { createSpeakers } from '../transcripts/speakers';
import { transcribeSpeech } from '../transcripts/transcribeSpeech';
import { writePages } from '../transcripts/transcriptPages';
import { createJob, type Job, runJobTransaction } from './jobs';
import type { StageContext } from './types';

/** The recorder can stop up to a minute after its limit. */
const MAX_DURATION_SEC = LIMITS.recordingDurationSec + 60;

/** Returns the audio that an earlier attempt stored, which a later upload must not replace. */
async function findProcessedAudio({ recording, clients }: StageContext): Promise<AudioFile | null> {
  const { remoteKey } = recording;
  const bytes = remoteKey === null ? null : await clients.getObjectStorage().getObject(remoteKey);
  return bytes && readAudioFile(bytes, MAX_DURATION_SEC);
}

/** Stores the upload as playable audio. Returns `null` when the job has ended meanwhile. */
async function processUpload({ job, clients }: StageContext): Promise<AudioFile | null> {
  const storage = clients.getObjectStorage();
  const bytes = await storage.getObject(getUploadKey(job));
  if (!bytes) {
    throw new AudioError('audio-missing', `No object has key=${getUploadKey(job)}`);
  }
  const file = await readAudioFile(bytes, MAX_DURATION_SEC);
  const remoteKey = await putProcessedAudio(job, file, storage);

  const durationSec = Math.round(file.durationMs / 1000);
  const storedFile = await runJobTransaction(job, (transaction) => {
    transaction.update(getRecordingReference(job), { remoteKey, durationSec });
    transaction.update(getDocumentReference(job.groupId, job.recordingId), { durationSec });
    return file;
  });
  // A deletion during the remux has missed the object that was just stored.
  if (!storedFile && !(await getRecordingReference(job).get()).exists) {
    await storage.deleteObject(remoteKey);
  }
  return storedFile;
}

async function storeTranscript(job: Job, segments: TranscriptSegment[]): Promise<boolean> {
  const { groupId, recordingId: documentId } = job;
  const isStored = await runJobTransaction(job, (transaction) => {
    writePages(groupId, documentId, paginateSegments(segments), transaction);
    transaction.update(getDocumentReference(groupId, documentId), {
      speakers: createSpeakers(segments),
      segmentCount: segments.length,
    });
    scheduleCleanup({ groupId, documentId, scope: 'upload' }, transaction);
    createJob(job, { stage: 'minutes' }, transaction);
    return true;
  });
  return isStored ?? false;
}

export async function runTranscribeStage(context: StageContext): Promise<void> {
  const { job, recording, clients, signal } = context;
  const file = (await findProcessedAudio(context)) ?? (await processUpload(context));
  if (!file) {
    return;
  }

  const speechSegments = await transcribeSpeech(
    job.groupId,
    { ...file, language: recording.language, template: recording.template, signal },
    clients.getTranscriber()
  );
  if (await storeTranscript(job, createSegments(speechSegments))) {
    await clients.getObjectStorage().deleteObject(getUploadKey(job));
  }
}
