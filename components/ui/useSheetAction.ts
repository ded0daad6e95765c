import { useState } from 'react';

interface SheetActionControls {
  /** Spread these on the `BottomSheet`. */
  sheetProps: { isVisible: boolean; onClose: () => void; onDismissed: () => void };
  /** Dismisses the sheet, then calls `onClose`, then calls `action`. */
  runAfterDismissal: (action: () => void) => void;
}

/**
 * Defers an action chosen in a sheet until the sheet is gone. Until then iOS cannot present a
 * picker, a share sheet or a modal screen.
 */
export function useSheetAction(isVisible: boolean, onClose: () => void): SheetActionControls {
  const [pending, setPending] = useState<{ action: () => void } | null>(null);

  function runPendingAction(): void {
    if (pending) {
      setPending(null);
      onClose();
      pending.action();
    }
  }

  return {
    sheetProps: { isVisible: isVisible && !pending, onClose, onDismissed: runPendingAction },
    runAfterDismissal: (action) => setPending({ action }),
  };
}
