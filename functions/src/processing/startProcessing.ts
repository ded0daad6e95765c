import { getFirestore } from 'firebase-admin/firestore';

import type { MediaKey } from '~/api/model/recording';

import { getRecordingReference } from '../common/recordingEntities';
import { createJob, enqueueCurrentJob, type JobQueue } from './jobs';

/** Starts the transcription of a recording that is `uploaded`. Idempotent. */
export async function startProcessing(mediaKey: MediaKey, queue: JobQueue): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const recording = await transaction.get(getRecordingReference(mediaKey));
    if (recording.data()?.state === 'uploaded') {
      createJob(mediaKey, { stage: 'transcribe' }, transaction);
    }
  });
  await enqueueCurrentJob(mediaKey, queue);
}
