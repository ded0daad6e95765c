import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { OverlayControls, ToastOptions } from './types';

const SHORT_TOAST_DURATION_MS = 3000;
export const LONG_TOAST_DURATION_MS = 7000;

interface ToastState extends Pick<OverlayControls, 'showToast'> {
  toast: ToastOptions | null;
}

/** Holds the visible toast, until its timeout or a press on its action. */
export function useToastState(): ToastState {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  const showToast = useCallback(({ action, ...options }: ToastOptions) => {
    function runAction(): void {
      setToast(null);
      action?.onPress();
    }
    setToast({ ...options, action: action && { label: action.label, onPress: runAction } });
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.tone === 'error' ? LONG_TOAST_DURATION_MS : SHORT_TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return { toast, showToast };
}
