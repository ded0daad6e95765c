/** The light theme's values, since `lib` does not import from `components`. */
export const PAGE_COLORS = {
  foreground: '#18181b',
  muted: '#5f5f68',
  accent: '#ffa41f',
  'accent-text': '#9a4d00',
  border: '#dedee3',
};
