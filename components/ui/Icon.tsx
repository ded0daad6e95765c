import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement, useId } from 'react';
import { Text, View } from 'react-native';
import { Svg, Text as SvgText } from 'react-native-svg';

import { SvgGradient } from './SvgGradient';
import { type ColorToken, ICON_GRADIENTS } from './theme/tokens';
import { useTheme } from './theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;
export type IconColor = ColorToken | 'gradient';

/** Ionicons glyphs fill a 512-unit square whose baseline is 448 units from the top. */
const BASELINE_RATIO = 448 / 512;

interface IconProps {
  name: IconName;
  size?: number;
  color?: IconColor;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const gradientId = useId();
  const glyph = String.fromCodePoint(Number(Ionicons.glyphMap[name]));
  const fontFamily = Ionicons.getFontFamily();

  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      {color === 'gradient' ? (
        <Svg width={size} height={size}>
          <SvgGradient id={gradientId} colors={ICON_GRADIENTS[colorScheme]} size={size} />
          <SvgText
            y={size * BASELINE_RATIO}
            fontFamily={fontFamily}
            fontSize={size}
            fill={`url(#${gradientId})`}>
            {glyph}
          </SvgText>
        </Svg>
      ) : (
        <Text
          allowFontScaling={false}
          style={{
            color: colors[color],
            fontFamily,
            fontSize: size,
            lineHeight: size,
            includeFontPadding: false,
          }}>
          {glyph}
        </Text>
      )}
    </View>
  );
}
