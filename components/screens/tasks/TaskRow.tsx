import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Task } from '~/api/model/task';
import { TaskCheckbox } from '~/components/shared/TaskCheckbox';
import { TaskTitle } from '~/components/shared/TaskTitle';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { PressableBox } from '~/components/ui/PressableBox';

import { TaskTimes } from './TaskTimes';

interface TaskRowProps {
  task: Task;
  now: Date;
  isPending: boolean;
  /** Drawn before the deadline, such as the assignee or the group. */
  label?: ReactNode;
  /** A control before the checkbox. */
  control?: ReactNode;
  /** A control under the text. */
  footer?: ReactNode;
}

/** Opens Task detail. The parent supplies the background and the horizontal padding. */
export function TaskRow({
  task,
  now,
  isPending,
  label,
  control,
  footer,
}: TaskRowProps): ReactElement {
  const navigation = useNavigation();

  return (
    <View testID="task-row" className="flex-row items-center gap-1">
      <View className="flex-1">
        <PressableBox
          onPress={() =>
            navigation.navigate('TaskDetail', { groupId: task.groupId, taskId: task.id })
          }
          className="gap-1 py-3">
          <TaskTitle task={task} weight="medium" numberOfLines={3} />
          <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-0.5">
            {label}
            <TaskTimes task={task} now={now} />
            {isPending && <PendingBadge />}
          </View>
        </PressableBox>
        {footer}
      </View>
      {control}
      <TaskCheckbox task={task} />
    </View>
  );
}
