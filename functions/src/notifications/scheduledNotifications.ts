import { subMinutes } from 'date-fns';
import { type CollectionReference, getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { CalendarEvent } from '~/api/model/event';
import { dateSchema, idSchema } from '~/api/model/fields';
import { notificationKindSchema } from '~/api/model/notification';
import type { Task } from '~/api/model/task';

/**
 * `scheduledNotifications/{id}`. Server-only. An entry only tells the scheduler when to read its
 * subject, so a duplicate or outdated entry is harmless and no trigger has to remove one.
 */
export const scheduleEntrySchema = z.object({
  id: idSchema,
  kind: notificationKindSchema.extract(['taskDue', 'eventStarting']),
  groupId: idSchema,
  subjectId: idSchema,
  sendAt: dateSchema,
});
export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>;

const LEAD_TIME_MINUTES = { taskDue: 24 * 60, eventStarting: 30 };

export function getScheduleCollection(): CollectionReference {
  return getFirestore().collection('scheduledNotifications');
}

export function getSendDate(kind: ScheduleEntry['kind'], subjectDate: Date): Date {
  return subMinutes(subjectDate, LEAD_TIME_MINUTES[kind]);
}

async function addScheduleEntry(
  kind: ScheduleEntry['kind'],
  { id, groupId }: Task | CalendarEvent,
  subjectDate: Date
): Promise<void> {
  if (subjectDate > new Date()) {
    const entry: Omit<ScheduleEntry, 'id'> = {
      kind,
      groupId,
      subjectId: id,
      sendAt: getSendDate(kind, subjectDate),
    };
    await getScheduleCollection().add(entry);
  }
}

/** Call it when `dueAt`, `assigneeId` or `done` has changed. */
export async function scheduleTaskDue(task: Task): Promise<void> {
  if (task.dueAt && task.assigneeId && !task.done) {
    await addScheduleEntry('taskDue', task, task.dueAt);
  }
}

/** Call it when `startAt` has changed. */
export function scheduleEventStarting(event: CalendarEvent): Promise<void> {
  return addScheduleEntry('eventStarting', event, event.startAt);
}
