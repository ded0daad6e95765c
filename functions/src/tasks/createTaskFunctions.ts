import { assignTaskCallable } from '~/api/model/task';

import type { ServiceClients } from '../clients/types';
import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { assignTask } from './assignTask';

export function createTaskFunctions(_clients: ServiceClients): FunctionExports {
  return { assignTask: createCallable(assignTaskCallable, assignTask) };
}
