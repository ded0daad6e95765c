import { useContext, useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useMotionDurationMs } from '../theme/useMotionDurationMs';
import { enqueueSheet, ParentSheetContext, usePresentedSheetId } from './sheetQueue';

/** Only iOS dismisses asynchronously. It omits `onDismiss` for a modal that it never presented. */
const DISMISS_TIMEOUT_MS = Platform.OS === 'ios' ? 250 : 0;

/** `open` includes the exit animation; `dismissing` waits for the native modal to be removed. */
type SheetPhase = 'closed' | 'open' | 'dismissing';

interface SheetPresentation {
  sheetId: string;
  isModalVisible: boolean;
  finishDismissal: () => void;
}

/** Sequences a sheet's native modal. `onDismissed` runs once another modal can be presented. */
export function useSheetPresentation(
  isVisible: boolean,
  onDismissed?: () => void
): SheetPresentation {
  const sheetId = useId();
  const parentSheetId = useContext(ParentSheetContext);
  const presentedSheetId = usePresentedSheetId(parentSheetId);
  const exitDurationMs = useMotionDurationMs();
  const [phase, setPhase] = useState<SheetPhase>('closed');
  const isQueued = phase !== 'closed';
  // The modal's event and the timeout can both arrive before `phase` has rendered.
  const isDismissingRef = useRef(false);

  if (isVisible && phase === 'closed') {
    setPhase('open');
  }

  function finishDismissal(): void {
    if (isDismissingRef.current) {
      isDismissingRef.current = false;
      setPhase('closed');
      onDismissed?.();
    }
  }
  const handleDismissTimeout = useEffectEvent(finishDismissal);

  useEffect(() => {
    if (!isQueued) {
      return undefined;
    }
    Keyboard.dismiss();
    return enqueueSheet({ sheetId, parentSheetId });
  }, [isQueued, sheetId, parentSheetId]);

  useEffect(() => {
    if (isVisible || phase !== 'open') {
      return undefined;
    }
    const timer = setTimeout(() => {
      isDismissingRef.current = true;
      setPhase('dismissing');
    }, exitDurationMs);
    return () => clearTimeout(timer);
  }, [isVisible, phase, exitDurationMs]);

  useEffect(() => {
    if (phase !== 'dismissing') {
      return undefined;
    }
    const timer = setTimeout(() => handleDismissTimeout(), DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return {
    sheetId,
    isModalVisible: phase === 'open' && presentedSheetId === sheetId,
    finishDismissal,
  };
}
