import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { dateSchema, idSchema, titleSchema } from './fields';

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
  /** `true` once the document that the task was extracted from is deleted. */
  isSourceDeleted: z.boolean().optional(),
});
export type Task = z.infer<typeof taskSchema>;

export const taskChangesSchema = taskSchema
  .pick({ dueAt: true, remindAt: true, done: true })
  .extend({ title: titleSchema })
  .partial();
export type TaskChanges = z.infer<typeof taskChangesSchema>;

/** For input only: a stored or queued `remindAt` can be in the past. */
export const reminderInputSchema = z
  .date()
  .refine((remindAt) => remindAt > new Date(), { params: { messageKey: 'tasks.reminder.inPast' } })
  .nullable();

export const taskInputSchema = z.object({
  title: titleSchema,
  assigneeId: idSchema.nullable(),
  dueAt: z.date().nullable(),
  remindAt: reminderInputSchema,
});
export type TaskInput = z.infer<typeof taskInputSchema>;

const taskKeySchema = z.object({ groupId: idSchema, taskId: idSchema });
export type TaskKey = z.infer<typeof taskKeySchema>;

export const assignTaskCallable = defineCallable(
  'assignTask',
  taskKeySchema.extend({
    /** `null` unassigns the task. */
    assigneeId: idSchema.nullable(),
    /** The assignee that the caller saw. The call fails when the task has another one by now. */
    expectedAssigneeId: idSchema.nullable(),
    /** Also sets `done`. Requires `assigneeId` to be the caller. */
    shouldComplete: z.boolean().default(false),
  }),
  emptyResponseSchema
);
