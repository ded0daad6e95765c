import { useOverlayControls } from './overlay/overlayContexts';
import type { OverlayControls } from './overlay/types';

export function useConfirm(): OverlayControls['confirm'] {
  return useOverlayControls().confirm;
}
