import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TranscriptSegment } from '~/api/model/transcript';
import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { BottomSheet } from '~/components/ui/BottomSheet';
import { IconButton } from '~/components/ui/IconButton';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { ListCard } from '~/components/ui/ListCard';
import { PressableBox } from '~/components/ui/PressableBox';
import { formatClockTime } from '~/lib/time/clockTime';
import { findSegmentAtPosition } from '~/lib/transcript/findSegment';

interface BookmarksProps {
  bookmarks: number[];
  segments: TranscriptSegment[];
  onSelect: (timeMs: number) => void;
}

function BookmarkList({ bookmarks, segments, onSelect }: BookmarksProps): ReactElement {
  const { t } = useTranslation();

  if (bookmarks.length === 0) {
    return <InlineNotice tone="info" message={t('documentDetail.player.noBookmarks')} />;
  }
  return (
    <ListCard>
      {bookmarks.map((timeMs, index) => (
        <PressableBox
          key={index}
          onPress={() => onSelect(timeMs)}
          className="flex-row items-center gap-3 py-3">
          <AppText numberOfLines={2} className="flex-1">
            {findSegmentAtPosition(segments, timeMs)?.text ??
              t('documentDetail.player.bookmarkTitle', { bookmarkNumber: index + 1 })}
          </AppText>
          <Badge icon="play" label={formatClockTime(timeMs)} />
        </PressableBox>
      ))}
    </ListCard>
  );
}

/** Lists the bookmarks that were made while recording, each with the line that was being said. */
export function BookmarksButton({ bookmarks, segments, onSelect }: BookmarksProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectBookmark(timeMs: number): void {
    setIsSheetVisible(false);
    onSelect(timeMs);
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
