import type { ReactElement } from 'react';

import { GradientView } from './GradientView';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { PressableBox, type PressableBoxProps } from './PressableBox';
import { Spinner } from './Spinner';

interface RoundButtonProps extends Omit<PressableBoxProps, 'children' | 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary';
  /** Diameter in points. */
  size?: number;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'primary',
  size = 56,
  isLoading = false,
  disabled = false,
  className,
  style,
  ...pressableProps
}: RoundButtonProps): ReactElement {
  const isPrimary = variant === 'primary' && !disabled;
  const secondaryColor = disabled ? 'muted' : 'foreground';
  const color = isPrimary ? 'on-accent' : secondaryColor;
  return (
    <PressableBox
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      isDimmed={false}
      onPress={() => onPress()}
      className={joinClassNames(
        'items-center justify-center rounded-full',
        !isPrimary && 'bg-surface-raised',
        className
      )}
      style={[{ width: size, height: size }, style]}
      {...pressableProps}>
      {isPrimary && <GradientView className="absolute inset-0 rounded-full" />}
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.48)} color={color} />
      )}
    </PressableBox>
  );
}
