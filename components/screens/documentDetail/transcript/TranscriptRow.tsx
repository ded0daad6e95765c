import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TranscriptSegment } from '~/api/model/transcript';
import { AppText } from '~/components/ui/AppText';
import { HighlightedText } from '~/components/ui/HighlightedText';
import { IconButton } from '~/components/ui/IconButton';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { PressableBox } from '~/components/ui/PressableBox';
import { findMatches } from '~/lib/search/findMatches';
import { formatClockTime } from '~/lib/time/clockTime';

import { SpeakerAvatar } from '../SpeakerAvatar';
import type { DisplayedSpeaker } from '../useSpeakers';

interface TranscriptRowProps {
  segment: TranscriptSegment;
  speaker: DisplayedSpeaker | undefined;
  /** The line that is playing, or that the screen was opened at. */
  isActive: boolean;
  isCurrentMatch: boolean;
  query: string;
  showsTime: boolean;
  showsTranslation: boolean;
  /** Absent without audio; a press then opens the actions. */
  onPlay?: (segment: TranscriptSegment) => void;
  onOpenActions: (segment: TranscriptSegment) => void;
}

export const TranscriptRow = memo(function TranscriptRow({
  segment,
  speaker,
  isActive,
  isCurrentMatch,
  query,
  showsTime,
  showsTranslation,
  onPlay,
  onOpenActions,
}: TranscriptRowProps): ReactElement {
  const { t } = useTranslation();
  const { text, translation, startMs } = segment;
  const actionsLabel = t('documentDetail.transcript.lineActions');

  return (
    <View
      testID="transcript-row"
      className={joinClassNames(
        'mb-0.5 rounded-card border',
        isActive ? 'bg-accent-tint' : 'bg-transparent',
        isCurrentMatch ? 'border-accent-text' : 'border-transparent'
      )}>
      <PressableBox
        accessibilityHint={onPlay ? t('documentDetail.transcript.playHint') : actionsLabel}
        accessibilityState={{ selected: isActive }}
        accessibilityActions={[{ name: 'longpress', label: actionsLabel }]}
        onAccessibilityAction={() => onOpenActions(segment)}
        onPress={() => (onPlay ?? onOpenActions)(segment)}
        onLongPress={() => onOpenActions(segment)}
        className="flex-row gap-3 p-2.5">
        <SpeakerAvatar speaker={speaker} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row gap-2 pr-7">
            <AppText
              variant="caption"
              weight="semibold"
              color={speaker?.color}
              numberOfLines={1}
              className="shrink">
              {speaker?.displayName}
            </AppText>
            {showsTime && (
              <AppText variant="caption" color="muted">
                {formatClockTime(startMs)}
              </AppText>
            )}
          </View>
          <HighlightedText
            testID={isActive ? 'active-line' : undefined}
            text={text}
            ranges={findMatches(text, query)}
          />
          {showsTranslation && translation !== null && (
            <HighlightedText
              variant="caption"
              color="muted"
              text={translation}
              ranges={findMatches(translation, query)}
            />
          )}
        </View>
      </PressableBox>
      {isActive && (
        <IconButton
          icon="ellipsis-horizontal"
          iconSize={18}
          color="muted"
          label={actionsLabel}
          onPress={() => onOpenActions(segment)}
          className="absolute -top-0.5 right-0"
        />
      )}
    </View>
  );
});
