import type { ReactElement } from 'react';

import { useNotificationPermission } from '~/hooks/useNotificationPermission';
import { useHasUpcomingReminder } from '~/hooks/useReminders';

import { PermissionNotice } from './PermissionNotice';

/** After a reinstall or on a new phone, reminders exist before the permission has been requested. */
export function RestoreRemindersNotice(): ReactElement | null {
  const permission = useNotificationPermission();
  const hasUpcomingReminder = useHasUpcomingReminder();
  return permission === 'undetermined' && hasUpcomingReminder ? (
    <PermissionNotice purpose="reminders" />
  ) : null;
}
