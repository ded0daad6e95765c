import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Theme, ThemeContext } from './ThemeContext';
import { ThemeRoot } from './ThemeRoot';
import { type ColorScheme, THEME_COLORS } from './tokens';

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme,
  textScale,
  children,
}: ThemeProviderProps): ReactElement {
  const { i18n } = useTranslation();
  const displayTypeface = i18n.language === 'ko' ? 'pretendard' : 'poppins';
  const theme = useMemo<Theme>(
    () => ({ colorScheme, colors: THEME_COLORS[colorScheme], textScale, displayTypeface }),
    [colorScheme, textScale, displayTypeface]
  );

  return (
    <ThemeContext value={theme}>
      <ThemeRoot>{children}</ThemeRoot>
    </ThemeContext>
  );
}
