import * as logger from 'firebase-functions/logger';

import type { ProcessingStage, RecordingError } from '~/api/model/recording';

import { requireRecording } from '../common/recordingEntities';
import { AudioError } from '../recordings/audioFile';
import { TASK_TIMEOUT_SEC } from './CloudTasksJobQueue';
import {
  enqueueCurrentJob,
  failProcessing,
  getJobReference,
  type JobKey,
  type JobQueue,
  runJobTransaction,
} from './jobs';
import { runMinutesStage } from './minutesStage';
import { runTranscribeStage } from './transcribeStage';
import { runTranslateStage } from './translateStage';
import type { ProcessingClients, StageContext } from './types';

const STAGE_TIMEOUT_MS = (TASK_TIMEOUT_SEC - 60) * 1000;

interface StageDefinition {
  runStage: (context: StageContext) => Promise<void>;
  errorCode: RecordingError;
}

const STAGES: Record<ProcessingStage, StageDefinition> = {
  transcribe: { runStage: runTranscribeStage, errorCode: 'transcription-failed' },
  minutes: { runStage: runMinutesStage, errorCode: 'minutes-failed' },
  translate: { runStage: runTranslateStage, errorCode: 'translation-failed' },
};

export interface JobDependencies {
  clients: ProcessingClients;
  queue: JobQueue;
  stageTimeoutMs?: number;
}

/** A job that is `running` starts again, because its earlier attempt may have crashed. */
function startJob(jobKey: JobKey): Promise<Pick<StageContext, 'job' | 'recording'> | null> {
  return runJobTransaction(jobKey, async (transaction, job) => {
    const recording = await requireRecording(job, transaction);
    transaction.update(getJobReference(job), { status: 'running', updatedAt: new Date() });
    return { job, recording };
  });
}

async function runStageOrStoreFailure(context: StageContext): Promise<void> {
  const { job } = context;
  const { runStage, errorCode } = STAGES[job.stage];
  try {
    await runStage(context);
  } catch (error) {
    logger.error(
      `stage=${job.stage} failed for groupId=${job.groupId} recordingId=${job.recordingId}`,
      error
    );
    await runJobTransaction(job, (transaction) => {
      failProcessing(job, error instanceof AudioError ? error.code : errorCode, transaction);
    });
  }
}

/**
 * Handles one delivery of a task. An error in the stage sets `failed`. The call rejects, and the
 * queue delivers the task again, only when the job cannot be updated or the next one enqueued.
 */
export async function runJob(
  jobKey: JobKey,
  { clients, queue, stageTimeoutMs = STAGE_TIMEOUT_MS }: JobDependencies
): Promise<void> {
  const startedJob = await startJob(jobKey);
  if (startedJob) {
    const signal = AbortSignal.timeout(stageTimeoutMs);
    await runStageOrStoreFailure({ ...startedJob, clients, signal });
  }
  await enqueueCurrentJob(jobKey, queue);
}
