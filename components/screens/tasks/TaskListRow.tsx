import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '~/api/model/task';
import { GroupLabel } from '~/components/shared/GroupLabel';
import { Divider } from '~/components/ui/Divider';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { type SwipeAction, SwipeRow } from '~/components/ui/SwipeRow';
import { useSession } from '~/hooks/useSession';

import { AssigneeLabel } from './AssigneeLabel';
import { TaskRow } from './TaskRow';
import { TaskSourceLink } from './TaskSourceLink';
import { useDeleteTask } from './useDeleteTask';

export type TaskLabelKind = 'assignee' | 'group' | 'none';

interface TaskListRowProps {
  task: Task;
  now: Date;
  labelKind: TaskLabelKind;
  isPending: boolean;
  isFirstInSection: boolean;
  isLastInSection: boolean;
}

/** One row of a section's card. The list is virtualised, so each row draws its part of the card. */
export const TaskListRow = memo(function TaskListRow({
  task,
  now,
  labelKind,
  isPending,
  isFirstInSection,
  isLastInSection,
}: TaskListRowProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const deleteTask = useDeleteTask(task);
  const deleteAction: SwipeAction = {
    label: t('common.delete'),
    icon: 'trash',
    tone: 'danger',
    onPress: deleteTask,
  };
  const labels = {
    assignee: <AssigneeLabel task={task} />,
    group: <GroupLabel groupId={task.groupId} />,
    none: null,
  };

  return (
    <SwipeRow key={task.id} actions={task.ownerId === userId ? [deleteAction] : []}>
      <View
        className={joinClassNames(
          'bg-surface px-4',
          isFirstInSection && 'rounded-t-card pt-1',
          isLastInSection && 'rounded-b-card pb-1'
        )}>
        {!isFirstInSection && <Divider />}
        <TaskRow
          task={task}
          now={now}
          isPending={isPending}
          label={labels[labelKind]}
          footer={<TaskSourceLink task={task} />}
        />
      </View>
    </SwipeRow>
  );
});
