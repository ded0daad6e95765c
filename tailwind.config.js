const path = require('node:path');

const { THEME_COLORS } = require('./components/ui/theme/tokens');

const SOURCE_GLOBS = [
  'App.tsx',
  'components/**/*.{ts,tsx}',
  'navigation/**/*.{ts,tsx}',
  'dev/app/**/*.{ts,tsx}',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because both the repository root and dev/ are Expo project roots.
  content: SOURCE_GLOBS.map((glob) => path.join(__dirname, glob)),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeRoot sets these variables, so no class needs a `dark:` variant.
      colors: Object.fromEntries(
        Object.keys(THEME_COLORS.light).map((token) => [token, `var(--color-${token})`])
      ),
      borderRadius: { card: '16px', chip: '12px' },
    },
  },
};
