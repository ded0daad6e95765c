import { TestAudioOutput } from '~/tests/unit/TestAudioOutput';

import { Player } from './Player';

const URL_LIFETIME_MS = 3_600_000;

let audioOutput;
let dependencies;
let player;

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startPlayback(positionMs?: number) {
  player.startPlayback(positionMs);
  await flushPromises();
}

async function reportStatus(state, positionMs) {
  audioOutput.lastTrack.reportStatus({ state, positionMs });
  await flushPromises();
}

beforeEach(() => {
  jest.useFakeTimers();
  audioOutput = new TestAudioOutput();
  const getUrl = jest.fn(async () => ({
    url: `url-${getUrl.mock.calls.length}`,
    expiresAt: new Date(Date.now() + URL_LIFETIME_MS),
  }));
  dependencies = { audioOutput, getUrl, isOnline: () => true, isRecording: () => false };
  player = new Player(dependencies);
});

afterEach(() => jest.useRealTimers());

describe('playback', () => {
  it('requests no URL for a seek while paused', async () => {
    player.seekTo(5_000);
    await flushPromises();

    expect(dependencies.getUrl).not.toHaveBeenCalled();
  });

  it('starts at the position and rate that were set while paused', async () => {
    player.seekTo(5_000);
    player.setRate(1.5);

    await startPlayback();

    expect(audioOutput.tracks).toMatchObject([{ positionMs: 5_000, rate: 1.5, isPlaying: true }]);
  });

  it('plays one track from the last of several quick requests', async () => {
    player.startPlayback(1_000);
    await startPlayback(9_000);

    expect(audioOutput.tracks).toMatchObject([{ positionMs: 9_000, isPlaying: true }]);
  });

  it('ignores the old position that the track reports during a seek', async () => {
    await startPlayback(1_000);

    player.seekTo(60_000);
    await reportStatus('playing', 1_250);

    expect(player.positionMs).toBe(60_000);
  });

  it('keeps a seek that follows a pause when the track then reports the pause', async () => {
    await startPlayback(1_000);
    player.pausePlayback();

    player.seekTo(60_000);
    await reportStatus('paused', 1_250);

    expect(player.positionMs).toBe(60_000);
  });

  it.each([
    ['paused', 'paused'],
    ['ended', 'paused'],
    ['buffering', 'loading'],
  ])('maps the track state %s to the phase %s', async (state, phase) => {
    await startPlayback();

    await reportStatus(state, 3_000);

    expect(player.store.getState()).toMatchObject({ phase, positionMs: 3_000 });
  });

  it('releases a track that finishes loading after unloadAudio', async () => {
    const loadTrack = audioOutput.loadTrack.getMockImplementation();
    audioOutput.loadTrack.mockImplementationOnce((...args) => {
      player.unloadAudio();
      return loadTrack(...args);
    });

    await startPlayback();

    expect(audioOutput.tracks).toMatchObject([{ isPlaying: false, isReleased: true }]);
  });
});

describe('while recording', () => {
  it('loads no track', async () => {
    dependencies.isRecording = () => true;

    await startPlayback();

    expect(audioOutput.tracks).toEqual([]);
  });

  it('unloads without the pause that would deactivate the audio session', async () => {
    await startPlayback();

    player.unloadAudio();
    player.pausePlayback();

    expect(audioOutput.lastTrack.pausePlayback).not.toHaveBeenCalled();
  });
});

describe('URL renewal', () => {
  it('continues at the same position with a new URL before the old one expires', async () => {
    await startPlayback();
    jest.advanceTimersByTime(URL_LIFETIME_MS - 30_000);

    await reportStatus('playing', 3_570_000);

    expect(audioOutput.tracks).toMatchObject([
      { url: 'url-1', isReleased: true },
      { url: 'url-2', positionMs: 3_570_000, isPlaying: true },
    ]);
  });

  it('resumes with a new URL after a pause that outlasted the old one', async () => {
    await startPlayback(7_000);
    player.pausePlayback();
    jest.advanceTimersByTime(2 * URL_LIFETIME_MS);

    await startPlayback();

    expect(audioOutput.lastTrack).toMatchObject({ url: 'url-2', positionMs: 7_000 });
  });

  it('keeps playing buffered audio when the URL expires offline', async () => {
    await startPlayback();
    dependencies.isOnline = () => false;
    jest.advanceTimersByTime(URL_LIFETIME_MS);

    await reportStatus('playing', 1_000);

    expect(audioOutput.tracks).toMatchObject([{ isPlaying: true }]);
  });

  it("does not renew at each status when the phone's clock is ahead", async () => {
    dependencies.getUrl.mockResolvedValue({ url: 'url', expiresAt: new Date(0) });
    await startPlayback();

    await reportStatus('playing', 250);

    expect(dependencies.getUrl).toHaveBeenCalledTimes(1);
  });
});

describe('failure', () => {
  it('reloads a failed track at its last position', async () => {
    await startPlayback(42_000);

    await reportStatus('failed', 0);

    expect(audioOutput.lastTrack).toMatchObject({
      url: 'url-2',
      positionMs: 42_000,
      isPlaying: true,
    });
  });

  it('stops after a second failure at the same position', async () => {
    await startPlayback(42_000);

    await reportStatus('failed', 0);
    await reportStatus('failed', 0);

    expect(player.store.getState()).toMatchObject({
      phase: 'paused',
      hasFailed: true,
      positionMs: 42_000,
    });
  });

  it('plays on a retry after the URL request failed', async () => {
    dependencies.getUrl.mockRejectedValueOnce(new Error('Unreachable'));
    await startPlayback(42_000);

    await startPlayback();

    expect(player.store.getState()).toMatchObject({
      phase: 'playing',
      hasFailed: false,
      positionMs: 42_000,
    });
  });
});
