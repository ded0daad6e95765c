import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema } from './fields';
import { LIMITS } from './limits';

export const messageTextSchema = createTextSchema(LIMITS.messageLength);

/** `groups/{groupId}/messages/{id}`. Immutable; `sentAt` is the server's time. */
export const chatMessageSchema = z.object({
  id: idSchema,
  /** `null` after the sender has deleted their account. */
  senderId: idSchema.nullable(),
  text: z.string(),
  sentAt: dateSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** `groups/{groupId}/typing/{uid}`. `updatedAt` is the server's time. */
export const typingStatusSchema = z.object({ id: idSchema, updatedAt: dateSchema });
export type TypingStatus = z.infer<typeof typingStatusSchema>;
