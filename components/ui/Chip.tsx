import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { PressableBox } from './PressableBox';
import type { ColorToken } from './theme/tokens';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  dotColor?: ColorToken;
  icon?: IconName;
  trailingIcon?: IconName;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  isSelected,
  dotColor,
  icon,
  trailingIcon,
  onPress,
  disabled,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'on-accent' : 'foreground';
  const content = (
    <View
      className={joinClassNames(
        'max-w-full flex-row items-center gap-1.5 rounded-chip px-3 py-[7px]',
        isSelected ? 'bg-accent' : 'bg-surface-raised'
      )}>
      {dotColor && <ColorDot color={isSelected ? color : dotColor} />}
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        maxScale={1.5}
        numberOfLines={1}
        className="shrink grow text-center">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <PressableBox
      aria-label={accessibleName}
      // ARIA calls a button's on state "pressed"; iOS and Android call it "selected".
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      onPress={() => onPress()}
      className="max-w-full justify-center py-1">
      {content}
    </PressableBox>
  );
}
