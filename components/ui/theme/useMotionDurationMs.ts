import { useReducedMotion } from 'react-native-reanimated';

const MOTION_DURATION_MS = 200;

/** Returns the duration of a transition, which is 0 with the system's reduced-motion setting. */
export function useMotionDurationMs(): number {
  return useReducedMotion() ? 0 : MOTION_DURATION_MS;
}
