import { partition, uniqBy } from 'es-toolkit';

import type { Poll } from '~/api/model/poll';
import type { Post, PostKind } from '~/api/model/post';

export type FeedItem = Post | Poll;
export type FeedKind = PostKind | 'poll';
export type FeedFilter = FeedKind | 'all';

export const FEED_KINDS: FeedKind[] = ['notice', 'idea', 'poll'];

/** The loaded rows of one query. While `hasMore` is true, they are ordered newest first. */
interface FeedSource {
  data: FeedItem[] | undefined;
  hasMore?: boolean;
}

export function isPoll(item: FeedItem): item is Poll {
  return 'question' in item;
}

export function isPinned(item: FeedItem): boolean {
  return !isPoll(item) && item.pinned;
}

export function getFeedKind(item: FeedItem): FeedKind {
  return isPoll(item) ? 'poll' : item.kind;
}

export function getFeedKey(item: FeedItem): string {
  return `${isPoll(item) ? 'polls' : 'posts'}/${item.id}`;
}

/** Breaks a tie by descending id, as the Firestore queries do. */
function compareNewestFirst(left: FeedItem, right: FeedItem): number {
  return right.createdAt.getTime() - left.createdAt.getTime() || (left.id < right.id ? 1 : -1);
}

/** Returns the time before which `source` can have rows that are not loaded. */
function getPageBoundaryMs({ data, hasMore }: FeedSource): number {
  const oldestItem = data?.at(-1);
  return hasMore && oldestItem ? oldestItem.createdAt.getTime() : -Infinity;
}

/**
 * Returns pinned posts, then the other items, each newest first. An item that is older than another
 * source's page boundary is withheld, so that loading a page only appends to the feed.
 */
export function mergeFeed(sources: FeedSource[], filter: FeedFilter): FeedItem[] {
  const boundaryMs = Math.max(...sources.map(getPageBoundaryMs));
  const matchingItems = sources
    .flatMap(({ data }) => data ?? [])
    .filter((item) => filter === 'all' || getFeedKind(item) === filter);
  const [pinnedItems, otherItems] = partition(matchingItems.sort(compareNewestFirst), isPinned);
  // Only a pinned post is in two sources, and one of them can still hold its unpinned copy.
  const pinnedIds = new Set(pinnedItems.map(({ id }) => id));
  return uniqBy(pinnedItems, ({ id }) => id).concat(
    otherItems.filter(
      (item) => item.createdAt.getTime() >= boundaryMs && (isPoll(item) || !pinnedIds.has(item.id))
    )
  );
}
