import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import { AppError } from '~/api/model/errors';

import type { AudioOutput, TrackStatus } from './types';

const STATUS_INTERVAL_MS = 250;
const LOAD_TIMEOUT_MS = 30_000;

function getTrackState({
  error,
  didJustFinish,
  isBuffering,
  playing,
}: AudioStatus): TrackStatus['state'] {
  if (error) {
    return 'failed';
  }
  if (didJustFinish) {
    return 'ended';
  }
  if (isBuffering) {
    return 'buffering';
  }
  return playing ? 'playing' : 'paused';
}

/** Resolves to `false` when loading fails or times out. */
function waitUntilLoaded(player: AudioPlayer): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting(false), LOAD_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (isLoaded || error) {
        finishWaiting(!error);
      }
    });

    function finishWaiting(isLoaded: boolean): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(isLoaded);
    }
  });
}

/** `remove` unregisters the player from the audio module, and `release` frees the native player. */
function releasePlayer(player: AudioPlayer): void {
  player.removeAllListeners('playbackStatusUpdate');
  player.remove();
  player.release();
}

export const deviceAudioOutput: AudioOutput = {
  async loadTrack(url, onStatus) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const player = createAudioPlayer({ uri: url }, { updateInterval: STATUS_INTERVAL_MS });
    if (!(await waitUntilLoaded(player))) {
      releasePlayer(player);
      throw new AppError('network', `The audio failed to load within timeoutMs=${LOAD_TIMEOUT_MS}`);
    }
    player.addListener('playbackStatusUpdate', (status) =>
      onStatus({ positionMs: Math.round(status.currentTime * 1000), state: getTrackState(status) })
    );

    return {
      startPlayback: () => player.play(),
      pausePlayback: () => player.pause(),
      // On iOS, the default tolerance before and after the position is unlimited.
      seekTo: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      releaseTrack: () => releasePlayer(player),
    };
  },
};
