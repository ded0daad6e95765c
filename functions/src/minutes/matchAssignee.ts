import { getMemberNames } from './assignees/getMemberNames';
import { getSpokenNameStems } from './assignees/getSpokenNameStems';

interface AssigneeCandidate {
  userId: string;
  displayName: string;
  aliases: readonly string[];
}

/**
 * Returns the `userId` of the member whose display name, given name or alias is `spokenName`,
 * ignoring honorifics, titles, particles, spacing and letter case.
 * Returns `null` when no member or more than one member matches.
 */
export function matchAssignee(
  spokenName: string,
  members: readonly AssigneeCandidate[]
): string | null {
  const namedMembers = members.map(({ userId, displayName, aliases }) => ({
    userId,
    names: getMemberNames(displayName, aliases),
  }));

  for (const stem of getSpokenNameStems(spokenName)) {
    const [match, secondMatch] = namedMembers.filter(({ names }) => names.has(stem));
    if (match) {
      return secondMatch ? null : match.userId;
    }
  }
  return null;
}
