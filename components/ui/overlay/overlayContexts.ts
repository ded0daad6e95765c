import { createContext, useContext } from 'react';

import type { OverlayControls, ToastOptions } from './types';

export const OverlayControlsContext = createContext<OverlayControls | null>(null);

/** Separate from the controls, so that showing a toast does not re-render their consumers. */
export const VisibleToastContext = createContext<ToastOptions | null>(null);

export function useOverlayControls(): OverlayControls {
  const controls = useContext(OverlayControlsContext);
  if (!controls) {
    throw new Error('useConfirm and useToast require an OverlayProvider ancestor');
  }
  return controls;
}
