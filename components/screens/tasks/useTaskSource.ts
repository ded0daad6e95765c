import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Speaker } from '~/api/model/document';
import type { Task } from '~/api/model/task';
import { useSourceDocument } from '~/hooks/useTasks';

interface TaskSource {
  title: string;
  speakers: Speaker[];
  /** Opens the document at the task's segment. */
  openSource: () => void;
}

/** Returns `null` when the task has no source document. */
export function useTaskSource(task: Task): TaskSource | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const document = useSourceDocument(task);
  const { groupId, documentId, segmentIndex } = task;

  if (documentId === null || document === null) {
    return null;
  }
  return {
    title: document?.title || t('tasks.source.document'),
    speakers: document?.speakers ?? [],
    openSource: () =>
      navigation.navigate('DocumentDetail', {
        groupId,
        documentId,
        segmentIndex: segmentIndex ?? undefined,
      }),
  };
}
