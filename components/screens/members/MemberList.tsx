import { orderBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '~/api/model/group';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { AppText } from '~/components/ui/AppText';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { RecyclingList } from '~/components/ui/RecyclingList';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useIsAdmin } from '~/hooks/useGroups';
import { useLastPresentValue } from '~/hooks/useLastPresentValue';
import { useSession } from '~/hooks/useSession';

import { InviteSection } from './InviteSection';
import { MemberRow } from './MemberRow';
import { MemberSheets } from './MemberSheets';
import { useMemberActions } from './useMemberActions';

interface MemberListProps {
  groupId: string;
  members: Member[];
}

export function MemberList({ groupId, members }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isAdmin = useIsAdmin(groupId);
  const getMemberLabel = useMemberLookup(groupId);
  const actions = useMemberActions();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = members.find((member) => member.userId === selectedId);
  const lastSelectedMember = useLastPresentValue(selectedMember);
  const sortedMembers = orderBy(
    members,
    [(member) => member.userId === userId, (member) => member.role === 'admin'],
    ['desc', 'desc']
  );

  return (
    <>
      <RecyclingList
        data={sortedMembers}
        keyExtractor={(member) => member.userId}
        contentContainerStyle={LIST_CONTENT_STYLE}
        // Otherwise the list scrolls when the invite card replaces its skeleton.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {isAdmin ? (
              <InviteSection groupId={groupId} />
            ) : (
              <InlineNotice tone="info" message={t('members.invite.adminOnly')} />
            )}
            <SectionHeader title={t('groups.memberCount', { count: members.length })} />
          </View>
        }
        renderItem={({ item: member }) => (
          <MemberRow
            member={member}
            color={getMemberLabel(member.userId).color}
            isUpdating={member.userId === actions.updatingMemberId}
            onPress={
              isAdmin || member.userId === userId ? () => setSelectedId(member.userId) : undefined
            }
          />
        )}
        ListFooterComponent={
          <AppText variant="caption" color="muted" className="px-1 pt-1">
            {t('members.aliases.footer')}
          </AppText>
        }
      />
      {lastSelectedMember && (
        <MemberSheets
          member={lastSelectedMember}
          members={members}
          actions={actions}
          isVisible={selectedMember !== undefined}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
