import { onDocumentCreated } from 'firebase-functions/firestore';

import type { ServiceClients } from '../clients/types';
import type { FunctionExports } from '../common/types';
import { copyVersion } from './copyVersion';

export function createVersionFunctions(_clients: ServiceClients): FunctionExports {
  return {
    copyVersion: onDocumentCreated(
      { document: 'groups/{groupId}/documents/{documentId}/versions/{version}', retry: true },
      ({ params }) => copyVersion(params, Number(params.version))
    ),
  };
}
