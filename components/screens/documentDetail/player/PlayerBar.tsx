import { clamp } from 'es-toolkit';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { TranscriptSegment } from '~/api/model/transcript';
import { AppText } from '~/components/ui/AppText';
import { IconButton } from '~/components/ui/IconButton';
import { RoundButton } from '~/components/ui/RoundButton';
import { useAnnouncement } from '~/components/ui/useAnnouncement';
import type { Playback } from '~/hooks/usePlayback';
import type { SegmentReference } from '~/lib/transcript/findSegment';

import type { DisplayedSpeaker } from '../useSpeakers';
import { BookmarksButton } from './BookmarksButton';
import { RateButton } from './RateButton';
import { Scrubber } from './Scrubber';
import { SpeakerTrack } from './SpeakerTrack';

const SKIP_SEC = 10;
/** `durationMs` is rounded to the second, so the audio can end before it. */
const END_TOLERANCE_MS = 750;
const MIN_BOTTOM_PADDING = 12;

interface PlayerBarProps {
  playback: Playback;
  segments: TranscriptSegment[];
  speakers: DisplayedSpeaker[];
  onSelectBookmark: (reference: SegmentReference) => void;
}

/** Locking the screen pauses playback, so the screen stays awake while this is mounted. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function PlayerNotice({ playback }: Pick<PlayerBarProps, 'playback'>): ReactElement | null {
  const { t } = useTranslation();
  const { player, blockReason } = playback;
  const isBlocked = blockReason === 'offline' || blockReason === 'recording';
  const hasFailed = useStore(player.store, (state) => state.hasFailed && !isBlocked);
  const message = t(`documentDetail.player.${isBlocked ? blockReason : 'failed'}`);
  useAnnouncement(hasFailed ? message : null);

  if (!isBlocked && !hasFailed) {
    return null;
  }
  return (
    <AppText
      role={hasFailed ? 'alert' : undefined}
      variant="caption"
      color={hasFailed ? 'danger' : 'muted'}
      maxScale={1.4}
      className="pb-2 text-center">
      {message}
    </AppText>
  );
}

export function PlayerBar({
  playback,
  segments,
  speakers,
  onSelectBookmark,
}: PlayerBarProps): ReactElement {
  const { t } = useTranslation();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { player, blockReason, durationMs, bookmarks } = playback;
  const isPaused = useStore(player.store, ({ phase }) => phase === 'paused');

  function skipAudio(direction: 1 | -1): void {
    player.seekTo(clamp(player.positionMs + direction * SKIP_SEC * 1000, 0, durationMs));
  }

  function togglePlayback(): void {
    if (isPaused) {
      const isAtEnd = player.positionMs >= durationMs - END_TOLERANCE_MS;
      player.startPlayback(isAtEnd ? 0 : player.positionMs);
    } else {
      player.pausePlayback();
    }
  }

  return (
    <View
      className="rounded-t-3xl bg-toolbar px-5"
      style={{ paddingBottom: Math.max(bottomInset, MIN_BOTTOM_PADDING) }}>
      {!isPaused && <KeepAwake />}
      <Scrubber playback={playback} onSkip={skipAudio}>
        <SpeakerTrack segments={segments} speakers={speakers} durationMs={durationMs} />
      </Scrubber>
      <PlayerNotice playback={playback} />
      <View className="flex-row items-center justify-between">
        <View className="w-16 items-start">
          <RateButton player={player} />
        </View>
        <IconButton
          icon="play-back"
          color="foreground"
          label={t('documentDetail.player.skipBack', { seconds: SKIP_SEC })}
          onPress={() => skipAudio(-1)}
        />
        <RoundButton
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'documentDetail.player.play' : 'documentDetail.player.pause')}
          size={50}
          disabled={blockReason !== null}
          onPress={togglePlayback}
        />
        <IconButton
          icon="play-forward"
          color="foreground"
          label={t('documentDetail.player.skipForward', { seconds: SKIP_SEC })}
          onPress={() => skipAudio(1)}
        />
        <View className="w-16 items-end">
          <BookmarksButton bookmarks={bookmarks} segments={segments} onSelect={onSelectBookmark} />
        </View>
      </View>
    </View>
  );
}
