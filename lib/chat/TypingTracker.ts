import { differenceInMilliseconds, max } from 'date-fns';

import type { TypingStatus } from '~/api/model/chat';

export const TYPING_TIMEOUT_MS = 5_000;

/**
 * Reports who is typing. A status expires `TYPING_TIMEOUT_MS` after this device saw it change, so
 * the device's clock is never compared with the server's.
 */
export class TypingTracker {
  private readonly timersByUserId = new Map<string, ReturnType<typeof setTimeout>>();
  private updatedAtMsByUserId: Map<string, number> | undefined;

  constructor(private readonly onChange: (typingUserIds: string[]) => void) {}

  /** The first call only records the statuses, because their age is unknown. */
  updateStatuses(statuses: TypingStatus[], newestMessageAt?: Date): void {
    const previousTimes = this.updatedAtMsByUserId;
    const times = new Map(statuses.map(({ id, updatedAt }) => [id, updatedAt.getTime()]));
    this.updatedAtMsByUserId = times;
    if (!previousTimes) {
      return;
    }

    // After a stalled connection, an expired status arrives together with later writes.
    const newestServerTime = max([newestMessageAt ?? 0, ...times.values()]);
    for (const [userId, updatedAtMs] of times) {
      const isRecent = differenceInMilliseconds(newestServerTime, updatedAtMs) < TYPING_TIMEOUT_MS;
      if (isRecent && updatedAtMs !== previousTimes.get(userId)) {
        this.addUser(userId);
      }
    }
    for (const userId of this.timersByUserId.keys()) {
      if (!times.has(userId)) {
        this.removeUser(userId);
      }
    }
  }

  /** Makes the next `updateStatuses` a first call again. */
  clearStatuses(): void {
    this.updatedAtMsByUserId = undefined;
    for (const userId of this.timersByUserId.keys()) {
      this.removeUser(userId);
    }
  }

  private addUser(userId: string): void {
    clearTimeout(this.timersByUserId.get(userId));
    const timer = setTimeout(() => this.removeUser(userId), TYPING_TIMEOUT_MS);
    this.timersByUserId.set(userId, timer);
    this.onChange([...this.timersByUserId.keys()]);
  }

  private removeUser(userId: string): void {
    clearTimeout(this.timersByUserId.get(userId));
    this.timersByUserId.delete(userId);
    this.onChange([...this.timersByUserId.keys()]);
  }
}
