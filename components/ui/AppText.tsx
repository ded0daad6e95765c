import { Children, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from './theme/tokens';
import {
  type FontWeight,
  getFontFamily,
  getTextScaling,
  TEXT_VARIANTS,
  type TextVariant,
} from './theme/typography';
import { useTheme } from './theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  /** Limits enlargement where the container cannot grow, such as a tab label or a calendar day. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  weight = TEXT_VARIANTS[variant].weight,
  maxScale = TEXT_VARIANTS[variant].maxScale,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, textScale, displayTypeface } = useTheme();
  const { fontSize, lineHeight, typeface } = TEXT_VARIANTS[variant];
  const { scale, maxFontSizeMultiplier } = getTextScaling(textScale, maxScale);
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const variantStyle = {
    color: colors[color],
    fontFamily: getFontFamily(typeface === 'display' ? displayTypeface : typeface, weight, text),
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    includeFontPadding: false,
  };

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[variantStyle, style]}
      {...textProps}>
      {children}
    </Text>
  );
}
