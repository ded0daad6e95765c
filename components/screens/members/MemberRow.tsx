import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '~/api/model/group';
import { AppText } from '~/components/ui/AppText';
import { Avatar } from '~/components/ui/Avatar';
import { Badge } from '~/components/ui/Badge';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { Spinner } from '~/components/ui/Spinner';
import type { ColorToken } from '~/components/ui/theme/tokens';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useSession } from '~/hooks/useSession';

interface MemberRowProps {
  member: Member;
  color: ColorToken;
  isUpdating: boolean;
  /** Absent when the user can change nothing about this member. */
  onPress?: () => void;
}

export function MemberRow({ member, color, isUpdating, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isLargeText = useIsLargeText();
  const { displayName } = member;
  const name = member.userId === userId ? t('members.ownName', { name: displayName }) : displayName;
  const roleLabel = member.role === 'admin' ? t('members.admin') : null;
  const aliasList = member.aliases.join(', ');

  return (
    <Card
      testID="member-row"
      aria-label={onPress && compact([name, roleLabel, aliasList]).join(', ')}
      aria-busy={isUpdating}
      onPress={onPress}
      className="mb-2 flex-row items-center gap-3 py-3">
      {!isLargeText && <Avatar name={displayName} color={color} size={40} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="rowTitle" className="max-w-full">
            {name}
          </AppText>
          {roleLabel !== null && <Badge label={roleLabel} />}
        </View>
        {aliasList !== '' && (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {aliasList}
          </AppText>
        )}
      </View>
      {isUpdating && <Spinner />}
      {!isUpdating && onPress && <Icon name="ellipsis-horizontal" size={18} color="muted" />}
    </Card>
  );
}
