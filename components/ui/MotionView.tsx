import type { MotiProps } from 'moti';
import { useMotify } from 'moti/author';
import type { ReactElement } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

type MotionViewProps = Omit<ViewProps, 'className'> &
  Pick<MotiProps<ViewStyle>, 'from' | 'animate' | 'transition'>;

/**
 * Equivalent to `MotiView`. Moti's main entry also wraps React Native's deprecated `SafeAreaView`,
 * which logs a warning on import.
 */
export function MotionView({
  from,
  animate,
  transition,
  style,
  ...viewProps
}: MotionViewProps): ReactElement {
  const motion = useMotify({ from, animate, transition });
  return <Animated.View style={[style, motion.style]} {...viewProps} />;
}
