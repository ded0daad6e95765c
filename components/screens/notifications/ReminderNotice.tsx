import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToastAction } from '~/components/shared/useToastAction';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { useNotificationPermission } from '~/hooks/useNotificationPermission';
import { useServices } from '~/hooks/useRuntime';

import { PermissionNotice } from './PermissionNotice';

function ExactAlarmNotice({ openSettings }: { openSettings: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useToastAction(openSettings);
  return (
    <InlineNotice
      tone="info"
      message={t('notifications.reminder.exactAlarm')}
      action={{ label: t('common.openSettings'), onPress: runAction }}
    />
  );
}

/** Says which system setting a task's reminder depends on. */
export function ReminderNotice(): ReactElement {
  const { openExactAlarmSettings } = useServices().localNotifications;
  const isGranted = useNotificationPermission() === 'granted';
  return isGranted && openExactAlarmSettings ? (
    <ExactAlarmNotice openSettings={openExactAlarmSettings} />
  ) : (
    <PermissionNotice purpose="reminders" />
  );
}
