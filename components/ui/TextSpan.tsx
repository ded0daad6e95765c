import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from './theme/tokens';
import { FONT_FAMILIES, type FontWeight } from './theme/typography';
import { useTheme } from './theme/useTheme';

interface TextSpanProps extends TextProps {
  color?: ColorToken;
  weight?: FontWeight;
}

/** A range inside `AppText`. It inherits every style that it does not set. */
export function TextSpan({ color, weight, style, ...textProps }: TextSpanProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        color && { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES.pretendard[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
