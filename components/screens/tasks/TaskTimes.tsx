import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '~/api/model/task';
import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useDayFormatter } from '~/hooks/useDayFormatter';
import { useSession } from '~/hooks/useSession';
import { isTaskOverdue } from '~/lib/tasks/taskSections';

function DeadlineLabel({ text, isOverdue }: { text: string; isOverdue: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {isOverdue && <Icon name="alert-circle" size={14} color="danger" />}
      <AppText
        variant="caption"
        color={isOverdue ? 'danger' : 'muted'}
        aria-label={isOverdue ? `${t('tasks.sections.overdue')}, ${text}` : undefined}
        className="shrink">
        {text}
      </AppText>
    </View>
  );
}

interface TaskTimesProps {
  task: Task;
  now: Date;
}

/** The deadline, and the user's own reminder until it fires. */
export function TaskTimes({ task, now }: TaskTimesProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const formatDate = useDateFormatter();
  const formatDay = useDayFormatter(now);
  const { dueAt, remindAt } = task;
  const hasActiveReminder =
    remindAt !== null && remindAt > now && !task.done && task.ownerId === userId;

  function formatDayAndTime(date: Date): string {
    return `${formatDay(date, 'date')} ${formatDate(date, 'time')}`;
  }

  function formatReminder(date: Date): string {
    return dueAt && isSameDay(date, dueAt) ? formatDate(date, 'time') : formatDayAndTime(date);
  }

  return (
    <>
      {dueAt && (
        <DeadlineLabel
          text={isSameDay(dueAt, now) ? formatDayAndTime(dueAt) : formatDay(dueAt, 'weekdayDate')}
          isOverdue={isTaskOverdue(task, now)}
        />
      )}
      {hasActiveReminder && (
        <View className="max-w-full flex-row items-center gap-1">
          <Icon name="alarm-outline" size={14} color="muted" />
          <AppText
            variant="caption"
            color="muted"
            aria-label={t('tasks.reminder.at', { time: formatReminder(remindAt) })}
            className="shrink">
            {formatReminder(remindAt)}
          </AppText>
        </View>
      )}
    </>
  );
}
