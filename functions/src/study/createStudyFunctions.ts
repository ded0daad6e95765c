import { moderateStudyUnitCallable, reorderStudyUnitsCallable } from '~/api/model/study';

import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { moderateStudyUnit } from './moderateStudyUnit';
import { reorderStudyUnits } from './reorderStudyUnits';

export function createStudyFunctions(): FunctionExports {
  return {
    moderateStudyUnit: createCallable(moderateStudyUnitCallable, moderateStudyUnit),
    reorderStudyUnits: createCallable(reorderStudyUnitsCallable, reorderStudyUnits),
  };
}
