import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/hooks/useRuntime';
import { getDefaultReminder } from '~/lib/tasks/defaultTimes';

import { ReminderNotice } from '../notifications/ReminderNotice';
import { OptionalDateTimeField } from './OptionalDateTimeField';

interface ReminderFieldProps {
  remindAt: Date | null;
  dueAt: Date | null;
  onChange: (remindAt: Date | null) => void;
  errorMessage?: string;
}

/** Asks for the notification permission when a reminder is set, and explains a denial. */
export function ReminderField({
  remindAt,
  dueAt,
  onChange,
  errorMessage,
}: ReminderFieldProps): ReactElement {
  const { t } = useTranslation();
  const { localNotifications, reportError } = useServices();

  function setReminder(nextRemindAt: Date | null): void {
    onChange(nextRemindAt);
    if (nextRemindAt) {
      localNotifications.requestPermission().catch(reportError);
    }
  }

  return (
    <>
      <OptionalDateTimeField
        label={t('tasks.reminder.label')}
        addLabel={t('tasks.reminder.add')}
        icon="alarm"
        value={remindAt}
        getDefaultValue={(now) => getDefaultReminder(dueAt, now)}
        onChange={setReminder}
        errorMessage={errorMessage}
      />
      {remindAt && <ReminderNotice />}
    </>
  );
}
