import { type GlobalOptions, setGlobalOptions } from 'firebase-functions/options';

import { FUNCTIONS_REGION } from '~/api/model/callable';

import { createAccountFunctions } from './account/createAccountFunctions';
import { createBoardFunctions } from './board/createBoardFunctions';
import { createClassificationFunctions } from './classification/createClassificationFunctions';
import type { ServiceClients } from './clients/types';
import type { FunctionExports } from './common/types';
import { createDeletionFunctions } from './deletion/createDeletionFunctions';
import { createDocumentFunctions } from './documents/createDocumentFunctions';
import { createGroupFunctions } from './groups/createGroupFunctions';
import { createImportFunctions } from './imports/createImportFunctions';
import { createNotificationFunctions } from './notifications/createNotificationFunctions';
import { createRecordingFunctions } from './recordings/createRecordingFunctions';
import { createSearchFunctions } from './search/createSearchFunctions';
import { createSignInFunctions } from './signIn/createSignInFunctions';
import { createStudyFunctions } from './study/createStudyFunctions';
import { createTaskFunctions } from './tasks/createTaskFunctions';
import { createVersionFunctions } from './versions/createVersionFunctions';

/** Returns every function. The entry point initialises the Admin SDK and supplies `clients`. */
export function createFunctions(
  clients: ServiceClients,
  options: GlobalOptions = {}
): FunctionExports {
  // Every instance loads the whole bundle, which takes nearly half of the default 256 MiB.
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', ...options });
  return {
    ...createSignInFunctions(clients),
    ...createGroupFunctions(),
    ...createAccountFunctions(),
    ...createDeletionFunctions(clients),
    ...createRecordingFunctions(clients),
    ...createImportFunctions(),
    ...createDocumentFunctions(clients),
    ...createVersionFunctions(),
    ...createClassificationFunctions(),
    ...createSearchFunctions(clients),
    ...createTaskFunctions(),
    ...createNotificationFunctions(clients),
    ...createBoardFunctions(),
    ...createStudyFunctions(),
  };
}
