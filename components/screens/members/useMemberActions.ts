import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '~/api/model/group';
import { removeMemberCallable, setMemberRoleCallable } from '~/api/model/membership';
import { useToastAction } from '~/components/shared/useToastAction';
import { useConfirm } from '~/components/ui/useConfirm';
import { useToast } from '~/components/ui/useToast';
import { useCallable } from '~/hooks/useCallable';

export interface MemberActions {
  /** The member whose change is being sent. One change is sent at a time. */
  updatingMemberId: string | null;
  confirmRoleChange: (member: Member) => Promise<void>;
  confirmRemoval: (member: Member) => Promise<void>;
}

export function useMemberActions(): MemberActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const setMemberRole = useCallable(setMemberRoleCallable);
  const removeMember = useCallable(removeMemberCallable);
  const [lastMemberId, setLastMemberId] = useState<string | null>(null);
  const updateAction = useToastAction((memberId: string, sendChange: () => Promise<void>) => {
    setLastMemberId(memberId);
    return sendChange();
  });

  return {
    updatingMemberId: updateAction.isRunning ? lastMemberId : null,

    async confirmRoleChange({ groupId, userId: memberId, displayName: name, role }) {
      const change = role === 'admin' ? 'demote' : 'promote';
      const nextRole = role === 'admin' ? 'member' : 'admin';
      const isConfirmed = await confirm({
        title: t(`members.${change}.question`, { name }),
        message: t(`members.${change}.message`, { name }),
        confirmLabel: t(`members.${change}.confirm`),
      });
      if (isConfirmed) {
        updateAction.runAction(memberId, () =>
          setMemberRole({ groupId, memberId, role: nextRole })
        );
      }
    },

    async confirmRemoval({ groupId, userId: memberId, displayName: name }) {
      const isConfirmed = await confirm({
        title: t('members.remove.question', { name }),
        message: t('members.remove.message'),
        confirmLabel: t('members.remove.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        updateAction.runAction(memberId, async () => {
          await removeMember({ groupId, memberId });
          showToast({ message: t('members.remove.done', { name }), tone: 'success' });
        });
      }
    },
  };
}
