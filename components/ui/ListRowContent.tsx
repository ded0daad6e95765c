import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useIsLargeText } from './theme/useIsLargeText';

/** A disabled row changes colour instead of opacity, because its subtitle gives the reason. */
const ROW_COLORS = {
  default: { iconColor: 'gradient', titleColor: 'foreground' },
  danger: { iconColor: 'danger', titleColor: 'danger' },
  disabled: { iconColor: 'muted', titleColor: 'muted' },
} as const;

export interface ListRowContentProps {
  icon?: IconName;
  /** Drawn before the title, such as an `Avatar` or a `ColorDot`. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  value?: string;
  tone?: 'default' | 'danger';
  disabled?: boolean;
}

/** The icon and text that every kind of list row shares. It fills a `flex-row` parent. */
export function ListRowContent({
  icon,
  leading,
  title,
  subtitle,
  value,
  tone = 'default',
  disabled,
}: ListRowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { iconColor, titleColor } = ROW_COLORS[disabled ? 'disabled' : tone];

  return (
    <View className="min-h-12 flex-1 flex-row items-center gap-3 py-2.5">
      {icon && <Icon name={icon} size={20} color={iconColor} />}
      {leading}
      <View className={isLargeText ? 'flex-1' : 'flex-1 flex-row items-center gap-3'}>
        <View className="shrink grow">
          <AppText color={titleColor}>{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            color="muted"
            numberOfLines={2}
            className={isLargeText ? 'text-left' : 'max-w-[60%] shrink-0 text-right'}>
            {value}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
