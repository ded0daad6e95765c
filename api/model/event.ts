import { z } from 'zod';

import { dateSchema, idSchema } from './fields';

/** `groups/{groupId}/events/{id}`. `createdBy` updates `title`, `startAt`, `endAt` and `note`. */
export const calendarEventSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  title: z.string(),
  startAt: dateSchema,
  endAt: dateSchema,
  note: z.string().nullable(),
  createdBy: idSchema,
});
export type CalendarEvent = z.infer<typeof calendarEventSchema>;
