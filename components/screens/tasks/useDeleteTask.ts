import { useTranslation } from 'react-i18next';

import type { Task } from '~/api/model/task';
import { deleteTaskMutation } from '~/api/service/tasks';
import { useToastAction } from '~/components/shared/useToastAction';
import { LONG_TOAST_DURATION_MS } from '~/components/ui/overlay/useToastState';
import { useToast } from '~/components/ui/useToast';
import { useSession } from '~/hooks/useSession';

const DELETE_DELAY_MS = LONG_TOAST_DURATION_MS + 1_000;

/**
 * Returns a function that deletes `task` and offers Undo. A client cannot recreate a task's
 * server-only fields, so the delete is sent only after the Undo toast has closed.
 */
export function useDeleteTask(task: Task): () => void {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const showToast = useToast();
  const undoAction = useToastAction((entryId: string) => outbox.discardEntries([entryId]));
  const deleteAction = useToastAction(async () => {
    const entryId = await outbox.enqueueDeferredMutation(deleteTaskMutation, task, DELETE_DELAY_MS);
    showToast({
      message: t('tasks.deleted'),
      action: { label: t('tasks.undo'), onPress: () => undoAction.runAction(entryId) },
    });
  });
  return deleteAction.runAction;
}
