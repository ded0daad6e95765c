import { createFunctions } from '~/functions/src/createFunctions';

import { initializeEmulatorAdmin } from '../initializeEmulatorAdmin';
import { createDevClients } from './clients/createDevClients';

initializeEmulatorAdmin();

export = createFunctions(createDevClients());
