import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkRequiredNotice } from '~/components/shared/NetworkRequiredNotice';
import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { Screen } from '~/components/ui/Screen';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { useGroup } from '~/hooks/useGroups';
import type { ScreenProps } from '~/navigation/routes';

import { GroupExitCard } from './GroupExitCard';
import { GroupProfileCard } from './GroupProfileCard';

export function GroupSettingsScreen({
  navigation,
  route,
}: ScreenProps<'GroupSettings'>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const groupResult = useGroup(groupId);

  return (
    <Screen>
      <StackHeader title={t('groups.menu.GroupSettings')} />
      <QueryView result={groupResult}>
        {(group) => (
          <ScreenScrollView>
            <GroupProfileCard group={group} />
            <ListCard>
              <ListRow
                icon="people"
                title={t('groups.menu.Members')}
                value={String(group.memberCount)}
                onPress={() => navigation.navigate('Members', { groupId })}
              />
              <ListRow
                icon="pricetags"
                title={t('groups.menu.Classification')}
                onPress={() => navigation.navigate('Classification', { groupId })}
              />
            </ListCard>
            <GroupExitCard group={group} />
            <NetworkRequiredNotice />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
