import { forEachAsync } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import { calendarEventSchema } from '~/api/model/event';
import { getEntityPath } from '~/api/model/paths';
import { taskSchema } from '~/api/model/task';

import type { PushSender } from '../clients/types';
import { findEntity, listEntities } from '../common/entities';
import { getTaskSubject } from './getTaskSubject';
import {
  getScheduleCollection,
  getSendDate,
  type ScheduleEntry,
  scheduleEntrySchema,
} from './scheduledNotifications';
import { sendNotification } from './sendNotification';
import type { OutgoingNotification } from './types';

/** Bounds the memory and the duration of a run. The next run continues a larger backlog. */
const MAX_ENTRY_COUNT = 2_000;
const CONCURRENT_ENTRY_COUNT = 20;

async function findTaskNotification(
  { groupId, subjectId }: ScheduleEntry,
  now: Date
): Promise<OutgoingNotification | null> {
  const task = await findEntity(getEntityPath(groupId, 'tasks', subjectId), taskSchema);
  if (!task?.dueAt || !task.assigneeId || task.done) {
    return null;
  }
  return {
    ...getTaskSubject(task),
    kind: 'taskDue',
    actorId: null,
    recipientId: task.assigneeId,
    createdAt: now,
    occurrenceKey: `${task.assigneeId}/${task.dueAt.toISOString()}`,
  };
}

async function findEventNotification(
  { groupId, subjectId }: ScheduleEntry,
  now: Date
): Promise<OutgoingNotification | null> {
  const event = await findEntity(getEntityPath(groupId, 'events', subjectId), calendarEventSchema);
  if (!event) {
    return null;
  }
  return {
    kind: 'eventStarting',
    target: { subjectType: 'event', groupId, subjectId },
    actorId: event.createdBy,
    subjectTitle: event.title,
    subjectDate: event.startAt,
    createdAt: now,
    occurrenceKey: event.startAt.toISOString(),
  };
}

/** An entry that fails stays in the schedule, so the next run retries it. */
async function processEntry(
  entry: ScheduleEntry,
  now: Date,
  pushSender: PushSender
): Promise<void> {
  try {
    const findNotification =
      entry.kind === 'taskDue' ? findTaskNotification : findEventNotification;
    const notification = await findNotification(entry, now);
    const subjectDate = notification?.subjectDate;
    if (subjectDate && getSendDate(entry.kind, subjectDate) <= now && now < subjectDate) {
      await sendNotification(notification, pushSender);
    }
    await getScheduleCollection().doc(entry.id).delete();
  } catch (error) {
    logger.error(`Sending kind=${entry.kind} for subjectId=${entry.subjectId} failed`, error);
  }
}

/** Sends the deadline and event notifications that are due at `now`, including missed ones. */
export async function sendDueNotifications(now: Date, pushSender: PushSender): Promise<void> {
  const dueEntries = await listEntities(
    getScheduleCollection().where('sendAt', '<=', now).orderBy('sendAt').limit(MAX_ENTRY_COUNT),
    scheduleEntrySchema
  );
  await forEachAsync(dueEntries, (entry) => processEntry(entry, now, pushSender), {
    concurrency: CONCURRENT_ENTRY_COUNT,
  });
}
