import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '~/api/model/task';
import { GroupLabel } from '~/components/shared/GroupLabel';
import { TaskCheckbox } from '~/components/shared/TaskCheckbox';
import { TaskTitle } from '~/components/shared/TaskTitle';
import { Badge } from '~/components/ui/Badge';
import { Card } from '~/components/ui/Card';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { useNow } from '~/hooks/useNow';
import { isTaskOverdue } from '~/lib/tasks/taskSections';

interface TaskHeadingProps {
  task: Task;
  isPending: boolean;
}

export function TaskHeading({ task, isPending }: TaskHeadingProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <Card className="flex-row items-center gap-2">
      <View className="flex-1 gap-2">
        <TaskTitle
          task={task}
          role="heading"
          variant="header"
          weight="semibold"
          maxScale={1.7}
          selectable
        />
        <View className="flex-row flex-wrap items-center gap-2">
          <GroupLabel groupId={task.groupId} />
          {task.done && <Badge tone="success" label={t('tasks.sections.done')} />}
          {isTaskOverdue(task, now) && <Badge tone="danger" label={t('tasks.sections.overdue')} />}
          {isPending && <PendingBadge />}
        </View>
      </View>
      <TaskCheckbox task={task} />
    </Card>
  );
}
