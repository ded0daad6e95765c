import { addHours } from 'date-fns';
import { type CollectionReference, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { dateSchema, idSchema } from '~/api/model/fields';

/**
 * After one hour every upload URL has expired and every stage has ended. Storage checks the expiry
 * only when a PUT starts, so the second run covers a slow upload that was already in progress.
 */
const CLEANUP_DELAYS_HOURS = [1, 24];

/** `cleanupJobs/{id}`. Server-only, and outside the group so that it outlives a deleted group. */
export const cleanupJobSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  documentId: idSchema,
  /** `upload` is the uploaded object; `document` is everything that a deleted document had. */
  scope: z.enum(['upload', 'document']),
  dueAt: dateSchema,
});
export type CleanupJob = z.infer<typeof cleanupJobSchema>;

export function getCleanupJobsCollection(): CollectionReference {
  return getFirestore().collection('cleanupJobs');
}

/** Schedules repeats of a deletion, which finish it after a crash and remove late uploads. */
export function scheduleCleanup(
  target: Omit<CleanupJob, 'id' | 'dueAt'>,
  transaction: Transaction
): void {
  for (const delayHours of CLEANUP_DELAYS_HOURS) {
    const dueAt = addHours(new Date(), delayHours);
    transaction.create(getCleanupJobsCollection().doc(), { ...target, dueAt });
  }
}
