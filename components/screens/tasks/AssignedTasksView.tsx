import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GROUP_TYPE_ICONS } from '~/components/shared/groupTypeIcons';
import { QueryView } from '~/components/shared/QueryView';
import { ActionSheet } from '~/components/ui/ActionSheet';
import { FloatingAddButton } from '~/components/ui/FloatingAddButton';
import { StateView } from '~/components/ui/StateView';
import { useGroups } from '~/hooks/useGroups';
import { useAssignedTasks } from '~/hooks/useTasks';

import { TaskList } from './TaskList';

/** The user's tasks in all groups. */
export function AssignedTasksView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useAssignedTasks();
  const { data: groups = [] } = useGroups();
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);

  function addTask(): void {
    const [firstGroup] = groups;
    if (firstGroup && groups.length === 1) {
      navigation.navigate('NewTask', { groupId: firstGroup.id });
    } else {
      setIsChoosingGroup(true);
    }
  }

  return (
    <View className="flex-1">
      <QueryView result={result}>
        {(tasks) =>
          tasks.length === 0 ? (
            <StateView
              illustration="tasks"
              title={t('tasks.empty.mine.title')}
              description={t('tasks.empty.mine.description')}
              primaryAction={{ label: t('tasks.add'), icon: 'add', onPress: addTask }}
            />
          ) : (
            <TaskList tasks={tasks} pendingIds={result.pendingIds} labelKind="group" />
          )
        }
      </QueryView>
      {result.data?.length !== 0 && <FloatingAddButton label={t('tasks.add')} onPress={addTask} />}
      <ActionSheet
        isVisible={isChoosingGroup}
        title={t('tasks.chooseGroup')}
        actions={groups.map(({ id, name, type }) => ({
          label: name,
          icon: GROUP_TYPE_ICONS[type],
          onPress: () => navigation.navigate('NewTask', { groupId: id }),
        }))}
        onClose={() => setIsChoosingGroup(false)}
      />
    </View>
  );
}
