import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  onTaskDispatched,
  type TaskQueueFunction,
  type TaskQueueOptions,
} from 'firebase-functions/tasks';

import { translateCaptionCallable } from '~/api/model/caption';
import { deleteDocumentCallable } from '~/api/model/document';
import {
  createPlaybackUrlCallable,
  createUploadUrlCallable,
  deleteAudioCallable,
  retryProcessingCallable,
} from '~/api/model/recording';

import type { ServiceClients } from '../clients/types';
import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import {
  CloudTasksJobQueue,
  FUNCTION_NAME_BY_STAGE,
  TASK_TIMEOUT_SEC,
} from '../processing/CloudTasksJobQueue';
import { jobKeySchema } from '../processing/jobs';
import { recoverStalledJobs } from '../processing/recoverStalledJobs';
import { retryProcessing } from '../processing/retryProcessing';
import { type JobDependencies, runJob } from '../processing/runJob';
import { startProcessing } from '../processing/startProcessing';
import { deleteAudio } from './deleteAudio';
import { deleteDocument } from './deleteDocument';
import { runCleanupJobs } from './runCleanupJobs';
import { createPlaybackUrl, createUploadUrl } from './signedUrls';
import { translateCaption } from './translateCaption';

/** The speech server runs one request at a time. The memory holds copies of a 200 MB import. */
const TRANSCRIPTION_QUEUE_OPTIONS: TaskQueueOptions = {
  rateLimits: { maxConcurrentDispatches: 1 },
  memory: '2GiB',
};

/** Further requests would wait inside the language server, where their timeout is running. */
const LANGUAGE_QUEUE_OPTIONS: TaskQueueOptions = { rateLimits: { maxConcurrentDispatches: 2 } };

function createStageFunction(
  options: TaskQueueOptions,
  dependencies: JobDependencies
): TaskQueueFunction<unknown> {
  const retryConfig = { maxAttempts: 5, minBackoffSeconds: 10, maxBackoffSeconds: 120 };
  return onTaskDispatched<unknown>(
    { timeoutSeconds: TASK_TIMEOUT_SEC, retryConfig, ...options },
    (request) => runJob(jobKeySchema.parse(request.data), dependencies)
  );
}

export function createRecordingFunctions(clients: ServiceClients): FunctionExports {
  const queue = new CloudTasksJobQueue();
  const dependencies = { clients, queue };

  return {
    createUploadUrl: createCallable(createUploadUrlCallable, (data, userId) =>
      createUploadUrl(data, userId, clients.getObjectStorage())
    ),
    createPlaybackUrl: createCallable(createPlaybackUrlCallable, (data, userId) =>
      createPlaybackUrl(data, userId, clients.getObjectStorage())
    ),
    deleteAudio: createCallable(deleteAudioCallable, (data, userId) =>
      deleteAudio(data, userId, clients.getObjectStorage())
    ),
    deleteDocument: createCallable(deleteDocumentCallable, (data, userId) =>
      deleteDocument(data, userId, clients.getObjectStorage())
    ),
    retryProcessing: createCallable(retryProcessingCallable, (data, userId) =>
      retryProcessing(data, userId, queue)
    ),
    translateCaption: createCallable(translateCaptionCallable, (data, userId) =>
      translateCaption(data, userId, clients)
    ),

    startProcessing: onDocumentUpdated(
      { document: 'groups/{groupId}/recordings/{recordingId}', retry: true },
      async (event) => {
        if (event.data?.after.get('state') === 'uploaded') {
          await startProcessing(event.params, queue);
        }
      }
    ),
    [FUNCTION_NAME_BY_STAGE.transcribe]: createStageFunction(
      TRANSCRIPTION_QUEUE_OPTIONS,
      dependencies
    ),
    [FUNCTION_NAME_BY_STAGE.minutes]: createStageFunction(LANGUAGE_QUEUE_OPTIONS, dependencies),
    [FUNCTION_NAME_BY_STAGE.translate]: createStageFunction(LANGUAGE_QUEUE_OPTIONS, dependencies),

    recoverStalledJobs: onSchedule('every 5 minutes', () => recoverStalledJobs(queue)),
    runCleanupJobs: onSchedule({ schedule: 'every 30 minutes', timeoutSeconds: 540 }, () =>
      runCleanupJobs(clients.getObjectStorage())
    ),
  };
}
