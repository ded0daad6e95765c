import Ionicons from '@expo/vector-icons/Ionicons';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import type { FontSource } from 'expo-font';
import pretendardMedium from 'pretendard/dist/public/static/Pretendard-Medium.otf';
import pretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import pretendardSemiBold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

import { FONT_FAMILIES } from './typography';

/** The argument of `useFonts`. Text and icons assume that these have loaded. */
export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILIES.pretendard.regular]: pretendardRegular,
  [FONT_FAMILIES.pretendard.medium]: pretendardMedium,
  [FONT_FAMILIES.pretendard.semibold]: pretendardSemiBold,
  [FONT_FAMILIES.poppins.medium]: Poppins_500Medium,
  [FONT_FAMILIES.poppins.semibold]: Poppins_600SemiBold,
  ...Ionicons.font,
};
