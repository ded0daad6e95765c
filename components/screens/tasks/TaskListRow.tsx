import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '~/api/model/task';
import { GroupLabel } from '~/components/shared/GroupLabel';
import { CardSegment } from '~/components/ui/CardSegment';
import { Divider } from '~/components/ui/Divider';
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
  rowIndex: number;
  rowCount: number;
}

/** The row at `rowIndex` of a section with `rowCount` tasks. */
export const TaskListRow = memo(function TaskListRow({
  task,
  now,
  labelKind,
  isPending,
  rowIndex,
  rowCount,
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
      <CardSegment index={rowIndex} rowCount={rowCount}>
        {rowIndex > 0 && <Divider />}
        <TaskRow
          task={task}
          now={now}
          isPending={isPending}
          label={labels[labelKind]}
          footer={<TaskSourceLink task={task} />}
        />
      </CardSegment>
    </SwipeRow>
  );
});
