import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '~/components/ui/ListCard';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { TimeChip } from '~/components/ui/TimeChip';
import { useNow } from '~/hooks/useNow';
import { useDocumentTasks } from '~/hooks/useTasks';

import { AssigneeLabel } from './AssigneeLabel';
import { TaskRow } from './TaskRow';

interface DocumentTasksProps {
  groupId: string;
  documentId: string;
  onSeek: (timeMs: number) => void;
}

/** The "Action items" section of Document detail. */
export function DocumentTasks({
  groupId,
  documentId,
  onSeek,
}: DocumentTasksProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { data: tasks = [], pendingIds } = useDocumentTasks(groupId, documentId);

  if (tasks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('tasks.actionItems')} />
      <ListCard>
        {tasks.map((task) => {
          const timeMs = task.sourceStartMs;
          const timeChip = timeMs !== null && (
            <TimeChip timeMs={timeMs} onPress={() => onSeek(timeMs)} />
          );
          return (
            <TaskRow
              key={task.id}
              task={task}
              now={now}
              isPending={pendingIds.has(task.id)}
              label={<AssigneeLabel task={task} />}
              control={!isLargeText && timeChip}
              footer={
                isLargeText && timeChip && <View className="items-start pb-3">{timeChip}</View>
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
