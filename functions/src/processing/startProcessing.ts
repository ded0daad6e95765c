import { getFirestore } from 'firebase-admin/firestore';

import { type MediaKey, recordingSchema } from '~/api/model/recording';

import { findEntity } from '../common/entities';
import { getRecordingReference } from '../recordings/recordingEntities';
import { createJob, enqueueCurrentJob, type JobQueue } from './jobs';

/** Starts the transcription of a recording that is `uploaded`. Idempotent. */
export async function startProcessing(mediaKey: MediaKey, queue: JobQueue): Promise<void> {
  const { path } = getRecordingReference(mediaKey);
  await getFirestore().runTransaction(async (transaction) => {
    const recording = await findEntity(path, recordingSchema, transaction);
    if (recording?.state === 'uploaded') {
      createJob(mediaKey, { stage: 'transcribe' }, transaction);
    }
  });
  await enqueueCurrentJob(mediaKey, queue);
}
