export interface TrackStatus {
  positionMs: number;
  /** The system also pauses a track, such as for a call or when the app leaves the foreground. */
  state: 'playing' | 'buffering' | 'paused' | 'ended' | 'failed';
}

/** One loaded audio URL. */
export interface AudioTrack {
  startPlayback(): void;
  /** On iOS this deactivates the audio session, which stops a running recorder. */
  pausePlayback(): void;
  seekTo(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  /** Stops the audio and the status updates, and leaves the audio session active. */
  releaseTrack(): void;
}

export interface AudioOutput {
  /** Resolves once the paused track can seek. Must not be called while recording. */
  loadTrack(url: string, onStatus: (status: TrackStatus) => void): Promise<AudioTrack>;
}
