import { sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { splitTerms } from './classification';
import { createTextSchema, idSchema } from './fields';
import { groupKeySchema, groupNameSchema, type Member, memberSchema } from './group';
import { LIMITS } from './limits';

const memberKeySchema = groupKeySchema.extend({ memberId: idSchema });

/** Aliases are edited as one comma-separated list. */
const aliasSchema = createTextSchema(LIMITS.aliasLength).regex(/^[^,\r\n]+$/);

/** Splits a comma-separated list, and drops the aliases that differ only in letter case. */
export function parseAliases(text: string): string[] {
  return uniqBy(splitTerms(text), (alias) => alias.toLowerCase());
}

/** The text that `parseAliases` turns into valid aliases. */
export const aliasListSchema = z
  .string()
  .refine((text) => parseAliases(text).length <= LIMITS.aliasCount, {
    params: { messageKey: 'members.aliases.tooMany' },
  })
  .refine((text) => z.array(aliasSchema).safeParse(parseAliases(text)).success, {
    params: { messageKey: 'members.aliases.tooLong' },
  });

export function hasOtherAdmin(members: Member[], userId: string): boolean {
  return members.some((member) => member.userId !== userId && member.role === 'admin');
}

/** Returns the member who becomes an admin when `userId` leaves, if one has to. */
export function findSuccessor(members: Member[], userId: string): Member | undefined {
  if (hasOtherAdmin(members, userId)) {
    return undefined;
  }
  return sortBy(members, ['joinedAt']).find((member) => member.userId !== userId);
}

export const rotateInviteCodeCallable = defineCallable(
  'rotateInviteCode',
  groupKeySchema,
  emptyResponseSchema
);

export const renameGroupCallable = defineCallable(
  'renameGroup',
  groupKeySchema.extend({ name: groupNameSchema }),
  emptyResponseSchema
);

/** Fails with `invalid-state` when the group would have no admin. */
export const setMemberRoleCallable = defineCallable(
  'setMemberRole',
  memberKeySchema.extend({ role: memberSchema.shape.role }),
  emptyResponseSchema
);

/** A member sets their own aliases; an admin sets anyone's. */
export const setMemberAliasesCallable = defineCallable(
  'setMemberAliases',
  memberKeySchema.extend({ aliases: z.array(aliasSchema).max(LIMITS.aliasCount) }),
  emptyResponseSchema
);

/** Also rotates the invite code. */
export const removeMemberCallable = defineCallable(
  'removeMember',
  memberKeySchema,
  emptyResponseSchema
);

/** Deletes the group when the caller is its only member. */
export const leaveGroupCallable = defineCallable('leaveGroup', groupKeySchema, emptyResponseSchema);

/** Returns once every member has lost access. The server then deletes the data. */
export const deleteGroupCallable = defineCallable(
  'deleteGroup',
  groupKeySchema,
  emptyResponseSchema
);
