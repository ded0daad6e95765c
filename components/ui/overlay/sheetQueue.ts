import { createContext } from 'react';
import { create } from 'zustand';

interface QueuedSheet {
  sheetId: string;
  /** The sheet that this one is rendered inside, or `null` for a screen. */
  parentSheetId: string | null;
}

export const ParentSheetContext = createContext<string | null>(null);

/**
 * Sheets that are presented or waiting, oldest first. An iOS view controller presents one modal
 * at a time, and drops a second request even while the first modal is being dismissed.
 */
const useSheetQueue = create<{ sheets: QueuedSheet[] }>(() => ({ sheets: [] }));

/** Appends `sheet` to the queue, and returns the function that removes it. */
export function enqueueSheet(sheet: QueuedSheet): () => void {
  useSheetQueue.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  return () => {
    useSheetQueue.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== sheet) }));
  };
}

/** Returns the id of the one sheet that may be presented over `parentSheetId`. */
export function usePresentedSheetId(parentSheetId: string | null): string | undefined {
  return useSheetQueue(
    ({ sheets }) => sheets.find((sheet) => sheet.parentSheetId === parentSheetId)?.sheetId
  );
}
