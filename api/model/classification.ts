import { z } from 'zod';

import { dateSchema, idSchema } from './fields';

/** `groups/{groupId}/projects/{id}`. Server-written. */
export const projectSchema = z.object({ id: idSchema, groupId: idSchema, name: z.string() });
export type Project = z.infer<typeof projectSchema>;

/** `groups/{groupId}/tags/{id}`. Server-written. */
export const tagSchema = z.object({ id: idSchema, groupId: idSchema, label: z.string() });
export type Tag = z.infer<typeof tagSchema>;

/** The filter chips of the document list and of search. A `null` field matches every document. */
export const documentFilterSchema = z.object({
  projectId: idSchema.nullable(),
  tagId: idSchema.nullable(),
  /** Bounds on `createdAt`: `startAt` is inclusive and `endAt` is exclusive. */
  dateRange: z.object({ startAt: dateSchema, endAt: dateSchema }).nullable(),
});
export type DocumentFilter = z.infer<typeof documentFilterSchema>;
