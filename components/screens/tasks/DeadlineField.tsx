import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDefaultDeadline } from '~/lib/tasks/defaultTimes';

import { OptionalDateTimeField } from './OptionalDateTimeField';

interface DeadlineFieldProps {
  dueAt: Date | null;
  onChange: (dueAt: Date | null) => void;
}

export function DeadlineField({ dueAt, onChange }: DeadlineFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionalDateTimeField
      label={t('tasks.deadline.label')}
      addLabel={t('tasks.deadline.add')}
      icon="flag"
      value={dueAt}
      getDefaultValue={getDefaultDeadline}
      onChange={onChange}
    />
  );
}
