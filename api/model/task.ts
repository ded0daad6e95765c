import { z } from 'zod';

import { dateSchema, idSchema } from './fields';

/** `groups/{groupId}/tasks/{id}`. The owner updates `title`, `dueAt`, `remindAt` and `done`. */
export const taskSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  title: z.string(),
  dueAt: dateSchema.nullable(),
  remindAt: dateSchema.nullable(),
  done: z.boolean(),
  /** The assignee; while unassigned, the creator, or an admin if the creator has left. */
  ownerId: idSchema,
  /** `null` after the creator has deleted their account. */
  createdBy: idSchema.nullable(),
  createdAt: dateSchema,

  // Server-only fields, absent or null when a member creates the task.
  assigneeId: idSchema.nullable().default(null),
  /** The member who set `assigneeId`; `null` when it was matched from the recording. */
  assignedBy: idSchema.nullable().default(null),
  documentId: idSchema.nullable().default(null),
  segmentIndex: z.int().nullable().default(null),
  sourceStartMs: z.number().nullable().default(null),
  /** The speaker who said "I'll do it". Linking that speaker to a member assigns the task. */
  assigneeSpeakerLabel: z.string().nullable().default(null),
});
export type Task = z.infer<typeof taskSchema>;
