import { type CollectionReference, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema } from '~/api/model/fields';

/** The maximum for a Firestore trigger. */
export const DELETION_TIMEOUT_SEC = 540;

/** `deletionJobs/{id}`, which also stores `resumeAt`. Server-only; exists until it is complete. */
export const deletionJobSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('membership'), groupId: idSchema, userId: idSchema }),
  z.object({ kind: z.literal('group'), groupId: idSchema }),
  z.object({ kind: z.literal('account'), userId: idSchema }),
]);
export type DeletionJob = z.infer<typeof deletionJobSchema>;

export function getDeletionJobsCollection(): CollectionReference {
  return getFirestore().collection('deletionJobs');
}

/** Returns the time by which an attempt that starts now has ended. */
export function getResumeDate(): Date {
  return new Date(Date.now() + DELETION_TIMEOUT_SEC * 1000);
}

/** Records `job` in the transaction that ends access. A trigger starts it after the commit. */
export function createDeletionJob(job: DeletionJob, transaction: Transaction): void {
  transaction.create(getDeletionJobsCollection().doc(), { ...job, resumeAt: getResumeDate() });
}
