import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '~/components/shared/StackHeader';
import { Screen } from '~/components/ui/Screen';
import type { ScreenProps } from '~/navigation/routes';

import { AssignedTasksView } from './AssignedTasksView';
import { GroupTasksView } from './GroupTasksView';

export function TasksScreen({ route }: ScreenProps<'Tasks'>): ReactElement {
  const { t } = useTranslation();
  const groupId = route.params?.groupId;

  return (
    <Screen>
      <StackHeader title={t(groupId ? 'tasks.title' : 'tasks.allGroupsTitle')} />
      {groupId ? <GroupTasksView groupId={groupId} /> : <AssignedTasksView />}
    </Screen>
  );
}
