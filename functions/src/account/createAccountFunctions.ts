import { deleteAccountCallable } from '~/api/model/account';

import type { ServiceClients } from '../clients/types';
import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { createDeletionFunctions } from '../deletion/createDeletionFunctions';
import { startAccountDeletion } from './startAccountDeletion';

export function createAccountFunctions(clients: ServiceClients): FunctionExports {
  return {
    deleteAccount: createCallable(deleteAccountCallable, (_request, userId) =>
      startAccountDeletion(userId)
    ),
    ...createDeletionFunctions(clients),
  };
}
