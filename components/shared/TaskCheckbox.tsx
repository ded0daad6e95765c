import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { assignTaskCallable, type Task } from '~/api/model/task';
import { Checkbox } from '~/components/ui/Checkbox';
import { useToast } from '~/components/ui/useToast';
import { useCallable } from '~/hooks/useCallable';
import { useIsOnline } from '~/hooks/useRuntime';
import { useSession } from '~/hooks/useSession';
import { useUpdateTask } from '~/hooks/useTasks';

import { useToastAction } from './useToastAction';

/** Completes or reopens the user's own task. Completing an unassigned task also takes it. */
export function TaskCheckbox({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const assignTask = useCallable(assignTaskCallable);
  const updateAction = useToastAction(useUpdateTask(task));
  const takeAction = useToastAction(async () => {
    await assignTask({
      groupId: task.groupId,
      taskId: task.id,
      assigneeId: userId,
      expectedAssigneeId: null,
      shouldComplete: true,
    });
    showToast({ message: t('tasks.assignee.taken'), tone: 'success' });
  });
  const canTake = task.assigneeId === null && !task.done;

  function setDone(done: boolean): void {
    if (!canTake) {
      updateAction.runAction({ done });
    } else if (isOnline) {
      takeAction.runAction();
    } else {
      showToast({ message: t('tasks.assignee.needsNetwork') });
    }
  }

  return (
    <Checkbox
      label={task.title}
      isChecked={task.done || takeAction.isRunning}
      disabled={task.ownerId !== userId && !canTake}
      onChange={setDone}
      className="-mr-2.5"
    />
  );
}
