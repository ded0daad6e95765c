import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { assignTaskCallable, type Task } from '~/api/model/task';
import { useToastAction } from '~/components/shared/useToastAction';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { useCallable } from '~/hooks/useCallable';
import { useIsAdmin } from '~/hooks/useGroups';
import { useIsOnline } from '~/hooks/useRuntime';
import { useSession } from '~/hooks/useSession';

import { AssigneeField } from './AssigneeField';

/** Any member can take an unassigned task; its owner or an admin can choose the assignee. */
export function TaskAssignment({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin(task.groupId);
  const assignTask = useCallable(assignTaskCallable);
  const assignAction = useToastAction((assigneeId: string | null) =>
    assignTask({
      groupId: task.groupId,
      taskId: task.id,
      assigneeId,
      expectedAssigneeId: task.assigneeId,
    })
  );
  const canReassign = isAdmin || task.ownerId === userId;
  const canTake = task.assigneeId === null;

  return (
    <>
      <AssigneeField
        groupId={task.groupId}
        assigneeId={task.assigneeId}
        onChange={assignAction.runAction}
        isEditable={canReassign && isOnline}
        isSaving={assignAction.isRunning}
        notice={task.remindAt ? t('tasks.assignee.clearsReminder') : undefined}
      />
      {canTake && (
        <Button
          icon="hand-left"
          label={t('tasks.assignee.take')}
          onPress={() => assignAction.runAction(userId)}
          isLoading={assignAction.isRunning}
          disabled={!isOnline}
        />
      )}
      {!isOnline && (canReassign || canTake) && (
        <AppText variant="caption" color="muted" className="px-1">
          {t('tasks.assignee.needsNetwork')}
        </AppText>
      )}
    </>
  );
}
