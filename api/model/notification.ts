import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { dateSchema, idSchema } from './fields';
import { notificationTargetSchema } from './notificationTarget';

/** The kinds that the Notifications screen lists. A chat message is only pushed. */
export const notificationKindSchema = z.enum([
  'minutesReady',
  'processingFailed',
  'taskAssigned',
  'taskDue',
  'eventStarting',
  'noticePosted',
  'pollOpened',
  'commentPosted',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** `users/{uid}/notifications/{id}`. Server-written; a TTL policy deletes it at `expiresAt`. */
export const notificationRecordSchema = notificationTargetSchema.extend({
  id: idSchema,
  kind: notificationKindSchema,
  /** The member whose action or content the notification reports, if there is one. */
  actorId: idSchema.nullable(),
  /** The subject's title when the notification was sent. */
  subjectTitle: z.string(),
  /** A task's `dueAt` or an event's `startAt`. */
  subjectDate: dateSchema.nullable(),
  isRead: z.boolean(),
  createdAt: dateSchema,
  expiresAt: dateSchema,
});
export type NotificationRecord = z.infer<typeof notificationRecordSchema>;

/** Selects the records up to `maxCreatedAt`, so that a queued request leaves newer ones unread. */
export const notificationFilterSchema = z.object({
  /** `null` selects every subject. */
  subjectId: idSchema.nullable(),
  maxCreatedAt: dateSchema,
});
export type NotificationFilter = z.infer<typeof notificationFilterSchema>;

export function matchesNotificationFilter(
  record: NotificationRecord,
  { subjectId, maxCreatedAt }: NotificationFilter
): boolean {
  return record.createdAt <= maxCreatedAt && (subjectId === null || record.subjectId === subjectId);
}

export const markNotificationsReadCallable = defineCallable(
  'markNotificationsRead',
  notificationFilterSchema,
  emptyResponseSchema
);
