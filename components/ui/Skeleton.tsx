import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { joinClassNames } from './joinClassNames';
import { MotionView } from './MotionView';
import { useTheme } from './theme/useTheme';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  /** Sets the size, such as `h-4 w-2/3`. */
  className?: string;
}

export function Skeleton({ className }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const fillStyle = [StyleSheet.absoluteFill, { backgroundColor: colors.border }];

  return (
    <View aria-hidden className={joinClassNames('min-h-3 overflow-hidden rounded-chip', className)}>
      {isMotionReduced ? (
        <View style={fillStyle} />
      ) : (
        <MotionView
          from={{ opacity: 1 }}
          animate={{ opacity: 0.45 }}
          transition={{ type: 'timing', duration: PULSE_DURATION_MS, loop: true }}
          style={fillStyle}
        />
      )}
    </View>
  );
}
