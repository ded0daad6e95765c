import { randomUUID } from 'node:crypto';

import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { dateSchema } from '~/api/model/fields';
import {
  type MediaKey,
  mediaKeySchema,
  type ProcessingStage,
  processingStageSchema,
  type RecordingError,
} from '~/api/model/recording';

import { findEntity } from '../common/entities';
import { getRecordingReference } from '../common/recordingEntities';

/** The payload of a queue task. */
export const jobKeySchema = mediaKeySchema.extend({ jobId: z.uuid() });
export type JobKey = z.infer<typeof jobKeySchema>;

/**
 * `processingJobs/{groupId}.{recordingId}`. Server-only. It exists exactly while the recording is
 * `transcribing`. Each stage replaces it with a new `jobId` in the transaction that stores the
 * stage's result, so a task for an earlier `jobId` can write nothing.
 */
export const jobSchema = jobKeySchema.extend({
  stage: processingStageSchema,
  /** The transcript page that a `translate` job translates; 0 for the other stages. */
  pageIndex: z.int().min(0),
  status: z.enum(['queued', 'running']),
  updatedAt: dateSchema,
});
export type Job = z.infer<typeof jobSchema>;

export interface JobQueue {
  /** Delivers `job` to `runJob` at least once. */
  enqueueJob(job: Job): Promise<void>;
}

export function getJobsCollection(): CollectionReference {
  return getFirestore().collection('processingJobs');
}

/** Ids contain no `.`, so the joined id is unique. */
export function getJobReference({ groupId, recordingId }: MediaKey): DocumentReference {
  return getJobsCollection().doc(`${groupId}.${recordingId}`);
}

/** Makes `stage` the recording's current job. Call `enqueueCurrentJob` after the commit. */
export function createJob(
  { groupId, recordingId }: MediaKey,
  { stage, pageIndex = 0 }: { stage: ProcessingStage; pageIndex?: number },
  transaction: Transaction
): void {
  const job: Job = {
    groupId,
    recordingId,
    jobId: randomUUID(),
    stage,
    pageIndex,
    status: 'queued',
    updatedAt: new Date(),
  };
  transaction.set(getJobReference(job), job);
  transaction.update(getRecordingReference(job), { state: 'transcribing', stage, error: null });
}

export function completeProcessing(mediaKey: MediaKey, transaction: Transaction): void {
  transaction.delete(getJobReference(mediaKey));
  transaction.update(getRecordingReference(mediaKey), { state: 'done', stage: null });
}

/** The recording keeps its `stage`, which is where a retry resumes. */
export function failProcessing(
  mediaKey: MediaKey,
  error: RecordingError,
  transaction: Transaction
): void {
  transaction.delete(getJobReference(mediaKey));
  transaction.update(getRecordingReference(mediaKey), { state: 'failed', error });
}

/** Runs `applyUpdate` in a transaction if `jobKey` is the current job; otherwise returns `null`. */
export function runJobTransaction<Result>(
  jobKey: JobKey,
  applyUpdate: (transaction: Transaction, currentJob: Job) => Result | Promise<Result>
): Promise<Result | null> {
  return getFirestore().runTransaction(async (transaction) => {
    const currentJob = await findEntity(getJobReference(jobKey).path, jobSchema, transaction);
    return currentJob?.jobId === jobKey.jobId ? applyUpdate(transaction, currentJob) : null;
  });
}

/** Enqueues the recording's job unless it has started. A repeat repairs a lost enqueue. */
export async function enqueueCurrentJob(mediaKey: MediaKey, queue: JobQueue): Promise<void> {
  const job = await findEntity(getJobReference(mediaKey).path, jobSchema);
  if (job?.status === 'queued') {
    await queue.enqueueJob(job);
  }
}
