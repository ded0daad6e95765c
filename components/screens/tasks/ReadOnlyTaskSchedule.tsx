import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '~/api/model/task';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { FieldLabel } from '~/components/ui/FieldLabel';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { useDateFormatter } from '~/hooks/useDateFormatter';

/** The deadline of another member's task, and the reason that it cannot be edited. */
export function ReadOnlyTaskSchedule({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const getMemberLabel = useMemberLookup(task.groupId);

  return (
    <>
      <View className="gap-1.5">
        <FieldLabel label={t('tasks.deadline.label')} />
        <ListCard>
          <ListRow
            icon="flag"
            title={
              task.dueAt
                ? formatDate(task.dueAt, 'weekdayDateTime')
                : t('tasks.sections.noDeadline')
            }
          />
        </ListCard>
      </View>
      {task.assigneeId !== null && (
        <InlineNotice
          tone="info"
          message={t('tasks.detail.readOnly', { name: getMemberLabel(task.assigneeId).name })}
        />
      )}
    </>
  );
}
