import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '~/api/model/task';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { AppText } from '~/components/ui/AppText';
import { Avatar } from '~/components/ui/Avatar';
import { Icon } from '~/components/ui/Icon';

export function AssigneeLabel({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const getMemberLabel = useMemberLookup(task.groupId);
  const assignee = task.assigneeId === null ? null : getMemberLabel(task.assigneeId);

  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {assignee ? (
        <Avatar {...assignee} size={18} />
      ) : (
        <Icon name="person-circle-outline" size={18} color="muted" />
      )}
      <AppText variant="caption" color="muted" numberOfLines={1} className="shrink">
        {assignee ? assignee.name : t('tasks.assignee.none')}
      </AppText>
    </View>
  );
}
