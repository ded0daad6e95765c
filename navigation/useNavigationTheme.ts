import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '~/components/ui/theme/useTheme';

export function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...(colorScheme === 'dark' ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors['accent-text'],
        background: colors.background,
        card: colors.toolbar,
        text: colors.foreground,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colorScheme, colors]
  );
}
