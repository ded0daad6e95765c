import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { titleSchema } from '~/api/model/fields';
import type { Task } from '~/api/model/task';
import { IconButton } from '~/components/ui/IconButton';
import { TextPromptSheet } from '~/components/ui/TextPromptSheet';
import { useUpdateTask } from '~/hooks/useTasks';

import { useDeleteTask } from './useDeleteTask';

/** The Rename and Delete buttons in the header of Task detail. */
export function TaskOwnerActions({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateTask = useUpdateTask(task);
  const deleteTask = useDeleteTask(task);
  const [isRenaming, setIsRenaming] = useState(false);

  function closeAndDeleteTask(): void {
    navigation.goBack();
    deleteTask();
  }

  return (
    <>
      <IconButton
        icon="create"
        label={t('tasks.detail.rename')}
        onPress={() => setIsRenaming(true)}
      />
      <IconButton icon="trash" label={t('tasks.detail.delete')} onPress={closeAndDeleteTask} />
      <TextPromptSheet
        isVisible={isRenaming}
        title={t('tasks.detail.rename')}
        label={t('tasks.form.title')}
        initialValue={task.title}
        schema={titleSchema}
        onSubmit={(title) => updateTask({ title })}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
