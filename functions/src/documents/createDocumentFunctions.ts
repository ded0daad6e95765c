import type { ServiceClients } from '../clients/types';
import type { FunctionExports } from '../common/types';

export function createDocumentFunctions(_clients: ServiceClients): FunctionExports {
  return {};
}
