import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import type { ServiceClients } from '../clients/types';
import type { FunctionExports } from '../common/types';
import { DELETION_TIMEOUT_SEC, getDeletionJobsCollection } from './deletionJobs';
import { resumeDeletionJobs, runDeletionJob } from './runDeletionJob';

const JOB_OPTIONS = { timeoutSeconds: DELETION_TIMEOUT_SEC, memory: '1GiB' } as const;

export function createDeletionFunctions(clients: ServiceClients): FunctionExports {
  return {
    runDeletionJob: onDocumentCreated(
      { document: 'deletionJobs/{jobId}', ...JOB_OPTIONS },
      ({ params }) =>
        runDeletionJob(getDeletionJobsCollection().doc(params.jobId), clients.getObjectStorage())
    ),
    resumeDeletionJobs: onSchedule({ schedule: 'every 10 minutes', ...JOB_OPTIONS }, () =>
      resumeDeletionJobs(clients.getObjectStorage())
    ),
  };
}
