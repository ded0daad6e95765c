import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueOptions } from 'firebase-functions/tasks';

import { ASK_REQUEST_TIMEOUT_MS, askQuestionCallable } from '~/api/model/ask';
import { documentKeySchema } from '~/api/model/document';
import { searchDocumentsCallable } from '~/api/model/search';

import type { ServiceClients } from '../clients/types';
import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { TASK_TIMEOUT_SEC } from '../processing/CloudTasksJobQueue';
import { askQuestion } from './askQuestion';
import { indexDocument } from './indexDocument';
import { getIndexRevision } from './indexRevision';
import { resumePendingIndexes } from './resumePendingIndexes';
import { searchDocuments } from './searchDocuments';
import { startIndexing } from './startIndexing';

/** `resumePendingIndexes` continues after the last attempt. */
const INDEX_QUEUE_OPTIONS: TaskQueueOptions = {
  timeoutSeconds: TASK_TIMEOUT_SEC,
  memory: '1GiB',
  retryConfig: { maxAttempts: 3, minBackoffSeconds: 10 },
  rateLimits: { maxConcurrentDispatches: 6 },
};

export function createSearchFunctions(clients: ServiceClients): FunctionExports {
  return {
    searchDocuments: createCallable(searchDocumentsCallable, searchDocuments, { memory: '1GiB' }),
    askQuestion: createCallable(
      askQuestionCallable,
      (data, userId) => askQuestion(data, userId, clients),
      { timeoutSeconds: ASK_REQUEST_TIMEOUT_MS / 1000 }
    ),

    startIndexing: onDocumentWritten(
      { document: 'groups/{groupId}/documents/{documentId}', retry: true },
      async ({ data, params }) => {
        if (data?.after.exists && getIndexRevision(data.before) !== getIndexRevision(data.after)) {
          await startIndexing(params);
        }
      }
    ),
    indexDocument: onTaskDispatched<unknown>(INDEX_QUEUE_OPTIONS, (request) =>
      indexDocument(documentKeySchema.parse(request.data), clients)
    ),
    resumePendingIndexes: onSchedule(
      { schedule: 'every 10 minutes', timeoutSeconds: 540, memory: '512MiB' },
      () => resumePendingIndexes(clients)
    ),
  };
}
