import { z } from 'zod';

import { dateSchema, idSchema, titleSchema } from './fields';
import { LIMITS } from './limits';

export const documentContentSchema = z.object({
  title: titleSchema,
  body: z.string().max(LIMITS.documentBodyLength),
});
export type DocumentContent = z.infer<typeof documentContentSchema>;

/** `groups/{groupId}/documents/{documentId}/versions/{version}`. Immutable. */
export const documentVersionSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  version: z.int().min(1),
  title: z.string(),
  body: z.string(),
  /** `null` after the author has deleted their account. */
  authorId: idSchema.nullable(),
  mutationId: idSchema,
  restoredFromVersion: z.int().nullable().default(null),
  createdAt: dateSchema,
});
export type DocumentVersion = z.infer<typeof documentVersionSchema>;
