import { classifyDocumentCallable, updateClassificationCallable } from '~/api/model/classification';

import type { ServiceClients } from '../clients/types';
import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { classifyDocument } from './classifyDocument';
import { updateClassification } from './updateClassification';

export function createClassificationFunctions(_clients: ServiceClients): FunctionExports {
  return {
    updateClassification: createCallable(updateClassificationCallable, updateClassification),
    classifyDocument: createCallable(classifyDocumentCallable, classifyDocument),
  };
}
