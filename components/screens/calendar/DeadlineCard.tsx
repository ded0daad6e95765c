import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskCheckbox } from '~/components/shared/TaskCheckbox';
import { TaskTitle } from '~/components/shared/TaskTitle';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import type { DueTask } from '~/lib/calendar/calendarEntries';

import { EntryCardLayout } from './EntryCardLayout';

interface DeadlineCardProps {
  task: DueTask;
  isPending: boolean;
}

export const DeadlineCard = memo(function DeadlineCard({
  task,
  isPending,
}: DeadlineCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const getMemberLabel = useMemberLookup(task.groupId);
  const deadline = t('calendar.deadlineAt', { time: formatDate(task.dueAt, 'time') });
  const assigneeName =
    task.assigneeId === null ? t('tasks.assignee.none') : getMemberLabel(task.assigneeId).name;

  return (
    <EntryCardLayout
      kind="deadline"
      title={<TaskTitle task={task} numberOfLines={3} />}
      caption={`${deadline} · ${assigneeName}`}
      isPending={isPending}
      onPress={() => navigation.navigate('TaskDetail', { groupId: task.groupId, taskId: task.id })}
      control={<TaskCheckbox key={task.id} task={task} />}
    />
  );
});
