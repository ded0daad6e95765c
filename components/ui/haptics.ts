import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function triggerHaptic(effect: keyof typeof HAPTIC_EFFECTS = 'selection'): void {
  // A device without a vibration motor can reject, which must not fail the user's action.
  HAPTIC_EFFECTS[effect]().catch(noop);
}
