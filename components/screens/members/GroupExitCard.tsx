import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '~/api/model/group';
import { deleteGroupCallable, findSuccessor, leaveGroupCallable } from '~/api/model/membership';
import { ListCard } from '~/components/ui/ListCard';
import { useCallable } from '~/hooks/useCallable';
import { useIsAdmin, useMembers } from '~/hooks/useGroups';
import { useSession } from '~/hooks/useSession';

import { GroupExitRow } from './GroupExitRow';

export function GroupExitCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { id: groupId, name: groupName } = group;
  const { userId } = useSession();
  const isAdmin = useIsAdmin(groupId);
  const { data: members = [] } = useMembers(groupId);
  const leaveGroup = useCallable(leaveGroupCallable);
  const deleteGroup = useCallable(deleteGroupCallable);
  const isLastMember = group.memberCount === 1;
  const deletionMessage = t('members.delete.message', { groupName });

  function getLeaveMessage(): string {
    if (isLastMember) {
      return `${t('members.leave.lastMember')} ${deletionMessage}`;
    }
    const message = t('members.leave.message', { groupName });
    const successor = findSuccessor(members, userId);
    return successor
      ? `${message} ${t('members.leave.successor', { name: successor.displayName })}`
      : message;
  }

  return (
    <ListCard>
      <GroupExitRow
        icon="exit"
        title={t('members.leave.title')}
        confirmation={{
          title: t('members.leave.question'),
          message: getLeaveMessage(),
          confirmLabel: t(isLastMember ? 'members.leave.confirmDeletion' : 'members.leave.confirm'),
        }}
        successMessage={t('members.leave.done')}
        onConfirm={() => leaveGroup({ groupId })}
      />
      {isAdmin && (
        <GroupExitRow
          icon="trash"
          title={t('members.delete.title')}
          subtitle={t('members.delete.description')}
          confirmation={{
            title: t('members.delete.question'),
            message: deletionMessage,
            confirmLabel: t('common.delete'),
          }}
          successMessage={t('members.delete.done')}
          onConfirm={() => deleteGroup({ groupId })}
        />
      )}
    </ListCard>
  );
}
