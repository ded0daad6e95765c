import { z } from 'zod';

import { idSchema } from './fields';

export const MIN_LINK_SCORE = 0.75;
export const MAX_RELATED_DOCUMENT_COUNT = 5;

/** `groups/{groupId}/documents/{fromId}/links/{toId}`. Server-written, always with its reverse. */
export const documentLinkSchema = z.object({
  id: idSchema,
  fromId: idSchema,
  toId: idSchema,
  /** The cosine similarity of the two documents. */
  score: z.number(),
});
export type DocumentLink = z.infer<typeof documentLinkSchema>;
