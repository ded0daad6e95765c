import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '~/api/model/group';
import {
  aliasListSchema,
  hasOtherAdmin,
  parseAliases,
  setMemberAliasesCallable,
} from '~/api/model/membership';
import { ActionSheet, type SheetAction } from '~/components/ui/ActionSheet';
import { TextPromptSheet } from '~/components/ui/TextPromptSheet';
import { useCallable } from '~/hooks/useCallable';
import { useIsAdmin } from '~/hooks/useGroups';
import { useIsOnline } from '~/hooks/useRuntime';
import { useSession } from '~/hooks/useSession';

import type { MemberActions } from './useMemberActions';

interface MemberSheetsProps {
  member: Member;
  members: Member[];
  actions: MemberActions;
  isVisible: boolean;
  onClose: () => void;
}

/** The menu of one member, and the alias editor that it opens. */
export function MemberSheets({
  member,
  members,
  actions,
  isVisible,
  onClose,
}: MemberSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { groupId, userId: memberId } = member;
  const { userId } = useSession();
  const isAdmin = useIsAdmin(groupId);
  const isOnline = useIsOnline();
  const setMemberAliases = useCallable(setMemberAliasesCallable);
  const [isEditingAliases, setIsEditingAliases] = useState(false);
  const offlineReason = isOnline ? undefined : t('common.needsNetwork');
  const canSendChange = isOnline && actions.updatingMemberId === null;
  const isOnlyAdmin = !hasOtherAdmin(members, memberId);

  const aliasAction: SheetAction = {
    label: t('members.aliases.title'),
    icon: 'pencil',
    description: offlineReason ?? t('members.aliases.description'),
    disabled: !isOnline,
    onPress: () => setIsEditingAliases(true),
  };
  const roleAction: SheetAction = {
    label: t(member.role === 'admin' ? 'members.demote.title' : 'members.promote.title'),
    icon: 'shield-checkmark',
    description: isOnlyAdmin ? t('members.demote.onlyAdmin') : offlineReason,
    disabled: isOnlyAdmin || !canSendChange,
    onPress: () => void actions.confirmRoleChange(member),
  };
  const removalAction: SheetAction = {
    label: t('members.remove.title'),
    icon: 'person-remove',
    tone: 'danger',
    description: offlineReason,
    disabled: !canSendChange,
    onPress: () => void actions.confirmRemoval(member),
  };
  const adminActions = memberId === userId ? [roleAction] : [roleAction, removalAction];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={member.displayName}
        actions={isAdmin ? [aliasAction, ...adminActions] : [aliasAction]}
        onClose={onClose}
      />
      <TextPromptSheet
        isVisible={isEditingAliases}
        title={member.displayName}
        label={t('members.aliases.label')}
        placeholder={t('members.aliases.placeholder')}
        hint={t('members.aliases.hint')}
        initialValue={member.aliases.join(', ')}
        schema={aliasListSchema}
        onSubmit={(text) => setMemberAliases({ groupId, memberId, aliases: parseAliases(text) })}
        onClose={() => setIsEditingAliases(false)}
      />
    </>
  );
}
