import type { TextStyle } from 'react-native';

export type FontWeight = 'regular' | 'medium' | 'semibold';
export type Typeface = 'pretendard' | 'poppins';

/** Android ignores `fontWeight` for a font loaded at run time, so each weight is a family. */
export const FONT_FAMILIES: Record<Typeface, Record<FontWeight, string>> = {
  pretendard: {
    regular: 'Pretendard-Regular',
    medium: 'Pretendard-Medium',
    semibold: 'Pretendard-SemiBold',
  },
  poppins: { regular: 'Poppins-Medium', medium: 'Poppins-Medium', semibold: 'Poppins-SemiBold' },
};

/** Upper bound of the app's text scale multiplied by the system's font scale. */
export const MAX_TEXT_SCALE = 2;

/** Gives every digit the same width, so that numbers align and a running clock does not move. */
export const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** `display` is the theme's `displayTypeface`. */
  typeface: Typeface | 'display';
  maxScale?: number;
}

export type TextVariant =
  | 'timer'
  | 'display'
  | 'title'
  | 'number'
  | 'header'
  | 'button'
  | 'rowTitle'
  | 'body'
  | 'caption'
  | 'label'
  | 'section';

export const TEXT_VARIANTS: Record<TextVariant, TextVariantStyle> = {
  timer: { fontSize: 60, lineHeight: 76, weight: 'medium', typeface: 'poppins', maxScale: 1.1 },
  display: { fontSize: 42, lineHeight: 56, weight: 'semibold', typeface: 'poppins', maxScale: 1.3 },
  title: { fontSize: 24, lineHeight: 33, weight: 'semibold', typeface: 'display', maxScale: 1.6 },
  number: { fontSize: 24, lineHeight: 33, weight: 'semibold', typeface: 'poppins', maxScale: 1.6 },
  header: { fontSize: 18, lineHeight: 26, weight: 'medium', typeface: 'display' },
  button: { fontSize: 16, lineHeight: 23, weight: 'semibold', typeface: 'display' },
  rowTitle: { fontSize: 16, lineHeight: 22, weight: 'semibold', typeface: 'pretendard' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular', typeface: 'pretendard' },
  caption: { fontSize: 13, lineHeight: 19, weight: 'regular', typeface: 'pretendard' },
  label: { fontSize: 12, lineHeight: 16, weight: 'medium', typeface: 'pretendard' },
  section: { fontSize: 12, lineHeight: 18, weight: 'medium', typeface: 'display' },
};

/** Code units outside the Latin, punctuation and symbol blocks. */
const NON_LATIN_PATTERN = /[\u0250-\u1fff\u2e80-\uffff]/;

/** Poppins has no Hangul, and the system's fallback font would not match its weight. */
export function getFontFamily(typeface: Typeface, weight: FontWeight, text: string): string {
  const isPoppins = typeface === 'poppins' && !NON_LATIN_PATTERN.test(text);
  return FONT_FAMILIES[isPoppins ? 'poppins' : 'pretendard'][weight];
}

interface TextScaling {
  /** Multiplies the variant's `fontSize` and `lineHeight`. */
  scale: number;
  /** The part of `maxScale` that remains for the system's font scale. */
  maxFontSizeMultiplier: number;
}

export function getTextScaling(textScale: number, maxScale = MAX_TEXT_SCALE): TextScaling {
  const scale = Math.min(textScale, maxScale);
  return { scale, maxFontSizeMultiplier: maxScale / scale };
}
