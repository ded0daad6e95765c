import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GroupDocument } from '~/api/model/document';
import type { TranscriptSegment } from '~/api/model/transcript';
import { QueryView } from '~/components/shared/QueryView';
import { KeyboardSpacer } from '~/components/ui/KeyboardSpacer';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { usePlayback } from '~/hooks/usePlayback';
import { useTranscript } from '~/hooks/useTranscript';
import {
  findReferencedPositionMs,
  findReferencedSegment,
  type SegmentReference,
} from '~/lib/transcript/findSegment';

import { DocumentHeading } from './DocumentHeading';
import { MinutesTab } from './MinutesTab';
import { PlayerBar } from './player/PlayerBar';
import { TranscriptSkeleton } from './transcript/TranscriptSkeleton';
import { TranscriptTab } from './transcript/TranscriptTab';
import { useSpeakers } from './useSpeakers';

/** A longer title would leave little room for the content, so it scrolls with the minutes. */
const MAX_PINNED_TITLE_LENGTH = 50;
const NO_SEGMENTS: TranscriptSegment[] = [];

type TabName = 'minutes' | 'transcript';

interface DocumentContentProps {
  document: GroupDocument;
  isPending: boolean;
  initialReference: SegmentReference;
}

export function DocumentContent({
  document,
  isPending,
  initialReference,
}: DocumentContentProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const hasTranscript = Boolean(document.segmentCount);
  const transcript = useTranscript(document.groupId, hasTranscript ? document.id : null);
  const segments = transcript.data ?? NO_SEGMENTS;
  const speakers = useSpeakers(document);
  const playback = usePlayback(document);
  const { player, blockReason } = playback;

  const opensAtLine = (initialReference.segmentIndex ?? initialReference.timeMs) !== undefined;
  const [selectedTab, setSelectedTab] = useState<TabName | null>(null);
  const tab = hasTranscript ? (selectedTab ?? (opensAtLine ? 'transcript' : 'minutes')) : 'minutes';
  const [reference, setReference] = useState(initialReference);
  const referencedPositionMs = findReferencedPositionMs(segments, reference);
  const firstVisibleIndexRef = useRef(0);
  const [lastReadIndex, setLastReadIndex] = useState(0);

  // An effect, because the position of a line is unknown until the transcript has loaded.
  useEffect(() => {
    if (referencedPositionMs !== undefined) {
      player.seekTo(referencedPositionMs);
    }
  }, [player, reference, referencedPositionMs]);

  function selectTab(tabName: TabName): void {
    setLastReadIndex(firstVisibleIndexRef.current);
    setSelectedTab(tabName);
  }

  // The minutes are memoised, so that a tab switch does not render them again.
  const openReference = useCallback(
    (nextReference: SegmentReference) => {
      if (blockReason === null) {
        player.startPlayback(findReferencedPositionMs(segments, nextReference));
      } else {
        setReference(nextReference);
        setSelectedTab('transcript');
      }
    },
    [player, blockReason, segments]
  );

  const isHeadingPinned =
    hasTranscript && !isLargeText && document.title.length <= MAX_PINNED_TITLE_LENGTH;
  const heading = (
    <DocumentHeading
      document={document}
      isPending={isPending}
      isCompact={isHeadingPinned && tab === 'transcript'}
    />
  );
  const minutesLabelKey = document.template === 'minutes' ? 'minutes' : 'notes';

  return (
    <>
      {hasTranscript && (
        <View className="gap-2.5 px-4 pb-1 pt-2">
          {isHeadingPinned && heading}
          <SegmentedControl<TabName>
            options={[
              { value: 'minutes', label: t(`documentDetail.tabs.${minutesLabelKey}`) },
              { value: 'transcript', label: t('documentDetail.tabs.transcript') },
            ]}
            value={tab}
            onChange={selectTab}
          />
        </View>
      )}
      {/* Once shown, the minutes stay mounted and keep their scroll offset. */}
      {(tab === 'minutes' || selectedTab !== null) && (
        <View className="flex-1" style={{ display: tab === 'minutes' ? 'flex' : 'none' }}>
          <MinutesTab
            document={document}
            header={!isHeadingPinned && heading}
            onOpenReference={openReference}
          />
        </View>
      )}
      {tab === 'transcript' && (
        <View className="flex-1">
          <QueryView result={transcript} skeleton={<TranscriptSkeleton />}>
            {(loadedSegments) => (
              <TranscriptTab
                document={document}
                segments={loadedSegments}
                speakers={speakers}
                playback={playback}
                referencedIndex={findReferencedSegment(loadedSegments, reference)?.index}
                lastReadIndex={lastReadIndex}
                onFirstVisibleIndexChange={(index) => {
                  firstVisibleIndexRef.current = index;
                }}
              />
            )}
          </QueryView>
        </View>
      )}
      <KeyboardSpacer />
      {blockReason !== 'no-audio' && (
        <PlayerBar
          playback={playback}
          segments={segments}
          speakers={speakers}
          onSelectBookmark={openReference}
        />
      )}
    </>
  );
}
