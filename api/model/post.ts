import { z } from 'zod';

import { dateSchema, idSchema } from './fields';

export const postKindSchema = z.enum(['notice', 'idea']);
export type PostKind = z.infer<typeof postKindSchema>;

/** `groups/{groupId}/posts/{id}`. The author updates `kind`, `title`, `body` and `editedAt`. */
export const postSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  authorId: idSchema,
  kind: postKindSchema,
  title: z.string(),
  body: z.string(),
  /** `false` at creation; only the server changes it. */
  pinned: z.boolean(),
  createdAt: dateSchema,
  editedAt: dateSchema.nullable().default(null),
  /** Server-only. */
  commentCount: z.int().default(0),
});
export type Post = z.infer<typeof postSchema>;

/** `groups/{groupId}/posts/{postId}/comments/{id}`. The author updates `body` and `editedAt`. */
export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  authorId: idSchema,
  body: z.string(),
  createdAt: dateSchema,
  editedAt: dateSchema.nullable().default(null),
});
export type PostComment = z.infer<typeof commentSchema>;
