import type { ReactElement } from 'react';

import type { Task } from '~/api/model/task';
import { AppText, type AppTextProps } from '~/components/ui/AppText';
import { joinClassNames } from '~/components/ui/joinClassNames';

interface TaskTitleProps extends AppTextProps {
  task: Task;
}

export function TaskTitle({ task, className, ...textProps }: TaskTitleProps): ReactElement {
  return (
    <AppText
      variant="rowTitle"
      color={task.done ? 'muted' : 'foreground'}
      className={joinClassNames(task.done && 'line-through', className)}
      {...textProps}>
      {task.title}
    </AppText>
  );
}
