import { render, type RenderResult } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '~/components/ui/OverlayProvider';
import { ThemeProvider } from '~/components/ui/theme/ThemeProvider';
import { i18n } from '~/locales/i18n';

const englishI18n = i18n.cloneInstance({ lng: 'en' });

/** Renders `element` in English with the design system's providers, and no services. */
export function renderWithTheme(element: ReactElement, { textScale = 1 } = {}): RenderResult {
  function Providers({ children }: PropsWithChildren): ReactElement {
    return (
      <GestureHandlerRootView>
        <I18nextProvider i18n={englishI18n}>
          <ThemeProvider colorScheme="light" textScale={textScale}>
            <OverlayProvider>{children}</OverlayProvider>
          </ThemeProvider>
        </I18nextProvider>
      </GestureHandlerRootView>
    );
  }
  return render(element, { wrapper: Providers });
}
