import { type ReactElement, useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '~/components/ui/theme/useTheme';
import { useActiveRecording } from '~/hooks/useRecorder';

const BAR_WIDTH = 4;

/** Returns one vertical line for each level, centred in a box of `width` by `height`. */
function createBarPath(levels: number[], width: number, height: number): string {
  return levels
    .map((level, index) => {
      const x = ((index + 0.5) * width) / levels.length;
      // Squaring keeps room noise low, so that speech stands out.
      const length = Math.max(2, level ** 2 * (height - BAR_WIDTH));
      return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
}

interface WaveformProps {
  height: number;
  isActive: boolean;
}

/** The level meter: the newest level is on the right, and older ones fade to the left. */
export function Waveform({ height, isActive }: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const levels = useActiveRecording((recording) => recording.levels) ?? [];
  const color = isActive ? colors.accent : colors.muted;

  return (
    <View
      aria-hidden
      className="mx-2"
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            x2={width}
            y1={0}
            y2={0}>
            <Stop offset={0} stopColor={color} stopOpacity={0.25} />
            <Stop offset={1} stopColor={color} stopOpacity={isActive ? 1 : 0.6} />
          </LinearGradient>
        </Defs>
        <Path
          d={createBarPath(levels, width, height)}
          stroke={`url(#${gradientId})`}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
