import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Skeleton } from '~/components/ui/Skeleton';
import { useGroup } from '~/hooks/useGroups';
import { useInvite } from '~/hooks/useInvite';

import { InviteCard } from './InviteCard';

export function InviteSection({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: group } = useGroup(groupId);
  const invite = useInvite(groupId);

  return (
    <>
      <SectionHeader title={t('members.invite.title')} />
      <QueryView result={invite} skeleton={<Skeleton className="h-72 w-full" />}>
        {({ inviteCode }) => group && <InviteCard group={group} inviteCode={inviteCode} />}
      </QueryView>
    </>
  );
}
