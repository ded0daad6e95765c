import { forEachAsync } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import type { ObjectStorage } from '../clients/types';
import { listEntities } from '../common/entities';
import { getUploadKey } from './audioObjects';
import { type CleanupJob, cleanupJobSchema, getCleanupJobsCollection } from './cleanupJobs';
import { deleteDependentData } from './deleteDocument';

const CLEANUP_CONCURRENCY = 10;

async function runCleanupJob(job: CleanupJob, storage: ObjectStorage): Promise<void> {
  const { id, groupId, documentId, scope } = job;
  try {
    if (scope === 'document') {
      await deleteDependentData(groupId, documentId, storage);
    } else {
      await storage.deleteObject(getUploadKey({ groupId, recordingId: documentId }));
    }
    await getCleanupJobsCollection().doc(id).delete();
  } catch (error) {
    // A rejection would end the invocation before the remaining jobs have run.
    logger.error(`The cleanup job with id=${id} failed for documentId=${documentId}`, error);
  }
}

/** Runs every cleanup job that is due. A job that fails stays for the next run. */
export async function runCleanupJobs(storage: ObjectStorage): Promise<void> {
  const dueJobsQuery = getCleanupJobsCollection().where('dueAt', '<=', new Date());
  const dueJobs = await listEntities(dueJobsQuery, cleanupJobSchema);
  await forEachAsync(dueJobs, (job) => runCleanupJob(job, storage), {
    concurrency: CLEANUP_CONCURRENCY,
  });
}
