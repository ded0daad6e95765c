import type { ViewStyle } from 'react-native';

export const SCREEN_GUTTER = 16;
export const CARD_GAP = 12;

/** Bottom padding that lets the last row scroll clear of `FloatingAddButton`. */
const FLOATING_BUTTON_CLEARANCE = 96;

/** `contentContainerStyle` for a full-screen list. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SCREEN_GUTTER,
  paddingTop: 8,
  paddingBottom: FLOATING_BUTTON_CLEARANCE,
} satisfies ViewStyle;
