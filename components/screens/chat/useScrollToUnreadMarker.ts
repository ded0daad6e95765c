import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { type FlatList, useWindowDimensions } from 'react-native';

import { MESSAGE_PAGE_SIZE } from '~/api/service/chat';
import type { ChatRow } from '~/lib/chat/chatRows';

const LAYOUT_DELAY_MS = 50;
/** Shows the end of the last read message above the marker. */
const MARKER_MARGIN_POINTS = 32;

interface ScrollFailure {
  highestMeasuredFrameIndex: number;
  averageItemLength: number;
}

interface MarkerScroll {
  /** The list's `onScrollToIndexFailed`. */
  handleScrollFailure: (failure: ScrollFailure) => void;
  cancelMarkerScroll: () => void;
}

/** Scrolls each new unread marker into view. `markerIndex` is -1 without a marker. */
export function useScrollToUnreadMarker(
  listRef: RefObject<FlatList<ChatRow> | null>,
  markerId: string | undefined,
  markerIndex: number
): MarkerScroll {
  const { height: windowHeight } = useWindowDimensions();
  const [cancelledMarkerId, setCancelledMarkerId] = useState<string>();
  const [failureCount, setFailureCount] = useState(0);

  const scrollToMarker = useEffectEvent(() => {
    // An older marker appears with a page that the user is scrolling to, and must not move the list.
    if (
      markerId !== cancelledMarkerId &&
      markerIndex !== -1 &&
      markerIndex < MESSAGE_PAGE_SIZE - 1
    ) {
      // The list is inverted, so position 1 is its top edge.
      listRef.current?.scrollToIndex({
        index: markerIndex,
        viewPosition: 1,
        viewOffset: -MARKER_MARGIN_POINTS,
        animated: false,
      });
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => scrollToMarker(), LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [markerId, failureCount]);

  // The marker's row has no layout yet. Scrolling towards it makes the list render it. The scroll
  // stops short of the last measured row, because passing the marker can load an older page.
  function handleScrollFailure({
    highestMeasuredFrameIndex,
    averageItemLength,
  }: ScrollFailure): void {
    const offset = Math.max(highestMeasuredFrameIndex * averageItemLength - 2 * windowHeight, 0);
    listRef.current?.scrollToOffset({ offset, animated: false });
    setFailureCount((count) => count + 1);
  }

  return { handleScrollFailure, cancelMarkerScroll: () => setCancelledMarkerId(markerId) };
}
