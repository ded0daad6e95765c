import { classifyDocumentCallable, updateClassificationCallable } from '~/api/model/classification';

import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { classifyDocument } from './classifyDocument';
import { updateClassification } from './updateClassification';

export function createClassificationFunctions(): FunctionExports {
  return {
    updateClassification: createCallable(updateClassificationCallable, updateClassification),
    classifyDocument: createCallable(classifyDocumentCallable, classifyDocument),
  };
}
