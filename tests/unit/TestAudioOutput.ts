/** An `AudioOutput` without sound. A test reports a track's status through `reportStatus`. */
export class TestAudioOutput {
  tracks = [];

  loadTrack = jest.fn(async (url, reportStatus) => {
    const track = {
      url,
      reportStatus,
      positionMs: 0,
      rate: 1,
      isPlaying: false,
      isReleased: false,
      startPlayback: jest.fn(() => Object.assign(track, { isPlaying: true })),
      pausePlayback: jest.fn(() => Object.assign(track, { isPlaying: false })),
      seekTo: jest.fn(async (positionMs) => Object.assign(track, { positionMs })),
      setRate: (rate) => Object.assign(track, { rate }),
      releaseTrack: () => Object.assign(track, { isPlaying: false, isReleased: true }),
    };
    this.tracks.push(track);
    return track;
  });

  get lastTrack() {
    return this.tracks.at(-1);
  }
}
