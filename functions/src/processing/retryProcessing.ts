import { getFirestore } from 'firebase-admin/firestore';

import { AppError } from '~/api/model/errors';
import { isRetryableRecordingError, type MediaKey } from '~/api/model/recording';

import { requireMember } from '../common/membership';
import { enforceRateLimit } from '../common/rateLimit';
import { requireRecording } from '../common/recordingEntities';
import { createJob, enqueueCurrentJob, type JobQueue } from './jobs';

/** Resumes a failed recording at the stage that failed. A repeated call succeeds without effect. */
export async function retryProcessing(
  mediaKey: MediaKey,
  userId: string,
  queue: JobQueue
): Promise<void> {
  await requireMember(mediaKey.groupId, userId);
  await enforceRateLimit('retryProcessing', userId);

  await getFirestore().runTransaction(async (transaction) => {
    const { id, state, stage, error } = await requireRecording(mediaKey, transaction);
    if (state === 'transcribing' || state === 'done') {
      return;
    }
    if (stage === null || !isRetryableRecordingError(error)) {
      throw new AppError(
        'invalid-state',
        `recordingId=${id} cannot be retried with state=${state} error=${error ?? 'null'}`
      );
    }
    createJob(mediaKey, { stage }, transaction);
  });
  await enqueueCurrentJob(mediaKey, queue);
}
