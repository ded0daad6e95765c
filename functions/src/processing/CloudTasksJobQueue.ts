import { getFunctions } from 'firebase-admin/functions';

import { FUNCTIONS_REGION } from '~/api/model/callable';
import type { ProcessingStage } from '~/api/model/recording';

import { type Job, jobKeySchema, type JobQueue } from './jobs';

/** The maximum that Cloud Tasks allows. */
export const TASK_TIMEOUT_SEC = 1800;

export const FUNCTION_NAME_BY_STAGE: Record<ProcessingStage, string> = {
  transcribe: 'transcribeRecording',
  minutes: 'generateMinutes',
  translate: 'translateTranscript',
};

function isDuplicateTaskError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'functions/task-already-exists'
  );
}

export class CloudTasksJobQueue implements JobQueue {
  async enqueueJob(job: Job): Promise<void> {
    const functionName = FUNCTION_NAME_BY_STAGE[job.stage];
    const queue = getFunctions().taskQueue(
      `locations/${FUNCTIONS_REGION}/functions/${functionName}`
    );
    try {
      // Cloud Tasks drops a task with a known id, so a job gets one task for each `updatedAt`.
      await queue.enqueue(jobKeySchema.parse(job), {
        id: `${job.jobId}-${job.updatedAt.getTime()}`,
        dispatchDeadlineSeconds: TASK_TIMEOUT_SEC,
      });
    } catch (error) {
      if (!isDuplicateTaskError(error)) {
        throw error;
      }
    }
  }
}
