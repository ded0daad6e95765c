import { type GlobalOptions, setGlobalOptions } from 'firebase-functions/options';

import { FUNCTIONS_REGION } from '~/api/model/callable';

import { createAccountFunctions } from './account/createAccountFunctions';
import { createBoardFunctions } from './board/createBoardFunctions';
import { createClassificationFunctions } from './classification/createClassificationFunctions';
import type { ServiceClients } from './clients/types';
import type { FunctionExports } from './common/types';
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
  setGlobalOptions({ region: FUNCTIONS_REGION, ...options });
  return {
    ...createSignInFunctions(clients),
    ...createGroupFunctions(clients),
    ...createAccountFunctions(clients),
    ...createRecordingFunctions(clients),
    ...createImportFunctions(clients),
    ...createDocumentFunctions(clients),
    ...createVersionFunctions(clients),
    ...createClassificationFunctions(clients),
    ...createSearchFunctions(clients),
    ...createTaskFunctions(clients),
    ...createNotificationFunctions(clients),
    ...createBoardFunctions(clients),
    ...createStudyFunctions(clients),
  };
}
