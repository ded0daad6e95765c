import { useWindowDimensions } from 'react-native';

import { useTheme } from './useTheme';

const LARGE_TEXT_SCALE = 1.4;

/** Returns whether text is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  return textScale * fontScale >= LARGE_TEXT_SCALE;
}
