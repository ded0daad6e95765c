import { range, sum } from 'es-toolkit';

import {
  ACCENT_GRADIENT,
  CATEGORY_COLORS,
  type ColorToken,
  getCategoryColor,
  THEME_COLORS,
} from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_TOKENS: ColorToken[] = [
  'foreground',
  'muted',
  'accent-text',
  'danger',
  'success',
  ...CATEGORY_COLORS,
];
const BACKGROUND_TOKENS: ColorToken[] = [
  'background',
  'surface',
  'surface-raised',
  'toolbar',
  'accent-tint',
  'danger-tint',
  'success-tint',
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return sum(
    [0.2126, 0.7152, 0.0722].map((weight, index) => {
      const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
      return weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    })
  );
}

function hasLowContrast(textColor: string, backgroundColor: string) {
  const luminances = [getLuminance(textColor), getLuminance(backgroundColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_TEXT_CONTRAST;
}

it('puts the contrast threshold on white between #767676 and #777777', () => {
  expect(hasLowContrast('#767676', '#ffffff')).toBe(false);
  expect(hasLowContrast('#777777', '#ffffff')).toBe(true);
});

describe.each(['light', 'dark'] as const)('the %s theme', (colorScheme) => {
  const colors = THEME_COLORS[colorScheme];

  it.each(BACKGROUND_TOKENS)('has readable text on %s', (background) => {
    expect(TEXT_TOKENS.filter((text) => hasLowContrast(colors[text], colors[background]))).toEqual(
      []
    );
  });

  it('has readable text on the accent and its gradient', () => {
    const fills = [colors.accent, ...ACCENT_GRADIENT];

    expect(fills.filter((fill) => hasLowContrast(colors['on-accent'], fill))).toEqual([]);
  });

  it('has readable text on avatars and icon badges', () => {
    const fills = [colors.danger, ...CATEGORY_COLORS.map((token) => colors[token])];

    expect(fills.filter((fill) => hasLowContrast(colors['on-category'], fill))).toEqual([]);
  });
});

describe('getCategoryColor', () => {
  it('gives the first eight indexes distinct colours', () => {
    expect(range(8).map(getCategoryColor)).toEqual(CATEGORY_COLORS);
  });

  it('wraps around after the last colour', () => {
    expect(getCategoryColor(8)).toBe('category-1');
  });

  it('distributes ids over every colour', () => {
    const tokens = range(50).map((index) => getCategoryColor(`user-${index}`));

    expect(new Set(tokens).size).toBe(CATEGORY_COLORS.length);
  });
});
