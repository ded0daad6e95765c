import { z } from 'zod';

import { defineCallable } from './callable';
import { createTextSchema, dateSchema, idSchema } from './fields';
import { LIMITS } from './limits';

export const INVITE_CODE_LENGTH = 8;

export const groupTypeSchema = z.enum(['company', 'club', 'study', 'project', 'family']);
export type GroupType = z.infer<typeof groupTypeSchema>;

export const groupNameSchema = createTextSchema(LIMITS.groupNameLength);

/** `groups/{groupId}`. Server-written. */
export const groupSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: groupTypeSchema,
  /** `null` after the creator has deleted their account. */
  createdBy: idSchema.nullable(),
  createdAt: dateSchema,
  memberCount: z.int(),
  customVocabulary: z.array(z.string()),
});
export type Group = z.infer<typeof groupSchema>;

/** `groups/{groupId}/members/{uid}`. Server-written. */
export const memberSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  userId: idSchema,
  role: z.enum(['admin', 'member']),
  displayName: z.string(),
  aliases: z.array(z.string()),
  joinedAt: dateSchema,
});
export type Member = z.infer<typeof memberSchema>;

/** `groups/{groupId}/private/invite`. Server-written, readable by admins. */
export const inviteSchema = z.object({ id: idSchema, inviteCode: z.string() });
export type Invite = z.infer<typeof inviteSchema>;

/** Accepts any letter case, and spaces or hyphens between the characters. */
export const inviteCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`));

export const groupKeySchema = z.object({ groupId: idSchema });

export const groupInputSchema = z.object({ name: groupNameSchema, type: groupTypeSchema });

/** The client generates `groupId`, so a repeated request creates one group. */
export const createGroupCallable = defineCallable(
  'createGroup',
  groupInputSchema.extend({ groupId: idSchema }),
  groupKeySchema
);

export const joinGroupCallable = defineCallable(
  'joinGroup',
  z.object({ inviteCode: inviteCodeSchema }),
  groupKeySchema
);
