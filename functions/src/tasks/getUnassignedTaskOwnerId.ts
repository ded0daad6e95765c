import { sortBy } from 'es-toolkit';

import type { Member } from '~/api/model/group';

/** Returns `creatorId`, or the longest-standing admin when the creator is not in `members`. */
export function getUnassignedTaskOwnerId(
  creatorId: string | null,
  members: Member[]
): string | undefined {
  const owner =
    members.find(({ userId }) => userId === creatorId) ??
    sortBy(members, ['joinedAt']).find(({ role }) => role === 'admin');
  return owner?.userId;
}
