import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { TranscriptSegment } from '~/api/model/transcript';
import { RecyclingList } from '~/components/ui/RecyclingList';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useMotionDurationMs } from '~/components/ui/theme/useMotionDurationMs';

/** The part of the viewport above the target row. */
const TARGET_TOP_FRACTION = 0.25;
/** The native scroll animation can outlast the promise of `scrollToIndex`. */
const AUTO_SCROLL_SETTLE_MS = 700;
const CONTENT_STYLE = { ...LIST_CONTENT_STYLE, paddingTop: 0 };

interface SegmentListProps {
  segments: TranscriptSegment[];
  initialIndex: number;
  /** The list scrolls to this segment whenever it changes. */
  targetIndex: number | undefined;
  renderSegment: (segment: TranscriptSegment) => ReactElement;
  onUserScroll: () => void;
  onFirstVisibleIndexChange: (index: number) => void;
}

export function SegmentList({
  segments,
  initialIndex,
  targetIndex,
  renderSegment,
  onUserScroll,
  onFirstVisibleIndexChange,
}: SegmentListProps): ReactElement {
  const isAnimated = useMotionDurationMs() > 0;
  const listRef = useRef<FlashListRef<TranscriptSegment>>(null);
  const autoScrollEndMsRef = useRef(Infinity);
  const lastTargetIndexRef = useRef<number | undefined>(initialIndex);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const list = listRef.current;
    if (!isLoaded || !list) {
      return;
    }
    function endAutoScroll(): void {
      autoScrollEndMsRef.current = Date.now() + AUTO_SCROLL_SETTLE_MS;
    }

    const isNewTarget = targetIndex !== undefined && targetIndex !== lastTargetIndexRef.current;
    lastTargetIndexRef.current = targetIndex;
    if (isNewTarget) {
      autoScrollEndMsRef.current = Infinity;
      const viewOffset = -list.getWindowSize().height * TARGET_TOP_FRACTION;
      void list
        .scrollToIndex({ index: targetIndex, viewOffset, animated: isAnimated })
        .then(endAutoScroll);
    } else {
      endAutoScroll();
    }
  }, [isLoaded, targetIndex, isAnimated]);

  function handleScroll(): void {
    onFirstVisibleIndexChange(listRef.current?.getFirstVisibleIndex() ?? 0);
    // A screen reader, a keyboard or a pointer scrolls without a drag.
    if (Date.now() > autoScrollEndMsRef.current) {
      onUserScroll();
    }
  }

  return (
    <RecyclingList
      ref={listRef}
      testID="transcript-list"
      data={segments}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item }) => renderSegment(item)}
      // FlashList applies this index again for 100 ms after loading, which would undo an early seek.
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      onLoad={() => setIsLoaded(true)}
      onScroll={handleScroll}
      onScrollBeginDrag={onUserScroll}
    />
  );
}
