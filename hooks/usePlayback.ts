import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { GroupDocument } from '~/api/model/document';
import { getRecordingQuery } from '~/api/service/recordings';
import { Player } from '~/recording/playback/Player';

import { useEntity } from './useQuery';
import { useIsRecording } from './useRecorder';
import { useIsOnline, useRuntime } from './useRuntime';
import { useSession } from './useSession';

export interface Playback {
  player: Player;
  /** Why playback cannot start; `null` when it can. */
  blockReason: 'no-audio' | 'recording' | 'offline' | null;
  durationMs: number;
  /** Offsets in milliseconds. */
  bookmarks: number[];
}

/** Only the focused screen holds audio, so at most one player is audible. */
function usePlayer(groupId: string, recordingId: string): Player {
  const { services, networkStore } = useRuntime();
  const { mediaStore, recorder } = useSession().recording;
  const [player] = useState(
    () =>
      new Player({
        audioOutput: services.audioOutput,
        getUrl: () => mediaStore.getUrl({ groupId, recordingId }),
        isOnline: () => networkStore.getState().isOnline,
        isRecording: () => recorder.store.getState().activeRecording !== null,
      })
  );

  useFocusEffect(
    useCallback(() => {
      return () => {
        // The pause lets another app's audio resume.
        player.pausePlayback();
        player.unloadAudio();
      };
    }, [player])
  );
  return player;
}

/** Returns the player of a document's audio. Remount the caller for another document. */
export function usePlayback({ id, groupId, recordingId }: GroupDocument): Playback {
  const { data: recording } = useEntity(
    recordingId === null ? null : getRecordingQuery({ groupId, recordingId })
  );
  const player = usePlayer(groupId, id);
  const isRecording = useIsRecording();
  const isOnline = useIsOnline();
  const isPausedOffline = useStore(player.store, ({ phase }) => !isOnline && phase === 'paused');

  useEffect(() => {
    if (isRecording) {
      player.unloadAudio();
    }
  }, [player, isRecording]);

  function getBlockReason(): Playback['blockReason'] {
    if (!recording?.remoteKey) {
      return 'no-audio';
    }
    if (isRecording) {
      return 'recording';
    }
    return isPausedOffline ? 'offline' : null;
  }

  return {
    player,
    blockReason: getBlockReason(),
    durationMs: (recording?.durationSec ?? 0) * 1000,
    bookmarks: recording?.bookmarks ?? [],
  };
}
