import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface ColorDotProps {
  color: ColorToken;
  size?: number;
}

export function ColorDot({ color, size = 9 }: ColorDotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[color] }}
    />
  );
}
