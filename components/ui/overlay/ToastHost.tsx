import { type ReactElement, useContext } from 'react';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { MotionView } from '../MotionView';
import { SCREEN_GUTTER } from '../theme/layout';
import { useMotionDurationMs } from '../theme/useMotionDurationMs';
import { VisibleToastContext } from './overlayContexts';
import { ParentSheetContext, usePresentedSheetId } from './sheetQueue';
import { Toast } from './Toast';

/** The height of the tab bar plus a floating button or a composer. */
const BOTTOM_CLEARANCE = 140;
/** The height of a composer or a form's submit button. */
const KEYBOARD_CLEARANCE = 88;

/** Draws the visible toast. The app root and each sheet have a host, and the topmost one draws. */
export function ToastHost(): ReactElement | null {
  const toast = useContext(VisibleToastContext);
  const isCoveredBySheet = usePresentedSheetId(useContext(ParentSheetContext)) !== undefined;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const durationMs = useMotionDurationMs();

  if (!toast || isCoveredBySheet) {
    return null;
  }

  const bottom = Math.max(insets.bottom + BOTTOM_CLEARANCE, keyboardHeight + KEYBOARD_CLEARANCE);
  const content = (
    <MotionView
      from={{ translateY: 16 }}
      animate={{ translateY: 0 }}
      transition={{ type: 'timing', duration: durationMs }}
      pointerEvents="box-none"
      style={{ position: 'absolute', left: SCREEN_GUTTER, right: SCREEN_GUTTER, bottom }}>
      <Toast {...toast} />
    </MotionView>
  );

  // On iOS a modal screen is a view controller that covers the app's root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  ) : (
    content
  );
}
