import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { useGroup } from '~/hooks/useGroups';

import { GROUP_TYPE_ICONS } from './groupTypeIcons';

export function GroupLabel({ groupId }: { groupId: string }): ReactElement | null {
  const { data: group } = useGroup(groupId);

  if (!group) {
    return null;
  }
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={GROUP_TYPE_ICONS[group.type]} size={15} color="muted" />
      <AppText variant="caption" color="muted" numberOfLines={1} className="shrink">
        {group.name}
      </AppText>
    </View>
  );
}
