import { partition, sortBy } from 'es-toolkit';

import type { LocalNotifications } from './types';

/** iOS keeps 64 scheduled notifications for an app. The rest are left for the recorder. */
const MAX_REMINDER_COUNT = 60;

const ID_PREFIX = 'reminder.';

export interface Reminder {
  groupId: string;
  taskId: string;
  taskTitle: string;
  remindAt: Date;
}

export interface ReminderPlan {
  notificationTitle: string;
  /** The reminders of the user's open tasks, including past ones. */
  reminders: Reminder[];
  /** Groups whose tasks have not loaded. Their scheduled reminders are kept. */
  unloadedGroupIds: string[];
}

/** Ids contain no `.`. With the time in the id, a changed `remindAt` cancels the earlier reminder. */
function getReminderId({ groupId, taskId, remindAt }: Reminder): string {
  return `${ID_PREFIX}${groupId}.${taskId}.${remindAt.getTime()}`;
}

/** Schedules the nearest reminders of `plan`, and cancels those that it no longer has. */
export async function reconcileReminders(
  localNotifications: LocalNotifications,
  { notificationTitle, reminders, unloadedGroupIds }: ReminderPlan,
  signal: AbortSignal
): Promise<void> {
  const scheduledIds = await localNotifications.listScheduledIds();
  const [unloadedIds, loadedIds] = partition(
    scheduledIds.filter((id) => id.startsWith(ID_PREFIX)),
    (id) => unloadedGroupIds.some((groupId) => id.startsWith(`${ID_PREFIX}${groupId}.`))
  );
  const now = new Date();
  const [pastReminders, upcomingReminders] = partition(
    reminders,
    ({ remindAt }) => remindAt <= now
  );
  const availableCount = Math.max(0, MAX_REMINDER_COUNT - unloadedIds.length);
  const nearestReminders = sortBy(upcomingReminders, ['remindAt']).slice(0, availableCount);

  // Without permission for exact alarms, Android can still be holding a past reminder.
  const retainedIds = new Set([...pastReminders, ...nearestReminders].map(getReminderId));
  for (const id of loadedIds.filter((loadedId) => !retainedIds.has(loadedId))) {
    await localNotifications.cancelNotification(id);
  }

  // A listed reminder is scheduled again: Android drops its alarm on a force stop or a revoked
  // permission while expo-notifications still lists it, and never upgrades an inexact alarm.
  for (const reminder of nearestReminders) {
    if (signal.aborted) {
      return;
    }
    await localNotifications.scheduleNotification({
      id: getReminderId(reminder),
      title: notificationTitle,
      body: reminder.taskTitle,
      triggerAt: reminder.remindAt,
      target: { subjectType: 'task', groupId: reminder.groupId, subjectId: reminder.taskId },
    });
  }
}
