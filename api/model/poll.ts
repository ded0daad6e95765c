import { z } from 'zod';

import { dateSchema, idSchema } from './fields';

/** `groups/{groupId}/polls/{id}`. `createdBy` creates and deletes it; only the server closes it. */
export const pollSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  question: z.string(),
  options: z.array(z.string()),
  multi: z.boolean(),
  closesAt: dateSchema,
  closed: z.boolean(),
  createdBy: idSchema,
  createdAt: dateSchema,
});
export type Poll = z.infer<typeof pollSchema>;

/** `groups/{groupId}/polls/{pollId}/votes/{uid}`. */
export const voteSchema = z.object({
  id: idSchema,
  pollId: idSchema,
  /** `null` after the voter has deleted their account. */
  userId: idSchema.nullable(),
  optionIndexes: z.array(z.int()),
});
export type Vote = z.infer<typeof voteSchema>;
