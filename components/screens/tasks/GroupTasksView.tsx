import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '~/components/shared/QueryView';
import { FloatingAddButton } from '~/components/ui/FloatingAddButton';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { StateView } from '~/components/ui/StateView';
import { type TaskScope, useGroupTasks } from '~/hooks/useTasks';

import { TaskList } from './TaskList';

const SCOPES: TaskScope[] = ['mine', 'group'];

export function GroupTasksView({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState<TaskScope>('mine');
  const result = useGroupTasks(groupId, scope);
  const addAction = {
    label: t('tasks.add'),
    onPress: () => navigation.navigate('NewTask', { groupId }),
  };
  const showGroupAction = { label: t('tasks.empty.showGroup'), onPress: () => setScope('group') };

  return (
    <View className="flex-1">
      <SegmentedControl
        options={SCOPES.map((value) => ({ value, label: t(`tasks.scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
        className="mx-4 mb-1 mt-2"
      />
      <QueryView key={scope} result={result}>
        {(tasks) =>
          tasks.length === 0 ? (
            <StateView
              illustration="tasks"
              title={t(`tasks.empty.${scope}.title`)}
              description={t(`tasks.empty.${scope}.description`)}
              primaryAction={{ ...addAction, icon: 'add' }}
              secondaryAction={scope === 'mine' ? showGroupAction : undefined}
            />
          ) : (
            <TaskList
              tasks={tasks}
              pendingIds={result.pendingIds}
              labelKind={scope === 'mine' ? 'none' : 'assignee'}
              onEndReached={result.loadMoreDoneTasks}
            />
          )
        }
      </QueryView>
      {result.data?.length !== 0 && <FloatingAddButton {...addAction} />}
    </View>
  );
}
