import type { Member } from '~/api/model/group';

import { findLongestStandingAdmin } from '../common/membership';

/** Returns `creatorId`, or the longest-standing admin when the creator is not in `members`. */
export function getUnassignedTaskOwnerId(
  creatorId: string | null,
  members: Member[]
): string | undefined {
  const creator = members.find(({ userId }) => userId === creatorId);
  return (creator ?? findLongestStandingAdmin(members))?.userId;
}
