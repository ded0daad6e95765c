import { z } from 'zod';

import { idSchema } from './fields';

/** What a tapped notification opens. For `chat`, `subjectId` is the group's id. */
export const notificationTargetSchema = z.object({
  subjectType: z.enum(['task', 'event', 'document', 'post', 'poll', 'chat', 'recorder']),
  groupId: idSchema,
  subjectId: idSchema,
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
