import { onDocumentUpdated } from 'firebase-functions/firestore';

import { createGroupCallable, joinGroupCallable } from '~/api/model/group';

import type { ServiceClients } from '../clients/types';
import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { copyDisplayName } from './copyDisplayName';
import { createGroup } from './createGroup';
import { joinGroup } from './joinGroup';

export function createGroupFunctions(_clients: ServiceClients): FunctionExports {
  return {
    createGroup: createCallable(createGroupCallable, createGroup),
    joinGroup: createCallable(joinGroupCallable, joinGroup),
    copyDisplayName: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        if (data?.before.get('displayName') !== data?.after.get('displayName')) {
          await copyDisplayName(params.userId);
        }
      }
    ),
  };
}
