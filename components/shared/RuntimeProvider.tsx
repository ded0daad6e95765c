import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { OverlayProvider } from '~/components/ui/OverlayProvider';
import { RuntimeContext } from '~/hooks/useRuntime';
import type { Runtime } from '~/stores/startRuntime';

import { AppearanceProvider } from './AppearanceProvider';

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Provides every context that a screen needs, apart from the session and navigation. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  const { theme, textScale } = useStore(runtime.preferencesStore).preferences;

  useEffect(() => runtime.services.setNativeTheme(theme), [runtime, theme]);

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <AppearanceProvider theme={theme} textScale={textScale}>
            <OverlayProvider>{children}</OverlayProvider>
          </AppearanceProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
