import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ThemeRoot } from './theme/ThemeRoot';

interface WindowOverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** While mounted, covers every screen and every sheet that is already open. */
export function WindowOverlay({
  label,
  onRequestClose,
  children,
}: WindowOverlayProps): ReactElement {
  const content = <ThemeRoot>{children}</ThemeRoot>;

  // iOS cannot present a root `Modal` over a modal screen or a sheet. `FullWindowOverlay` adds a
  // view to the window instead of presenting a view controller, so it has no such limit.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onRequestClose()}>
      {content}
    </Modal>
  );
}
