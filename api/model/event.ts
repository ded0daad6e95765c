import { z } from 'zod';

import { dateSchema, idSchema, titleSchema } from './fields';
import { LIMITS } from './limits';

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

export type EventTimes = Pick<CalendarEvent, 'startAt' | 'endAt'>;

export const eventInputSchema = z
  .object({
    title: titleSchema,
    startAt: z.date(),
    endAt: z.date(),
    note: z
      .string()
      .trim()
      .max(LIMITS.eventNoteLength)
      .transform((note) => note || null),
  })
  .refine(({ startAt, endAt }) => endAt >= startAt, {
    path: ['endAt'],
    params: { messageKey: 'calendar.form.endBeforeStart' },
  });
