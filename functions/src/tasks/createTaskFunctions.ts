import { assignTaskCallable } from '~/api/model/task';

import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { assignTask } from './assignTask';

export function createTaskFunctions(): FunctionExports {
  return { assignTask: createCallable(assignTaskCallable, assignTask) };
}
