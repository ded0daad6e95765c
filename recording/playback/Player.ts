import { createStore } from 'zustand/vanilla';

import type { SignedUrl } from '~/api/model/recording';
import type { AudioOutput, AudioTrack, TrackStatus } from '~/platform/audioOutput/types';

const URL_RENEWAL_MARGIN_MS = 60_000;
/** Limits renewals on a phone whose clock is so far ahead that every URL seems expired. */
const MIN_URL_LIFETIME_MS = 5 * 60_000;
/** A second failure this close to the first is not caused by the URL. */
const REPEATED_FAILURE_DISTANCE_MS = 2_000;

interface PlayerState {
  phase: 'paused' | 'loading' | 'playing';
  /** `null` until the first seek or playback. */
  positionMs: number | null;
  rate: number;
  hasFailed: boolean;
}

interface PlayerDependencies {
  audioOutput: AudioOutput;
  getUrl: () => Promise<SignedUrl>;
  isOnline: () => boolean;
  isRecording: () => boolean;
}

/** Plays one recording. It loads the audio on the first playback, and again when the URL expires. */
export class Player {
  readonly store = createStore<PlayerState>(() => ({
    phase: 'paused',
    positionMs: null,
    rate: 1,
    hasFailed: false,
  }));
  private track: AudioTrack | null = null;
  private renewUrlAtMs = 0;
  private isStarting = false;
  private failurePositionMs = -Infinity;

  constructor(private readonly dependencies: PlayerDependencies) {}

  get positionMs(): number {
    return this.store.getState().positionMs ?? 0;
  }

  startPlayback(positionMs: number = this.positionMs): void {
    if (this.dependencies.isRecording()) {
      return;
    }
    if (this.needsNewUrl()) {
      this.releaseTrack();
    }
    this.store.setState({
      phase: this.track ? 'playing' : 'loading',
      positionMs,
      hasFailed: false,
    });
    if (!this.isStarting) {
      this.startTrack().catch(() => this.failPlayback());
    }
  }

  pausePlayback(): void {
    if (!this.isPaused()) {
      this.store.setState({ phase: 'paused' });
      this.track?.pausePlayback();
    }
  }

  /** Moves the position without starting or pausing playback. */
  seekTo(positionMs: number): void {
    if (this.isPaused()) {
      this.store.setState({ positionMs });
    } else {
      this.startPlayback(positionMs);
    }
  }

  setRate(rate: number): void {
    this.store.setState({ rate });
    this.track?.setRate(rate);
  }

  /** Stops and frees the audio, and keeps the position. Unlike a pause, it is safe while recording. */
  unloadAudio(): void {
    this.releaseTrack();
    this.store.setState({ phase: 'paused' });
  }

  private isPaused(): boolean {
    return this.store.getState().phase === 'paused';
  }

  private needsNewUrl(): boolean {
    return Date.now() >= this.renewUrlAtMs && this.dependencies.isOnline();
  }

  /** Reads the state again after each step, because the user can seek, pause or leave meanwhile. */
  private async startTrack(): Promise<void> {
    this.isStarting = true;
    let trackPositionMs: number | null = null;
    try {
      while (!this.isPaused()) {
        if (!this.track) {
          trackPositionMs = null;
          await this.loadTrack();
        } else if (trackPositionMs !== this.positionMs) {
          trackPositionMs = this.positionMs;
          await this.track.seekTo(trackPositionMs);
        } else {
          this.track.setRate(this.store.getState().rate);
          this.track.startPlayback();
          this.store.setState({ phase: 'playing' });
          return;
        }
      }
      this.releaseTrack();
    } finally {
      this.isStarting = false;
    }
  }

  private async loadTrack(): Promise<void> {
    const { audioOutput, getUrl } = this.dependencies;
    const { url, expiresAt } = await getUrl();
    if (this.isPaused()) {
      return;
    }
    this.renewUrlAtMs = Math.max(
      expiresAt.getTime() - URL_RENEWAL_MARGIN_MS,
      Date.now() + MIN_URL_LIFETIME_MS
    );
    this.track = await audioOutput.loadTrack(url, (status) => this.handleStatus(status));
  }

  private releaseTrack(): void {
    this.track?.releaseTrack();
    this.track = null;
  }

  private handleStatus({ state, positionMs }: TrackStatus): void {
    if (state === 'failed') {
      this.recoverPlayback();
      return;
    }
    // The track has not moved to the position that the user chose yet.
    if (this.isStarting || (this.isPaused() && state !== 'playing')) {
      return;
    }
    if (state === 'paused' || state === 'ended') {
      this.store.setState({ phase: 'paused', positionMs });
    } else if (this.needsNewUrl()) {
      this.startPlayback(positionMs);
    } else {
      this.store.setState({ phase: state === 'buffering' ? 'loading' : 'playing', positionMs });
    }
  }

  private recoverPlayback(): void {
    this.releaseTrack();
    if (this.isPaused()) {
      return;
    }
    const isRepeated =
      Math.abs(this.positionMs - this.failurePositionMs) < REPEATED_FAILURE_DISTANCE_MS;
    this.failurePositionMs = this.positionMs;
    if (isRepeated) {
      this.failPlayback();
    } else {
      this.startPlayback();
    }
  }

  private failPlayback(): void {
    this.store.setState({ hasFailed: !this.isPaused() });
    this.unloadAudio();
  }
}
