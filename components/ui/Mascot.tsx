import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { MASCOT_PATHS } from './mascotPaths';
import { SvgGradient } from './SvgGradient';
import { ACCENT_GRADIENT, THEME_COLORS } from './theme/tokens';

const FACE_COLOR = THEME_COLORS.dark.background;

interface MascotProps {
  size?: number;
}

/** The filled logo, identical in both themes. */
export function Mascot({ size = 150 }: MascotProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <SvgGradient id={gradientId} colors={ACCENT_GRADIENT} size={120} />
        <Path d={MASCOT_PATHS.body} fill={`url(#${gradientId})`} />
        <G fill="none" strokeLinecap="round">
          <Path d={MASCOT_PATHS.eyes} stroke={FACE_COLOR} strokeWidth={7.5} />
          <Path d={MASCOT_PATHS.smile} stroke={FACE_COLOR} strokeWidth={4.5} />
          <Path d={MASCOT_PATHS.soundWaves} stroke={ACCENT_GRADIENT[1]} strokeWidth={4} />
        </G>
      </Svg>
    </View>
  );
}
