import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import type { ColorToken } from './theme/tokens';
import { TABULAR_DIGITS } from './theme/typography';

type BadgeTone = 'accent' | 'neutral' | 'success' | 'danger';

const TONE_STYLES: Record<BadgeTone, { color: ColorToken; backgroundClass: string }> = {
  accent: { color: 'accent-text', backgroundClass: 'bg-accent-tint' },
  neutral: { color: 'muted', backgroundClass: 'bg-surface-raised' },
  success: { color: 'success', backgroundClass: 'bg-success-tint' },
  danger: { color: 'danger', backgroundClass: 'bg-danger-tint' },
};

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: BadgeTone;
}

export function Badge({ label, icon, tone = 'accent' }: BadgeProps): ReactElement {
  const { color, backgroundClass } = TONE_STYLES[tone];
  // The outer row keeps the badge at its content width inside a column.
  return (
    <View className="max-w-full flex-row items-center">
      <View
        className={joinClassNames(
          'shrink flex-row items-center gap-1 rounded-chip px-2 py-0.5',
          backgroundClass
        )}>
        {icon && <Icon name={icon} size={11} color={color} />}
        <AppText
          variant="label"
          weight="semibold"
          color={color}
          className="shrink"
          style={TABULAR_DIGITS}>
          {label}
        </AppText>
      </View>
    </View>
  );
}
