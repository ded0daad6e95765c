import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { deleteAccountData } from '../account/deleteAccountData';
import type { ObjectStorage } from '../clients/types';
import { listReferences } from '../common/bulkWrites';
import { findEntity } from '../common/entities';
import { cleanUpMembership } from '../groups/cleanUpMembership';
import { deleteGroupData } from '../groups/deleteGroupData';
import {
  type DeletionJob,
  deletionJobSchema,
  getDeletionJobsCollection,
  getResumeDate,
} from './deletionJobs';

function deleteJobData(job: DeletionJob, storage: ObjectStorage): Promise<void> {
  switch (job.kind) {
    case 'membership':
      return cleanUpMembership(job.groupId, job.userId);
    case 'group':
      return deleteGroupData(job.groupId, storage);
    case 'account':
      return deleteAccountData(job.userId, storage);
  }
}

/** Each step queries for the data that remains, so a repeated attempt needs no stored progress. */
export async function runDeletionJob(
  reference: DocumentReference,
  storage: ObjectStorage
): Promise<void> {
  const job = await findEntity(reference.path, deletionJobSchema);
  if (job) {
    await deleteJobData(job, storage);
    await reference.delete();
  }
}

/** Each attempt renews `resumeAt`, so a job that keeps failing does not block the others. */
export async function resumeDeletionJobs(storage: ObjectStorage, now = new Date()): Promise<void> {
  const dueJobs = getDeletionJobsCollection().where('resumeAt', '<=', now).orderBy('resumeAt');
  for (const reference of await listReferences(dueJobs)) {
    try {
      await reference.update({ resumeAt: getResumeDate() });
      await runDeletionJob(reference, storage);
    } catch (error) {
      logger.error(`The deletion job at path=${reference.path} failed`, error);
    }
  }
}
