import { noop } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

import { getTypingQuery, writeTypingStatus } from '~/api/service/chat';
import { createTypingReporter } from '~/lib/chat/createTypingReporter';
import { TypingTracker } from '~/lib/chat/TypingTracker';

import { useIsScreenVisible } from './useIsScreenVisible';
import { useQuery } from './useQuery';
import { useIsOnline } from './useRuntime';
import { useSession } from './useSession';

/** Returns the other members who are typing. Listens only while the screen is visible. */
export function useTypingUserIds(groupId: string, newestMessageAt: Date | undefined): string[] {
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const { data, isSynced } = useQuery(isOnline && isVisible ? getTypingQuery(groupId) : null);
  const [typingUserIds, setTypingUserIds] = useState<string[]>([]);
  const [tracker] = useState(() => new TypingTracker(setTypingUserIds));

  useEffect(() => {
    if (isSynced && data) {
      const otherStatuses = data.filter(({ id }) => id !== userId);
      tracker.updateStatuses(otherStatuses, newestMessageAt);
    }
  }, [tracker, isSynced, data, userId, newestMessageAt]);

  useEffect(() => (isSynced ? () => tracker.clearStatuses() : undefined), [tracker, isSynced]);

  return typingUserIds;
}

/** Returns a function that tells the other members whether the user is typing. */
export function useTypingReporter(groupId: string): (isTyping: boolean) => void {
  const { userId, backend } = useSession();
  return useMemo(
    () =>
      createTypingReporter((isTyping) => {
        // A status expires by itself, so a failed write needs no handling.
        writeTypingStatus(backend, { groupId, userId }, isTyping).catch(noop);
      }),
    [backend, groupId, userId]
  );
}
