import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TranscriptSegment } from '~/api/model/transcript';
import { TimedText } from '~/components/shared/markdown/TimedText';
import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { BottomSheet } from '~/components/ui/BottomSheet';
import { IconButton } from '~/components/ui/IconButton';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { ListCard } from '~/components/ui/ListCard';
import { PressableBox } from '~/components/ui/PressableBox';
import { formatClockTime } from '~/lib/time/clockTime';
import { findSegmentAtPosition, type SegmentReference } from '~/lib/transcript/findSegment';

interface BookmarksProps {
  bookmarks: number[];
  segments: TranscriptSegment[];
  onSelect: (reference: SegmentReference) => void;
}

function BookmarkList({ bookmarks, segments, onSelect }: BookmarksProps): ReactElement {
  const { t } = useTranslation();

  if (bookmarks.length === 0) {
    return <InlineNotice tone="info" message={t('documentDetail.player.noBookmarks')} />;
  }
  return (
    <ListCard>
      {bookmarks.map((timeMs, index) => {
        const segment = findSegmentAtPosition(segments, timeMs);
        return (
          <PressableBox
            key={index}
            onPress={() => onSelect({ segmentIndex: segment?.index, timeMs })}
            className="flex-row py-3">
            <TimedText time={<Badge icon="play" label={formatClockTime(timeMs)} />}>
              <AppText numberOfLines={2}>
                {segment?.text ??
                  t('documentDetail.player.bookmarkTitle', { bookmarkNumber: index + 1 })}
              </AppText>
            </TimedText>
          </PressableBox>
        );
      })}
    </ListCard>
  );
}

/** Lists the bookmarks that were made while recording, each with the line that was being said. */
export function BookmarksButton({ bookmarks, segments, onSelect }: BookmarksProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectBookmark(reference: SegmentReference): void {
    setIsSheetVisible(false);
    onSelect(reference);
  }

  return (
    <>
      <IconButton
        icon={bookmarks.length > 0 ? 'bookmark' : 'bookmark-outline'}
        iconSize={21}
        color="foreground"
        label={t('documentDetail.player.bookmarks')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('documentDetail.player.bookmarks')}
        onClose={() => setIsSheetVisible(false)}>
        <BookmarkList bookmarks={bookmarks} segments={segments} onSelect={selectBookmark} />
      </BottomSheet>
    </>
  );
}
