import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TranscriptSegment } from '~/api/model/transcript';
import { useTheme } from '~/components/ui/theme/useTheme';
import { getSpeakerRuns } from '~/lib/transcript/speakerTimeline';

import { type DisplayedSpeaker, findSpeaker } from '../useSpeakers';

const INTERVAL_COUNT = 40;

interface SpeakerTrackProps {
  segments: TranscriptSegment[];
  speakers: DisplayedSpeaker[];
  durationMs: number;
}

/** The whole recording as a bar, in the colour of the main speaker of each part. */
export const SpeakerTrack = memo(function SpeakerTrack({
  segments,
  speakers,
  durationMs,
}: SpeakerTrackProps): ReactElement {
  const { colors } = useTheme();
  const silenceColor = segments.length === 0 ? 'accent' : 'muted';
  return (
    <View className="h-1.5 flex-row gap-px overflow-hidden rounded-full">
      {getSpeakerRuns(segments, durationMs, INTERVAL_COUNT).map((run, index) => {
        const color = findSpeaker(speakers, run.speakerLabel)?.color ?? silenceColor;
        return (
          <View key={index} style={{ flex: run.intervalCount, backgroundColor: colors[color] }} />
        );
      })}
    </View>
  );
});
