import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { taskInputSchema } from '~/api/model/task';
import { useDiscardGuard } from '~/components/shared/useDiscardGuard';
import { FormScreen } from '~/components/ui/FormScreen';
import { FormTextField } from '~/components/ui/FormTextField';
import { useToast } from '~/components/ui/useToast';
import { useGeneratedId } from '~/hooks/useGeneratedId';
import { useSession } from '~/hooks/useSession';
import { useCreateTask } from '~/hooks/useTasks';
import { useValidatedForm } from '~/hooks/useValidatedForm';
import type { ScreenProps } from '~/navigation/routes';

import { AssigneeField } from './AssigneeField';
import { DeadlineField } from './DeadlineField';
import { ReminderField } from './ReminderField';

export function NewTaskScreen({ route, navigation }: ScreenProps<'NewTask'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const { userId } = useSession();
  const showToast = useToast();
  const createTask = useCreateTask({ groupId, taskId: useGeneratedId() });
  const { form, submitProps } = useValidatedForm({
    schema: taskInputSchema,
    defaultValues: { title: '', assigneeId: userId, dueAt: null, remindAt: null },
    async onSubmit(input) {
      await createTask(input);
      disableGuard();
      navigation.goBack();
      if (input.assigneeId !== userId) {
        showToast({ message: t('tasks.form.addedToGroup'), tone: 'success' });
      }
    },
  });
  const { control } = form;
  const { disableGuard } = useDiscardGuard(Boolean(form.formState.dirtyFields.title));
  const assignee = useController({ control, name: 'assigneeId' });
  const deadline = useController({ control, name: 'dueAt' });
  const reminder = useController({ control, name: 'remindAt' });

  /** Only a task's owner has a reminder, and the creator owns an unassigned task. */
  function canSetReminder(assigneeId: string | null): boolean {
    return assigneeId === null || assigneeId === userId;
  }

  function setReminder(remindAt: Date | null): void {
    form.setValue('remindAt', remindAt, { shouldValidate: true });
  }

  function setAssignee(assigneeId: string | null): void {
    assignee.field.onChange(assigneeId);
    if (!canSetReminder(assigneeId)) {
      setReminder(null);
    }
  }

  return (
    <FormScreen
      title={t('tasks.form.header')}
      onClose={() => navigation.goBack()}
      submitLabel={t('common.save')}
      {...submitProps}>
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.titlePlaceholder')}
        returnKeyType="done"
        autoFocus
      />
      <AssigneeField groupId={groupId} assigneeId={assignee.field.value} onChange={setAssignee} />
      <DeadlineField dueAt={deadline.field.value} onChange={deadline.field.onChange} />
      {canSetReminder(assignee.field.value) && (
        <ReminderField
          remindAt={reminder.field.value}
          dueAt={deadline.field.value}
          onChange={setReminder}
          errorMessage={reminder.fieldState.error?.message}
        />
      )}
    </FormScreen>
  );
}
