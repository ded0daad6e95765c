import { getFirestore } from 'firebase-admin/firestore';

import { recordingSchema } from '~/api/model/recording';

import { listEntities } from '../common/entities';
import { getRecordingReference } from '../common/recordingEntities';
import { TASK_TIMEOUT_SEC } from './CloudTasksJobQueue';
import {
  enqueueCurrentJob,
  failProcessing,
  getJobReference,
  getJobsCollection,
  type Job,
  type JobQueue,
  jobSchema,
  runJobTransaction,
} from './jobs';
import { startProcessing } from './startProcessing';

/** Exceeds the task timeout plus the queue's longest backoff, so no attempt is still running. */
export const STALL_TIMEOUT_MS = (TASK_TIMEOUT_SEC + 300) * 1000;

const recordingKeySchema = recordingSchema.pick({ id: true, groupId: true });

async function recoverJob(job: Job, cutoffDate: Date, queue: JobQueue): Promise<void> {
  await runJobTransaction(job, async (transaction, { status, updatedAt }) => {
    if (updatedAt > cutoffDate) {
      return;
    }
    if (!(await transaction.get(getRecordingReference(job))).exists) {
      transaction.delete(getJobReference(job));
    } else if (status === 'running') {
      failProcessing(job, 'processing-stalled', transaction);
    } else {
      transaction.update(getJobReference(job), { updatedAt: new Date() });
    }
  });
  await enqueueCurrentJob(job, queue);
}

/**
 * Fails each job that started and never finished. A job that has not started may be waiting behind
 * other transcriptions, so it never fails: it is enqueued again in case its task was lost. A
 * recording whose upload trigger was lost is started.
 */
export async function recoverStalledJobs(queue: JobQueue): Promise<void> {
  const cutoffDate = new Date(Date.now() - STALL_TIMEOUT_MS);
  const overdueQuery = getJobsCollection().where('updatedAt', '<=', cutoffDate);
  for (const job of await listEntities(overdueQuery, jobSchema)) {
    await recoverJob(job, cutoffDate, queue);
  }

  const recordings = getFirestore().collectionGroup('recordings');
  const uploadedQuery = recordings.where('state', '==', 'uploaded');
  for (const { groupId, id } of await listEntities(uploadedQuery, recordingKeySchema)) {
    await startProcessing({ groupId, recordingId: id }, queue);
  }
}
