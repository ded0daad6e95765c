import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { deviceAudioOutput } from './deviceAudioOutput';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const AUDIO_URL = 'https://media.example.com/meeting.m4a';

/** The next created player reports `initialStatus` asynchronously, as a native one does. */
function mockNativePlayer(initialStatus = { isLoaded: true }) {
  const listeners = new Set();
  const player = {
    emitStatus: (status) => listeners.forEach((listener) => listener(status)),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    removeAllListeners: () => listeners.clear(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockImplementation(() => {
    Promise.resolve(initialStatus).then(player.emitStatus);
    return player;
  });
  return player;
}

describe('deviceAudioOutput', () => {
  it('plays in silent mode', async () => {
    mockNativePlayer();

    await deviceAudioOutput.loadTrack(AUDIO_URL, jest.fn());

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true })
    );
  });

  it('seeks in seconds without tolerance', async () => {
    const player = mockNativePlayer();
    const track = await deviceAudioOutput.loadTrack(AUDIO_URL, jest.fn());

    await track.seekTo(12_500);

    expect(player.seekTo).toHaveBeenCalledWith(12.5, 0, 0);
  });

  it('releases a player that fails to load', async () => {
    const player = mockNativePlayer({ error: 'Source error' });

    await expect(deviceAudioOutput.loadTrack(AUDIO_URL, jest.fn())).rejects.toThrow();

    expect(player.release).toHaveBeenCalled();
  });

  it.each([
    [{ playing: true }, 'playing'],
    [{ playing: false }, 'paused'],
    [{ playing: false, isBuffering: true }, 'buffering'],
    [{ didJustFinish: true }, 'ended'],
    [{ error: 'Source error' }, 'failed'],
  ])('reports %j as %s', async (status, state) => {
    const player = mockNativePlayer();
    const onStatus = jest.fn();
    await deviceAudioOutput.loadTrack(AUDIO_URL, onStatus);

    player.emitStatus({ ...status, currentTime: 1.5 });

    expect(onStatus).toHaveBeenCalledWith({ state, positionMs: 1_500 });
  });
});
