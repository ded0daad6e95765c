import { compact } from 'es-toolkit';

import { getPollsQuery } from '~/api/service/polls';
import { getPinnedPostsQuery, getPostsQuery } from '~/api/service/posts';
import { type FeedFilter, type FeedItem, mergeFeed } from '~/lib/board/feed';

import { useMembers } from './useGroups';
import { type PagedQueryResult, usePagedQuery } from './usePagedQuery';
import { useQuery } from './useQuery';

const PAGE_SIZE = 20;

/** Returns the group's posts and polls as one list. */
export function useBoardFeed(groupId: string, filter: FeedFilter): PagedQueryResult<FeedItem> {
  const hasPosts = filter !== 'poll';
  const hasPolls = filter === 'poll' || filter === 'all';
  const postKind = hasPolls ? undefined : filter;
  const pinnedPosts = useQuery(hasPosts ? getPinnedPostsQuery(groupId) : null);
  const posts = usePagedQuery(hasPosts ? getPostsQuery(groupId, postKind) : null, PAGE_SIZE);
  const polls = usePagedQuery(hasPolls ? getPollsQuery(groupId) : null, PAGE_SIZE);
  // Caches the authors' names even while the feed is empty, for a first post written offline.
  useMembers(groupId);

  const sources = compact([hasPosts && pinnedPosts, hasPosts && posts, hasPolls && polls]);
  const items = mergeFeed(sources, filter);
  const hasData = items.length > 0 || sources.every(({ data }) => data !== undefined);

  return {
    data: hasData ? items : undefined,
    pendingIds: new Set(sources.flatMap(({ pendingIds }) => [...pendingIds])),
    isSynced: sources.every(({ isSynced }) => isSynced),
    error: sources.find(({ error }) => error)?.error ?? null,
    hasMore: posts.hasMore || polls.hasMore,
    loadMore() {
      posts.loadMore();
      polls.loadMore();
    },
  };
}
