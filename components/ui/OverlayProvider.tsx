import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from './overlay/ConfirmDialog';
import { OverlayControlsContext, VisibleToastContext } from './overlay/overlayContexts';
import { ToastHost } from './overlay/ToastHost';
import type { ConfirmOptions } from './overlay/types';
import { useToastState } from './overlay/useToastState';

/** Draws the dialogs of `useConfirm` and the toasts of `useToast` over its children. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const { toast, showToast } = useToastState();
  const [confirmOptions, setConfirmOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback((options: ConfirmOptions) => {
    // Cancels an unanswered request. A promise that has already settled ignores the call.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setConfirmOptions(options);
    return new Promise<boolean>((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);
  const controls = useMemo(() => ({ confirm, showToast }), [confirm, showToast]);

  function closeDialog(isConfirmed: boolean): void {
    setConfirmOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <OverlayControlsContext value={controls}>
      <VisibleToastContext value={toast}>
        {children}
        <ToastHost />
        {confirmOptions && (
          <ConfirmDialog
            {...confirmOptions}
            onConfirm={() => closeDialog(true)}
            onCancel={() => closeDialog(false)}
          />
        )}
      </VisibleToastContext>
    </OverlayControlsContext>
  );
}
