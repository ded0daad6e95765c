import { useOverlayControls } from './overlay/overlayContexts';
import type { OverlayControls } from './overlay/types';

export function useToast(): OverlayControls['showToast'] {
  return useOverlayControls().showToast;
}
