import { createContext } from 'react';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from './tokens';
import type { Typeface } from './typography';

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  /** The app's own text size setting. It excludes the system's font scale. */
  textScale: number;
  displayTypeface: Typeface;
}

export const ThemeContext = createContext<Theme>({
  colorScheme: 'light',
  colors: THEME_COLORS.light,
  textScale: 1,
  displayTypeface: 'pretendard',
});
