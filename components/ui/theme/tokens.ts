export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#f4f4f5',
  surface: '#ffffff',
  'surface-raised': '#e9e9ec',
  toolbar: '#ffffff',
  border: '#dedee3',
  foreground: '#18181b',
  muted: '#5f5f68',
  accent: '#ffa41f',
  'on-accent': '#18181b',
  'accent-text': '#9a4d00',
  'accent-tint': '#ffeed3',
  danger: '#c22525',
  'danger-tint': '#fde8e8',
  success: '#0b7248',
  'success-tint': '#ddf4e8',
  'category-1': '#1d5fc4',
  'category-2': '#6d3fd1',
  'category-3': '#b8246a',
  'category-4': '#0a6d78',
  'category-5': '#476e0c',
  'category-6': '#ad4017',
  'category-7': '#775f00',
  'category-8': '#9a2aa8',
  'on-category': '#ffffff',
  illustration: '#84848d',
  thumb: '#ffffff',
  track: '#c9c9d0',
  selection: '#ff9500a6',
  scrim: '#18181b73',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  background: '#27272a',
  surface: '#35353a',
  'surface-raised': '#3f3f46',
  toolbar: '#1e1e1e',
  border: '#45454c',
  foreground: '#fafafa',
  muted: '#b4b4bc',
  accent: '#ffa41f',
  'on-accent': '#18181b',
  'accent-text': '#ffa41f',
  'accent-tint': '#4d4030',
  danger: '#ff9494',
  'danger-tint': '#4d3538',
  success: '#4ade9b',
  'success-tint': '#2e473f',
  'category-1': '#7db8ff',
  'category-2': '#c4a7ff',
  'category-3': '#ff9ac1',
  'category-4': '#5fd9e0',
  'category-5': '#b0dc6e',
  'category-6': '#ffab88',
  'category-7': '#ecd56a',
  'category-8': '#eda4f5',
  'on-category': '#18181b',
  illustration: '#8e8e98',
  thumb: '#ffffff',
  track: '#5c5c65',
  selection: '#ffa41f99',
  scrim: '#000000a6',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const ACCENT_GRADIENT = ['#ffd45a', '#ffa928', '#ff7a00'] as const;

/** The light theme needs darker stops for an icon to stand out from a light background. */
export const ICON_GRADIENTS: Record<ColorScheme, readonly string[]> = {
  light: ['#db7a00', '#b84e00'],
  dark: ACCENT_GRADIENT,
};

export const FLOATING_SHADOW = { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.24)' };

export const CATEGORY_COLORS = [
  'category-1',
  'category-2',
  'category-3',
  'category-4',
  'category-5',
  'category-6',
  'category-7',
  'category-8',
] as const satisfies ColorToken[];

function hashId(id: string): number {
  let hash = 0;
  for (const character of id) {
    hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  }
  return hash;
}

/** Returns a stable colour for a zero-based index (a speaker) or an id (a member, a project). */
export function getCategoryColor(indexOrId: number | string): ColorToken {
  const index = typeof indexOrId === 'number' ? indexOrId : hashId(indexOrId);
  return CATEGORY_COLORS[index % CATEGORY_COLORS.length] ?? CATEGORY_COLORS[0];
}
