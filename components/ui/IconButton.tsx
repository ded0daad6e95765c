import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { formatBadgeCount } from './formatBadgeCount';
import { Icon, type IconColor, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { PressableBox, type PressableBoxProps } from './PressableBox';

interface IconButtonProps extends Omit<PressableBoxProps, 'children' | 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: IconColor;
  iconSize?: number;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'gradient',
  iconSize = 23,
  badgeCount = 0,
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const hasBadge = badgeCount > 0;
  return (
    <PressableBox
      aria-label={hasBadge ? t('ui.labelWithCount', { label, itemCount: badgeCount }) : label}
      onPress={() => onPress()}
      className={joinClassNames('items-center justify-center', className)}
      {...pressableProps}>
      <Icon name={icon} size={iconSize} color={color} />
      {hasBadge && (
        <View className="absolute right-0 top-0.5 min-w-5 items-center rounded-full border-2 border-background bg-danger px-1">
          <AppText variant="label" weight="semibold" color="on-category" maxScale={1}>
            {formatBadgeCount(badgeCount)}
          </AppText>
        </View>
      )}
    </PressableBox>
  );
}
