import { type ReactElement, useState } from 'react';

import { reminderInputSchema, type Task } from '~/api/model/task';
import { useToastAction } from '~/components/shared/useToastAction';
import { useUpdateTask } from '~/hooks/useTasks';
import { useValidator } from '~/hooks/useValidatedForm';

import { DeadlineField } from './DeadlineField';
import { ReminderField } from './ReminderField';

interface InvalidReminder {
  remindAt: Date | null;
  errorMessage: string;
}

/** The owner's deadline and reminder fields. Each valid change is saved at once. */
export function TaskScheduleEditor({ task }: { task: Task }): ReactElement {
  const updateAction = useToastAction(useUpdateTask(task));
  const validateReminder = useValidator(reminderInputSchema);
  // The date and the time are picked separately, so the field keeps a past value, unsaved.
  const [invalidReminder, setInvalidReminder] = useState<InvalidReminder | null>(null);

  function saveReminder(remindAt: Date | null): void {
    const errorMessage = validateReminder(remindAt);
    if (errorMessage) {
      setInvalidReminder({ remindAt, errorMessage });
    } else {
      setInvalidReminder(null);
      updateAction.runAction({ remindAt });
    }
  }

  return (
    <>
      <DeadlineField dueAt={task.dueAt} onChange={(dueAt) => updateAction.runAction({ dueAt })} />
      {!task.done && (
        <ReminderField
          remindAt={invalidReminder?.remindAt ?? task.remindAt}
          dueAt={task.dueAt}
          onChange={saveReminder}
          errorMessage={invalidReminder?.errorMessage}
        />
      )}
    </>
  );
}
