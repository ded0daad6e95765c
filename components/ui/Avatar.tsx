import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { ColorToken } from './theme/tokens';
import { useTheme } from './theme/useTheme';

const MIN_FONT_SIZE = 11;

interface AvatarProps {
  name: string;
  color: ColorToken;
  size?: number;
}

/** Decorative: show the name beside it, or put it in the label of the parent. */
export function Avatar({ name, color, size = 32 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  // Destructuring iterates by code point, so a surrogate pair stays whole.
  const [initial = ''] = name.trim().toUpperCase();
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * 0.4));

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[color] }}>
      <AppText
        weight="semibold"
        color="on-category"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}>
        {initial}
      </AppText>
    </View>
  );
}
