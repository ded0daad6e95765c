import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { Screen } from '~/components/ui/Screen';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { useSession } from '~/hooks/useSession';
import { useTask } from '~/hooks/useTasks';
import type { ScreenProps } from '~/navigation/routes';

import { ReadOnlyTaskSchedule } from './ReadOnlyTaskSchedule';
import { TaskAssignment } from './TaskAssignment';
import { TaskHeading } from './TaskHeading';
import { TaskOwnerActions } from './TaskOwnerActions';
import { TaskScheduleEditor } from './TaskScheduleEditor';
import { TaskSourceCard } from './TaskSourceCard';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const result = useTask(route.params);
  const isOwner = result.data?.ownerId === userId;

  return (
    <Screen>
      <StackHeader
        title={t('tasks.detail.header')}
        right={result.data && isOwner && <TaskOwnerActions task={result.data} />}
      />
      <QueryView result={result}>
        {(task) => (
          <ScreenScrollView key={task.id}>
            <TaskHeading task={task} isPending={result.pendingIds.has(task.id)} />
            <TaskAssignment task={task} />
            {isOwner ? <TaskScheduleEditor task={task} /> : <ReadOnlyTaskSchedule task={task} />}
            <TaskSourceCard task={task} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
