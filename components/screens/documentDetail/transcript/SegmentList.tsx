import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { TranscriptSegment } from '~/api/model/transcript';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useMotionDurationMs } from '~/components/ui/theme/useMotionDurationMs';

/** The target row's position in the viewport, from 0 at the top to 1 at the bottom. */
const TARGET_VIEW_POSITION = 0.3;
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
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded || targetIndex === undefined) {
      return;
    }
    autoScrollEndMsRef.current = Infinity;
    void listRef.current
      ?.scrollToIndex({
        index: targetIndex,
        viewPosition: TARGET_VIEW_POSITION,
        animated: isAnimated,
      })
      .then(() => {
        autoScrollEndMsRef.current = Date.now() + AUTO_SCROLL_SETTLE_MS;
      });
  }, [isLoaded, targetIndex, isAnimated]);

  function handleScroll(): void {
    onFirstVisibleIndexChange(listRef.current?.getFirstVisibleIndex() ?? 0);
    // A screen reader, a keyboard or a pointer scrolls without a drag.
    if (Date.now() > autoScrollEndMsRef.current) {
      onUserScroll();
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="transcript-list"
      data={segments}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item }) => renderSegment(item)}
      initialScrollIndex={initialIndex}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      onLoad={() => setIsLoaded(true)}
      onScroll={handleScroll}
      onScrollBeginDrag={onUserScroll}
    />
  );
}
