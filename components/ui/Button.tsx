import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { PressableBox, type PressableBoxProps } from './PressableBox';
import { Spinner } from './Spinner';
import type { ColorToken } from './theme/tokens';
import { useIsLargeText } from './theme/useIsLargeText';

const MAX_LABEL_SCALE = 1.6;

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'text' | 'danger';

interface ButtonStyle {
  color: ColorToken;
  backgroundClass?: string;
  hasGradient?: boolean;
}

const VARIANT_STYLES: Record<ButtonVariant, ButtonStyle> = {
  primary: { color: 'on-accent', hasGradient: true },
  secondary: { color: 'foreground', backgroundClass: 'border border-border bg-surface' },
  tinted: { color: 'accent-text', backgroundClass: 'bg-accent-tint' },
  text: { color: 'accent-text' },
  danger: { color: 'danger', backgroundClass: 'bg-danger-tint' },
};

const DISABLED_STYLE: ButtonStyle = { color: 'muted', backgroundClass: 'bg-surface-raised' };

interface ButtonProps extends Omit<PressableBoxProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** 44 points high instead of 54, for a button in a row or a card. */
  isCompact?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = variant === 'text',
  isLoading = false,
  disabled = false,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  // Large text omits the icons, whose width would wrap the label.
  const isLargeText = useIsLargeText();
  // Dimming the gradient would make its dark label unreadable, so it turns grey instead.
  const isGrey = disabled && variant === 'primary';
  const { color, backgroundClass, hasGradient } = isGrey ? DISABLED_STYLE : VARIANT_STYLES[variant];
  return (
    <PressableBox
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      isDimmed={disabled && !isGrey}
      onPress={() => onPress()}
      className={joinClassNames(
        'flex-row items-center justify-center rounded-card',
        isCompact ? 'gap-1.5 px-3.5 py-2' : 'gap-2 px-6 py-[15px]',
        backgroundClass,
        className
      )}
      {...pressableProps}>
      {hasGradient && <GradientView className="absolute inset-0 rounded-card" />}
      {isLoading && <Spinner color={color} />}
      {!isLoading && !isLargeText && icon && <Icon name={icon} size={19} color={color} />}
      <AppText
        variant={isCompact ? 'body' : 'button'}
        weight="semibold"
        maxScale={MAX_LABEL_SCALE}
        color={color}
        className="shrink text-center">
        {label}
      </AppText>
      {!isLargeText && trailingIcon && <Icon name={trailingIcon} size={19} color={color} />}
    </PressableBox>
  );
}
