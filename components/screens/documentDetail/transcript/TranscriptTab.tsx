import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { GroupDocument } from '~/api/model/document';
import type { TranscriptSegment } from '~/api/model/transcript';
import { Button } from '~/components/ui/Button';
import type { Playback } from '~/hooks/usePlayback';
import { findSegmentAtPosition } from '~/lib/transcript/findSegment';

import { type DisplayedSpeaker, findSpeaker } from '../useSpeakers';
import { FindBar } from './FindBar';
import { SegmentList } from './SegmentList';
import { type SegmentSheetName, SegmentSheets } from './SegmentSheets';
import { TranscriptRow } from './TranscriptRow';
import { TranscriptToolbar } from './TranscriptToolbar';
import { useTranscriptFind } from './useTranscriptFind';
import { useTranslationSwitch } from './useTranslationSwitch';

/** Playback alone does not move the position this far between two updates. */
const MIN_SEEK_DISTANCE_MS = 5_000;

interface TranscriptTabProps {
  document: GroupDocument;
  segments: TranscriptSegment[];
  speakers: DisplayedSpeaker[];
  playback: Playback;
  /** The line to highlight while the player has no position. */
  referencedIndex: number | undefined;
  /** The line to open at when none is highlighted. */
  lastReadIndex: number;
  onFirstVisibleIndexChange: (index: number) => void;
}

export function TranscriptTab({
  document,
  segments,
  speakers,
  playback: { player, blockReason },
  referencedIndex,
  lastReadIndex,
  onFirstVisibleIndexChange,
}: TranscriptTabProps): ReactElement {
  const { t } = useTranslation();
  const documentKey = { groupId: document.groupId, documentId: document.id };
  const hasAudio = blockReason !== 'no-audio';
  const translation = useTranslationSwitch(segments);
  const find = useTranscriptFind(segments, translation.isShown);
  const isPaused = useStore(player.store, ({ phase }) => phase === 'paused');
  const activeIndex = useStore(player.store, ({ positionMs }) =>
    hasAudio && positionMs !== null
      ? findSegmentAtPosition(segments, positionMs)?.index
      : referencedIndex
  );
  const [initialIndex] = useState(() => activeIndex ?? lastReadIndex);
  const [isFollowing, setIsFollowing] = useState(true);
  const [selectedSegment, setSelectedSegment] = useState<TranscriptSegment | null>(null);
  const [openSheet, setOpenSheet] = useState<SegmentSheetName | null>(null);

  useEffect(
    () =>
      player.store.subscribe((state, previousState) => {
        const distanceMs = Math.abs((state.positionMs ?? 0) - (previousState.positionMs ?? 0));
        if (distanceMs >= MIN_SEEK_DISTANCE_MS) {
          setIsFollowing(true);
        }
      }),
    [player]
  );

  // The rows are memoised, so their callbacks keep their identity during playback.
  const playSegment = useCallback(
    ({ startMs }: TranscriptSegment) => {
      setIsFollowing(true);
      if (blockReason === null) {
        player.startPlayback(startMs);
      } else {
        player.seekTo(startMs);
      }
    },
    [player, blockReason]
  );
  const openActions = useCallback((segment: TranscriptSegment) => {
    setSelectedSegment(segment);
    setOpenSheet('actions');
  }, []);

  function openFind(): void {
    setIsFollowing(false);
    find.setInput('');
  }

  return (
    <>
      {find.input === null ? (
        <TranscriptToolbar
          documentKey={documentKey}
          segments={segments}
          speakers={speakers}
          translation={translation}
          onFind={openFind}
        />
      ) : (
        <FindBar find={find} />
      )}
      <SegmentList
        segments={segments}
        initialIndex={initialIndex}
        targetIndex={find.segmentIndex ?? (isFollowing ? activeIndex : undefined)}
        renderSegment={(segment) => (
          <TranscriptRow
            segment={segment}
            speaker={findSpeaker(speakers, segment.speakerLabel)}
            isActive={segment.index === activeIndex}
            isCurrentMatch={segment.index === find.segmentIndex}
            query={find.query}
            showsTime={document.hasTimestamps}
            showsTranslation={translation.isShown}
            onPlay={hasAudio ? playSegment : undefined}
            onOpenActions={openActions}
          />
        )}
        onUserScroll={() => setIsFollowing(false)}
        onFirstVisibleIndexChange={onFirstVisibleIndexChange}
      />
      {!isFollowing && !isPaused && find.input === null && (
        <View className="absolute bottom-3 max-w-full self-center px-4">
          <Button
            isCompact
            variant="tinted"
            icon="locate"
            label={t('documentDetail.transcript.follow')}
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
      {selectedSegment && (
        <SegmentSheets
          documentKey={documentKey}
          segment={selectedSegment}
          speakers={speakers}
          openSheet={openSheet}
          onChangeSheet={setOpenSheet}
        />
      )}
    </>
  );
}
