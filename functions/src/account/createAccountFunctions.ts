import { deleteAccountCallable } from '~/api/model/account';

import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { startAccountDeletion } from './startAccountDeletion';

export function createAccountFunctions(): FunctionExports {
  return {
    deleteAccount: createCallable(deleteAccountCallable, (_request, userId) =>
      startAccountDeletion(userId)
    ),
  };
}
