import { max } from 'date-fns';
import { throttle } from 'es-toolkit';
import { useEffect, useMemo } from 'react';

import type { ReadField } from '~/api/model/readState';
import {
  type Feed,
  getFeedQuery,
  markReadMutation,
  POLL_FEED,
  POST_FEED,
} from '~/api/service/readStates';
import type { Identified } from '~/database/query';

import { useIsScreenVisible } from './useIsScreenVisible';
import { useQuery } from './useQuery';
import { useReadAt, useReadState } from './useReadState';
import { useServices } from './useRuntime';
import { useSession } from './useSession';

const WRITE_INTERVAL_MS = 2_000;

/**
 * Advances `field` to `newestAt` while the screen is visible. `newestAt` must be a time that the
 * server has confirmed, because the device's clock can be ahead.
 */
export function useMarkRead(groupId: string, field: ReadField, newestAt: Date | undefined): void {
  const { userId, outbox } = useSession();
  const { reportError } = useServices();
  const isVisible = useIsScreenVisible();
  const hasReadState = Boolean(useReadState(groupId).data);
  const readAt = useReadAt(groupId, field);
  const newestAtMs = newestAt?.getTime() ?? 0;
  const hasUnread = readAt !== undefined && newestAtMs > readAt.getTime();

  const markRead = useMemo(
    () =>
      throttle((change: { readAt: Date; hasReadState: boolean }) => {
        const payload = { userId, groupId, field, ...change };
        outbox.enqueueMutation(markReadMutation, payload).catch(reportError);
      }, WRITE_INTERVAL_MS),
    [outbox, userId, groupId, field, reportError]
  );

  useEffect(() => {
    if (isVisible && hasUnread) {
      markRead({ readAt: new Date(newestAtMs), hasReadState });
    }
  }, [markRead, isVisible, hasUnread, newestAtMs, hasReadState]);

  useEffect(() => (isVisible ? () => markRead.flush() : undefined), [markRead, isVisible]);
}

function useNewestConfirmedTime<Entity extends Identified>(
  feed: Feed<Entity>,
  groupId: string
): Date | undefined {
  const { data, pendingIds } = useQuery(getFeedQuery(feed, groupId, 1));
  const newestEntity = data?.find(({ id }) => !pendingIds.has(id));
  return newestEntity && feed.getTime(newestEntity);
}

/** Marks the group's posts and polls as read while the calling screen is visible. */
export function useMarkBoardRead(groupId: string): void {
  const newestPostAt = useNewestConfirmedTime(POST_FEED, groupId);
  const newestPollAt = useNewestConfirmedTime(POLL_FEED, groupId);
  useMarkRead(groupId, 'boardReadAt', max([newestPostAt ?? 0, newestPollAt ?? 0]));
}
