import type { ReactElement } from 'react';

import type { StudyUnit } from '~/api/model/study';
import { useToastAction } from '~/components/shared/useToastAction';
import { Checkbox } from '~/components/ui/Checkbox';
import { useStudyActions } from '~/hooks/useStudyActions';

interface UnitCheckboxProps {
  unit: StudyUnit;
  isCompleted: boolean;
}

export function UnitCheckbox({ unit, isCompleted }: UnitCheckboxProps): ReactElement {
  const { setCompletion } = useStudyActions(unit.groupId);
  const { runAction } = useToastAction((isChecked: boolean) => setCompletion(unit, isChecked));

  return (
    <Checkbox label={unit.title} isChecked={isCompleted} onChange={runAction} className="-mr-2.5" />
  );
}
