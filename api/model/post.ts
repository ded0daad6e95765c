import { compact } from 'es-toolkit';
import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { createTextSchema, dateSchema, idSchema, titleSchema } from './fields';
import { LIMITS } from './limits';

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

export function getPostText({ title, body }: Post): string {
  return compact([title, body]).join('\n\n');
}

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

const postKeySchema = z.object({ groupId: idSchema, postId: idSchema });
export type PostKey = z.infer<typeof postKeySchema>;

export const postInputSchema = z.object({
  kind: postKindSchema,
  title: titleSchema,
  body: z.string().trim().max(LIMITS.postBodyLength),
});
export type PostInput = z.infer<typeof postInputSchema>;

export const commentBodySchema = createTextSchema(LIMITS.commentLength);

/** Admins only. `pinned: false` unpins. */
export const pinPostCallable = defineCallable(
  'pinPost',
  postKeySchema.extend({ pinned: z.boolean() }),
  emptyResponseSchema
);
