import { throttle } from 'es-toolkit';

import { TYPING_TIMEOUT_MS } from './TypingTracker';

/** Leaves half of the timeout for the next write to reach the other devices. */
export const TYPING_WRITE_INTERVAL_MS = TYPING_TIMEOUT_MS / 2;

/** Throttles `writeStatus(true)`, and calls `writeStatus(false)` only to undo such a write. */
export function createTypingReporter(
  writeStatus: (isTyping: boolean) => void
): (isTyping: boolean) => void {
  let hasStatus = false;
  const refreshStatus = throttle(
    () => {
      hasStatus = true;
      writeStatus(true);
    },
    TYPING_WRITE_INTERVAL_MS,
    { edges: ['leading'] }
  );

  return (isTyping) => {
    if (isTyping) {
      refreshStatus();
    } else if (hasStatus) {
      hasStatus = false;
      writeStatus(false);
    }
  };
}
