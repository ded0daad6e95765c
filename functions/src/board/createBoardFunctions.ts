import type { ServiceClients } from '../clients/types';
import type { FunctionExports } from '../common/types';

export function createBoardFunctions(_clients: ServiceClients): FunctionExports {
  return {};
}
