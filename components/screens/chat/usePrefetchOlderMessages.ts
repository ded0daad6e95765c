import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { FlatListProps, ViewToken } from 'react-native';

import type { ChatHistory } from '~/hooks/useChatMessages';
import type { ChatRow } from '~/lib/chat/chatRows';

const PREFETCH_ROW_COUNT = 10;
/** A row is viewable when all of it is visible, or when it covers half of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 50 };

type ViewabilityProps = Pick<
  FlatListProps<ChatRow>,
  'viewabilityConfig' | 'onViewableItemsChanged'
>;

/**
 * Loads the next page when one of the oldest rows is viewable. That row must be older than the
 * unread marker, so opening the chat at the marker reads one page only.
 */
export function usePrefetchOlderMessages(
  { data: messages = [], hasMore, loadMore }: ChatHistory,
  markerIndex: number
): ViewabilityProps {
  const [oldestViewableIndex, setOldestViewableIndex] = useState(0);
  const minPrefetchIndex = Math.max(messages.length - PREFETCH_ROW_COUNT, markerIndex + 1);
  const shouldPrefetch = hasMore && oldestViewableIndex >= minPrefetchIndex;
  const loadOlderPage = useEffectEvent(() => loadMore());

  useEffect(() => {
    if (shouldPrefetch) {
      loadOlderPage();
    }
  }, [shouldPrefetch, messages.length]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ChatRow>[] }) =>
      setOldestViewableIndex(viewableItems.at(-1)?.index ?? 0),
    []
  );

  return { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged };
}
