import { LIMITS } from '~/api/model/limits';
import type { MediaKey } from '~/api/model/recording';
import type { SerialQueue } from '~/lib/async/createSerialQueue';
import type { Capture, CaptureEndCause } from '~/platform/microphone/types';

import { AudioAssembler } from './AudioAssembler';
import { CaptionFeed } from './CaptionFeed';
import {
  type ActiveRecording,
  applyCaptureStatus,
  isCapturingStatus,
  MAX_DURATION_MS,
  type StopReason,
} from './recorderState';
import type { RecordingContext } from './types';

/** Recording stops below this, which leaves room to complete the audio file and its record. */
export const MIN_FREE_BYTES = 20 * 1024 * 1024;

/** Three hours take 45 MB in the part, and 45 MB in the audio file. */
const LOW_FREE_BYTES = MIN_FREE_BYTES + 90 * 1024 * 1024;

const POLL_INTERVAL_MS = 125;
const APPEND_INTERVAL_MS = 1_000;

/** The native time limit runs on another clock than the audio. */
const LIMIT_TOLERANCE_MS = 5_000;

interface ControllerHost {
  /** The queue that runs every method of the controller. */
  runSerially: SerialQueue;
  onChange: (recording: ActiveRecording) => void;
  /** Called inside `runSerially` when the recording ends without a command. */
  finishRecording: (reason: StopReason) => Promise<void>;
}

/** Runs the native recorder for one recording: one part from each start or resume to a pause. */
export class CaptureController {
  readonly key: MediaKey;
  private readonly assembler: AudioAssembler;
  private readonly captionFeed: CaptionFeed | null;
  private capture: Capture | null = null;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private appendTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private state: ActiveRecording,
    private readonly context: RecordingContext,
    private readonly host: ControllerHost
  ) {
    const { groupId, recordingId } = state;
    const { localPath, language, translateTo } = context.repository.getRecording(recordingId);
    this.key = { groupId, recordingId };
    this.assembler = new AudioAssembler(recordingId, context);
    this.captionFeed =
      translateTo &&
      new CaptionFeed({ groupId, localPath, language, translateTo }, context, (captionState) =>
        this.updateState(captionState)
      );
  }

  /** Returns `false` when the microphone is unavailable. */
  async startPart(): Promise<boolean> {
    try {
      const capture = await this.context.microphone.prepareCapture();
      this.capture = capture;
      // The path is stored first, so that recovery finds every captured frame.
      await this.assembler.openPart(capture.path);
      // Android stops JS timers in the background, so the native recorder enforces the limit.
      const maxDurationSec = Math.max(1, (MAX_DURATION_MS - this.state.elapsedMs) / 1000);
      await capture.startCapture(maxDurationSec, (cause) =>
        this.runWhileCurrent(capture, () => this.handleCaptureEnd(cause))
      );

      const { continuesInBackground } = capture;
      this.updateState({
        status: 'recording',
        partDurationMs: 0,
        silenceDurationMs: 0,
        continuesInBackground,
      });
      this.pollTimer = setInterval(() => this.pollCapture(), POLL_INTERVAL_MS);
      this.scheduleAppend(capture);
      return true;
    } catch (error) {
      this.context.reportError(error);
      await this.stopCapture();
      await this.assembler.closePart();
      return false;
    }
  }

  async stopPart(status: 'paused' | 'failed'): Promise<void> {
    await this.stopCapture();
    this.updateState({ status });
    await this.assembler.closePart();
    // `elapsedMs` lags behind the audio after a period without timers.
    const { durationMs } = this.assembler.audioLength;
    this.updateState({ elapsedMs: Math.max(this.state.elapsedMs, durationMs) });
  }

  /** An interrupted part is closed, because resuming it in place can overwrite it on iOS. */
  async resumeCapture(): Promise<boolean> {
    if (isCapturingStatus(this.state.status)) {
      return true;
    }
    await this.stopPart('paused');
    return this.startPart();
  }

  async addBookmark(): Promise<void> {
    this.pollCapture();
    const offsetMs = Math.floor(this.state.elapsedMs / 1000) * 1000;
    const bookmarks = [...new Set([...this.state.bookmarks, offsetMs])].slice(
      0,
      LIMITS.bookmarkCount
    );
    this.updateState({ bookmarks });
    await this.context.repository.updateRecording(this.key.recordingId, { bookmarks });
  }

  /** Returns `false` when there was no audio to save. */
  async finishRecording(): Promise<boolean> {
    await this.releaseResources();
    return this.assembler.finishRecording();
  }

  async releaseResources(): Promise<void> {
    this.captionFeed?.stopSending();
    await this.stopCapture();
  }

  private async stopCapture(): Promise<void> {
    const { capture } = this;
    this.capture = null;
    clearInterval(this.pollTimer);
    clearTimeout(this.appendTimer);
    await capture?.stopCapture().catch(this.context.reportError);
  }

  private async handleCaptureEnd(cause: CaptureEndCause): Promise<void> {
    await this.stopPart(cause === 'user' ? 'paused' : 'failed');
    if (this.state.elapsedMs >= MAX_DURATION_MS - LIMIT_TOLERANCE_MS) {
      await this.host.finishRecording('limit');
    } else if (cause === 'user') {
      await this.host.finishRecording('user');
    }
  }

  /** Neither platform reports a call as an event. */
  private pollCapture(): void {
    if (this.capture) {
      this.updateState(applyCaptureStatus(this.state, this.capture.getStatus()));
    }
  }

  private scheduleAppend(capture: Capture): void {
    this.appendTimer = setTimeout(() => {
      this.runWhileCurrent(capture, async () => {
        this.scheduleAppend(capture);
        // The part still holds the frames after a failure, and closePart reports a lasting one.
        await this.appendFrames().catch(() => undefined);
        await this.enforceLimits();
      });
    }, APPEND_INTERVAL_MS);
  }

  private async appendFrames(): Promise<void> {
    const isAudioParsable = await this.assembler.appendFrames();
    this.updateState({ isAudioParsable });
    this.captionFeed?.handleAudio(this.assembler.audioLength);
  }

  private async enforceLimits(): Promise<void> {
    const freeByteCount = await this.context.fileStore.getFreeByteCount();
    this.updateState({ isStorageLow: freeByteCount < LOW_FREE_BYTES });
    // iOS drops the native time limit when it resumes after a call.
    if (this.state.elapsedMs >= MAX_DURATION_MS) {
      await this.host.finishRecording('limit');
    } else if (freeByteCount < MIN_FREE_BYTES) {
      await this.host.finishRecording('storage');
    }
  }

  /** Queues `operation`, and skips it when `capture` has been stopped by then. */
  private runWhileCurrent(capture: Capture, operation: () => Promise<void>): void {
    this.host
      .runSerially(async () => (this.capture === capture ? operation() : undefined))
      .catch(this.context.reportError);
  }

  private updateState(changes: Partial<ActiveRecording>): void {
    this.state = { ...this.state, ...changes };
    this.host.onChange(this.state);
  }
}
