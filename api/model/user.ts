import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema } from './fields';
import { interfaceLanguageSchema } from './language';
import { LIMITS } from './limits';

export const displayNameSchema = createTextSchema(LIMITS.displayNameLength);

export const notificationPreferencesSchema = z.object({
  taskDeadlines: z.boolean().default(true),
  taskAssignments: z.boolean().default(true),
  events: z.boolean().default(true),
  minutes: z.boolean().default(true),
  board: z.boolean().default(true),
  comments: z.boolean().default(true),
  chat: z.boolean().default(true),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

/** `users/{uid}`. The server creates it; the user updates every field but `createdAt`. */
export const userProfileSchema = z.object({
  id: idSchema,
  /** `null` until a new user has entered a name. */
  displayName: z.string().nullable(),
  language: interfaceLanguageSchema,
  notificationPreferences: notificationPreferencesSchema.prefault({}),
  createdAt: dateSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;
