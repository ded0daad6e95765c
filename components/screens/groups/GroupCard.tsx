import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '~/api/model/group';
import { GROUP_TYPE_ICONS } from '~/components/shared/groupTypeIcons';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { CountBadge } from '~/components/ui/CountBadge';
import { Icon } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useUnreadCounts } from '~/hooks/useUnreadCounts';

interface GroupCardProps {
  group: Group;
  onPress: () => void;
}

export function GroupCard({ group, onPress }: GroupCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { total: count } = useUnreadCounts(group.id);
  const caption = [
    t(`groups.types.${group.type}`),
    t('groups.memberCount', { count: group.memberCount }),
  ].join(' · ');
  const label = `${group.name}, ${caption}`;

  return (
    <Card
      aria-label={count > 0 ? t('groups.withUnread', { label, count }) : label}
      onPress={onPress}
      className="flex-row items-center gap-3">
      {!isLargeText && <IconTile icon={GROUP_TYPE_ICONS[group.type]} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="rowTitle">{group.name}</AppText>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      </View>
      <CountBadge count={count} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}
