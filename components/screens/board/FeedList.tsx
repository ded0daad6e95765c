import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { NextPageStatus } from '~/components/shared/NextPageStatus';
import { RecyclingList } from '~/components/ui/RecyclingList';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import type { PagedQueryResult } from '~/hooks/usePagedQuery';
import { type FeedItem, getFeedKey, getFeedKind, isPinned, isPoll } from '~/lib/board/feed';

import { PollCard } from '../polls/PollCard';
import { PostCard } from './PostCard';

export function FeedList({ result }: { result: PagedQueryResult<FeedItem> }): ReactElement {
  const { data: items, pendingIds, loadMore } = result;
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const newestId = items?.find((item) => !isPinned(item))?.id;
  const pendingNewestId = newestId && pendingIds.has(newestId) ? newestId : null;

  // Shows the item that the user has just created.
  useEffect(() => {
    if (pendingNewestId) {
      listRef.current?.scrollToTop();
    }
  }, [pendingNewestId]);

  function renderItem({ item }: { item: FeedItem }): ReactElement {
    const isPending = pendingIds.has(item.id);
    return isPoll(item) ? (
      <PollCard poll={item} isPending={isPending} />
    ) : (
      <PostCard post={item} isPending={isPending} />
    );
  }

  return (
    <RecyclingList
      ref={listRef}
      testID="board-feed"
      data={items}
      keyExtractor={getFeedKey}
      getItemType={getFeedKind}
      renderItem={renderItem}
      ListFooterComponent={
        <NextPageStatus result={result} offlineMessage={t('board.olderNeedNetwork')} />
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      // By default FlashList would keep a post that arrives at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
