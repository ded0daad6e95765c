import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { Screen } from '~/components/ui/Screen';
import { useMembers } from '~/hooks/useGroups';
import type { ScreenProps } from '~/navigation/routes';

import { MemberList } from './MemberList';

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const membersResult = useMembers(groupId);

  return (
    <Screen>
      <StackHeader title={t('groups.menu.Members')} />
      <QueryView result={membersResult}>
        {(members) => <MemberList groupId={groupId} members={members} />}
      </QueryView>
    </Screen>
  );
}
