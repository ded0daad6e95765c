import { mapKeys, mapValues } from 'es-toolkit';
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { THEME_COLORS } from './tokens';
import { useTheme } from './useTheme';

const COLOR_VARIABLES = mapValues(THEME_COLORS, (colors) =>
  vars(mapKeys(colors, (_color, token) => `--color-${token}`))
);

/** Sets the variables behind the colour classes. The content of a `Modal` needs its own. */
export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const { colorScheme } = useTheme();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
      {children}
    </View>
  );
}
