export const CAPTURE_BITS_PER_SEC = 32_000;

/** The level that a native recorder reports when it receives no signal. */
export const SILENCE_LEVEL_DB = -160;

export interface CaptureStatus {
  /** `false` while the system holds the microphone, as iOS does during a call. */
  isCapturing: boolean;
  /** Valid while `isCapturing`. It restarts from 0 when the recorder overwrites its file. */
  durationMs: number;
  /** In dBFS, from `SILENCE_LEVEL_DB` to 0. */
  levelDb: number;
}

/** `user` is the Stop button in Android's notification. `system` is the time limit or a fault. */
export type CaptureEndCause = 'user' | 'system';

/** One run of the native recorder, which writes one ADTS file: a part of a recording. */
export interface Capture {
  /** A `FileStore` path. */
  readonly path: string;
  /** When `false`, capture pauses while the app is in the background, and the screen stays on. */
  readonly continuesInBackground: boolean;
  /** `onEnd` reports an end that `stopCapture` did not request. */
  startCapture(maxDurationSec: number, onEnd: (cause: CaptureEndCause) => void): Promise<void>;
  getStatus(): CaptureStatus;
  /** Flushes the file and releases the microphone. Call it once, also after `onEnd`. */
  stopCapture(): Promise<void>;
}

export interface Microphone {
  /** The `FileStore` directory of every `Capture.path`. */
  readonly partDirectory: string;
  /** Prompts when the system still allows it, and returns whether recording is permitted. */
  requestPermission(): Promise<boolean>;
  /** Creates the part's file, so it needs the permission first. */
  prepareCapture(): Promise<Capture>;
}
