import { onDocumentCreated } from 'firebase-functions/firestore';

import type { FunctionExports } from '../common/types';
import { copyVersion } from './copyVersion';

export function createVersionFunctions(): FunctionExports {
  return {
    copyVersion: onDocumentCreated(
      { document: 'groups/{groupId}/documents/{documentId}/versions/{version}', retry: true },
      ({ params }) => copyVersion(params, Number(params.version))
    ),
  };
}
