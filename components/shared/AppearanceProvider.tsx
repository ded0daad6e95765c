import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '~/components/ui/theme/ThemeProvider';
import { THEME_COLORS } from '~/components/ui/theme/tokens';
import type { Preferences } from '~/stores/preferencesStore';

interface AppearanceProviderProps extends Pick<Preferences, 'theme' | 'textScale'> {
  children: ReactNode;
}

export function AppearanceProvider({
  theme,
  textScale,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;

  useEffect(() => {
    // The window is visible during screen transitions and behind the keyboard.
    void setBackgroundColorAsync(THEME_COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider colorScheme={colorScheme} textScale={textScale}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
