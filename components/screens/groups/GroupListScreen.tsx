import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '~/components/shared/QueryView';
import { SyncBanner } from '~/components/shared/SyncBanner';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { ListSkeleton } from '~/components/ui/ListSkeleton';
import { Screen } from '~/components/ui/Screen';
import { ScreenHeader } from '~/components/ui/ScreenHeader';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { StateView } from '~/components/ui/StateView';
import { useGroups } from '~/hooks/useGroups';
import type { ScreenProps } from '~/navigation/routes';

import { RestoreRemindersNotice } from '../notifications/RestoreRemindersNotice';
import { UnsentRecordings } from '../record/UnsentRecordings';
import { TaskSummaryCard } from '../tasks/TaskSummaryCard';
import { GroupCard } from './GroupCard';

export function GroupListScreen({ navigation }: ScreenProps<'GroupList'>): ReactElement {
  const { t } = useTranslation();
  const groupsResult = useGroups();

  return (
    <Screen>
      <ScreenHeader
        title={t('groups.title')}
        right={
          <IconButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <SyncBanner />
      <ScreenScrollView>
        <UnsentRecordings />
        <QueryView result={groupsResult} skeleton={<ListSkeleton />}>
          {(groups) =>
            groups.length === 0 ? (
              <StateView
                illustration="groups"
                title={t('groups.empty.title')}
                description={t('groups.empty.description')}
              />
            ) : (
              <>
                <RestoreRemindersNotice />
                <TaskSummaryCard />
                <SectionHeader title={t('groups.yourGroups')} />
                {groups.map((group) => (
                  <GroupCard
                    key={group.id}
                    group={group}
                    onPress={() => navigation.navigate('GroupHome', { groupId: group.id })}
                  />
                ))}
              </>
            )
          }
        </QueryView>
        <View className="mt-auto gap-2.5 pt-3">
          <Button
            icon="add"
            label={t('groups.create.title')}
            onPress={() => navigation.navigate('CreateGroup')}
          />
          <Button
            variant="secondary"
            label={t('groups.join.title')}
            onPress={() => navigation.navigate('JoinGroup')}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
