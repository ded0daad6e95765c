import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from './theme/tokens';
import { useTheme } from './theme/useTheme';

const DOT_SIZE = 9;

export function ColorDot({ color }: { color: ColorToken }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="rounded-full"
      style={{ width: DOT_SIZE, height: DOT_SIZE, backgroundColor: colors[color] }}
    />
  );
}
