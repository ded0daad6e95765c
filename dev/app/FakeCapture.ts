import { createSerialQueue } from '~/lib/async/createSerialQueue';
import { type AudioLength, scanAdtsFrames } from '~/lib/audio/adts';
import type { FileStore } from '~/platform/files/types';
import {
  type Capture,
  type CaptureEndCause,
  type CaptureStatus,
  SILENCE_LEVEL_DB,
} from '~/platform/microphone/types';

import { devSettingsStore } from './devSettings';

const WRITE_INTERVAL_MS = 500;

/** Returns a level that rises and falls like syllables within phrases. */
function getSpeechLevelDb(timeMs: number): number {
  return -52 + 44 * Math.abs(Math.sin(timeMs / 170) * Math.sin(timeMs / 610));
}

/** Writes `sample` in a loop at the pace of the clock. A call suspends it, as on iOS. */
export class FakeCapture implements Capture {
  readonly continuesInBackground = true;
  private readonly runSerially = createSerialQueue();
  private readonly writtenLength: AudioLength = { byteCount: 0, durationMs: 0 };
  private durationMs = 0;
  private maxDurationMs = 0;
  private clockTimeMs = 0;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(
    readonly path: string,
    private readonly sample: Uint8Array,
    private readonly fileStore: FileStore
  ) {}

  startCapture(maxDurationSec: number, onEnd: (cause: CaptureEndCause) => void): Promise<void> {
    this.maxDurationMs = maxDurationSec * 1000;
    this.clockTimeMs = Date.now();
    this.timer = setInterval(() => {
      void this.writeFrames();
      if (this.durationMs === this.maxDurationMs) {
        clearInterval(this.timer);
        onEnd('system');
      }
    }, WRITE_INTERVAL_MS);
    return Promise.resolve();
  }

  getStatus(): CaptureStatus {
    this.updateDuration();
    const isCapturing = !devSettingsStore.getState().isCallActive;
    const levelDb = isCapturing ? getSpeechLevelDb(this.durationMs) : SILENCE_LEVEL_DB;
    return { isCapturing, durationMs: this.durationMs, levelDb };
  }

  stopCapture(): Promise<void> {
    clearInterval(this.timer);
    return this.writeFrames();
  }

  private updateDuration(): void {
    const nowMs = Date.now();
    if (!devSettingsStore.getState().isCallActive) {
      this.durationMs = Math.min(this.durationMs + nowMs - this.clockTimeMs, this.maxDurationMs);
    }
    this.clockTimeMs = nowMs;
  }

  private writeFrames(): Promise<void> {
    this.updateDuration();
    return this.runSerially(async () => {
      const { durationMs, sample, writtenLength } = this;
      for (;;) {
        const unreadBytes = sample.subarray(writtenLength.byteCount % sample.length);
        const frames = scanAdtsFrames(unreadBytes, durationMs - writtenLength.durationMs);
        if (frames.byteCount === 0) {
          return;
        }
        const bytes = unreadBytes.subarray(0, frames.byteCount);
        await this.fileStore.writeBytes(this.path, writtenLength.byteCount, bytes);
        writtenLength.byteCount += frames.byteCount;
        writtenLength.durationMs += frames.durationMs;
      }
    });
  }
}
