import type { ServiceClients } from '../clients/types';
import type { FunctionExports } from '../common/types';

export function createImportFunctions(_clients: ServiceClients): FunctionExports {
  return {};
}
