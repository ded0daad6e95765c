import { z } from 'zod';

import { dateSchema, idSchema } from './fields';

/** `users/{uid}/readStates/{groupId}`: the time of the newest item that the user has seen. */
export const readStateSchema = z.object({
  id: idSchema,
  chatReadAt: dateSchema.nullable().default(null),
  boardReadAt: dateSchema.nullable().default(null),
});
export type ReadState = z.infer<typeof readStateSchema>;

export const readFieldSchema = z.enum(['chatReadAt', 'boardReadAt']);
export type ReadField = z.infer<typeof readFieldSchema>;
