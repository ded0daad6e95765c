import { importTranscriptCallable } from '~/api/model/transcriptImport';

import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { CloudTasksJobQueue } from '../processing/CloudTasksJobQueue';
import { importTranscript } from './importTranscript';

export function createImportFunctions(): FunctionExports {
  const queue = new CloudTasksJobQueue();
  return {
    importTranscript: createCallable(importTranscriptCallable, (data, userId) =>
      importTranscript(data, userId, queue)
    ),
  };
}
