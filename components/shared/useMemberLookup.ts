import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type ColorToken, getCategoryColor } from '~/components/ui/theme/tokens';
import { useMembers } from '~/hooks/useGroups';

export interface MemberLabel {
  name: string;
  color: ColorToken;
}

/** Returns a function that gives a user's name and colour in the group. */
export function useMemberLookup(groupId: string): (userId: string | null) => MemberLabel {
  const { t } = useTranslation();
  const { data: members } = useMembers(groupId);

  return useCallback(
    (userId) => {
      const member = members?.find((candidate) => candidate.userId === userId);
      if (members && member) {
        return { name: member.displayName, color: getCategoryColor(members.indexOf(member)) };
      }
      return { name: members ? t('common.formerMember') : '', color: 'muted' };
    },
    [members, t]
  );
}
