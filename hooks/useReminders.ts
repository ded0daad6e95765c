import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getOwnOpenTasksQuery } from '~/api/service/tasks';
import { getQueryKey } from '~/database/query';
import { createSerialQueue } from '~/lib/async/createSerialQueue';
import {
  reconcileReminders,
  type Reminder,
  type ReminderPlan,
} from '~/platform/notifications/reconcileReminders';

import { useForegroundCount } from './useForegroundCount';
import { useMemberships, useQueryAcrossGroups } from './useGroups';
import { useNotificationPermission } from './useNotificationPermission';
import { useNow } from './useNow';
import { useServices } from './useRuntime';
import { useSession } from './useSession';
import { useStableValue } from './useStableValue';

/** Returns the reminders of the user's open tasks, in the groups whose tasks have loaded. */
function useReminders(): Reminder[] {
  const { userId } = useSession();
  const { data: tasks = [] } = useQueryAcrossGroups((groupId) =>
    getOwnOpenTasksQuery(groupId, userId)
  );
  return tasks.flatMap(({ id, groupId, title, remindAt }) =>
    remindAt ? [{ groupId, taskId: id, taskTitle: title, remindAt }] : []
  );
}

/** Returns `undefined` until the user's groups are known. */
function useUnloadedGroupIds(): string[] | undefined {
  const { userId, queryCache } = useSession();
  const groupIds = useMemberships().data?.map(({ groupId }) => groupId);
  return useStore(
    queryCache.store,
    useShallow((statesByKey) =>
      groupIds?.filter(
        (groupId) => !statesByKey[getQueryKey(getOwnOpenTasksQuery(groupId, userId))]?.rows
      )
    )
  );
}

/** Returns the same object until the plan's content changes. */
function useReminderPlan(): ReminderPlan | undefined {
  const { t } = useTranslation();
  const reminders = useReminders();
  const unloadedGroupIds = useUnloadedGroupIds();
  const plan = unloadedGroupIds && {
    notificationTitle: t('notifications.reminder.title'),
    reminders,
    unloadedGroupIds,
  };

  return useStableValue(plan);
}

export function useHasUpcomingReminder(): boolean {
  const now = useNow();
  return useReminders().some(({ remindAt }) => remindAt > now);
}

/** Keeps the device's scheduled reminders equal to those of the user's open tasks. */
export function useReminderScheduling(): void {
  const { localNotifications, reportError } = useServices();
  const plan = useReminderPlan();
  const permission = useNotificationPermission();
  const foregroundCount = useForegroundCount();
  const [runSerially] = useState(createSerialQueue);

  useEffect(() => {
    const controller = new AbortController();
    // Without permission this only cancels, so it runs again when the permission changes.
    if (plan && permission !== undefined) {
      runSerially(() => reconcileReminders(localNotifications, plan, controller.signal)).catch(
        reportError
      );
    }
    // On sign-out, this stops a run from scheduling after the notifications have been cleared.
    return () => controller.abort();
  }, [localNotifications, reportError, runSerially, plan, permission, foregroundCount]);
}
