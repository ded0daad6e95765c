import { noop, unionBy } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { MESSAGE_PAGE_SIZE } from '~/api/service/chat';
import {
  countEntitiesAfter,
  type Feed,
  getFeedQuery,
  MESSAGE_FEED,
  POLL_FEED,
  POST_FEED,
} from '~/api/service/readStates';
import type { Identified } from '~/database/query';

import { useQuery } from './useQuery';
import { useReadAt } from './useReadState';
import { useIsOnline } from './useRuntime';
import { useSession } from './useSession';

/** Equal to the chat's first page, so that the badge and the chat share one listener. */
const PAGE_SIZE = MESSAGE_PAGE_SIZE;

interface UnreadCounts {
  chat: number;
  board: number;
  total: number;
}

/** Counts on the server whenever `newestId` changes. Returns 0 without a `readAt` or a reply. */
function useServerCount<Entity extends Identified>(
  feed: Feed<Entity>,
  groupId: string,
  readAt: Date | undefined,
  newestId: string | undefined
): number {
  const { backend } = useSession();
  const isOnline = useIsOnline();
  const [reply, setReply] = useState<{ groupId: string; readAtMs: number; count: number }>();
  const readAtMs = readAt?.getTime();

  useEffect(() => {
    if (readAtMs === undefined || !isOnline) {
      return;
    }
    let isCurrent = true;
    countEntitiesAfter(backend, feed, groupId, new Date(readAtMs))
      .then((count) => isCurrent && setReply({ groupId, readAtMs, count }))
      // After a failure, the badge shows the count of the loaded page.
      .catch(noop);
    return () => {
      isCurrent = false;
    };
  }, [backend, feed, groupId, readAtMs, newestId, isOnline]);

  return reply?.groupId === groupId && reply.readAtMs === readAtMs ? reply.count : 0;
}

/** Reads the newest entity; one page if that is new; and a server count if the whole page is new. */
function useUnreadCount<Entity extends Identified>(
  feed: Feed<Entity>,
  groupId: string,
  readAt: Date | undefined
): number {
  const { userId } = useSession();
  function isNew(entity: Entity): boolean {
    return readAt !== undefined && feed.getTime(entity) > readAt;
  }

  const { data: newest = [] } = useQuery(getFeedQuery(feed, groupId, 1));
  const { data: page = [] } = useQuery(
    newest.some(isNew) ? getFeedQuery(feed, groupId, PAGE_SIZE) : null
  );
  const newEntities = unionBy(newest, page, ({ id }) => id).filter(isNew);
  const isPageNew = newEntities.length >= PAGE_SIZE;
  const serverCount = useServerCount(feed, groupId, isPageNew ? readAt : undefined, newest[0]?.id);
  const ownCount = newEntities.filter((entity) => feed.getAuthorId(entity) === userId).length;

  return Math.max(newEntities.length, serverCount) - ownCount;
}

/** Counts the other members' messages, posts and polls that the user has not seen on any device. */
export function useUnreadCounts(groupId: string): UnreadCounts {
  const chatReadAt = useReadAt(groupId, 'chatReadAt');
  const boardReadAt = useReadAt(groupId, 'boardReadAt');
  const chat = useUnreadCount(MESSAGE_FEED, groupId, chatReadAt);
  const postCount = useUnreadCount(POST_FEED, groupId, boardReadAt);
  const pollCount = useUnreadCount(POLL_FEED, groupId, boardReadAt);
  return { chat, board: postCount + pollCount, total: chat + postCount + pollCount };
}
