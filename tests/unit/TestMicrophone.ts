import { createAdtsFrames, FRAME_DURATION_MS } from './createAdtsFrames';

/** A `Microphone` over a `MemoryFileStore` that writes only when a test tells it to. */
export class TestMicrophone {
  partDirectory = 'parts';
  isPermitted = true;
  continuesInBackground = true;
  /** Every frame that has been captured, in order. */
  capturedBytes = Buffer.alloc(0);
  frameCount = 0;
  partCount = 0;
  /** The newest capture. A test changes its `status`, or calls its `onEnd`. */
  capture = null;

  constructor(fileStore) {
    this.files = fileStore.files;
  }

  async requestPermission() {
    return this.isPermitted;
  }

  async prepareCapture() {
    this.partCount += 1;
    const capture = {
      path: `parts/${this.partCount}.aac`,
      continuesInBackground: this.continuesInBackground,
      status: { isCapturing: false, durationMs: 0, levelDb: -20 },
      startCapture: async (maxDurationSec, onEnd) => {
        Object.assign(capture, { maxDurationSec, onEnd });
        capture.status.isCapturing = true;
      },
      getStatus: () => ({ ...capture.status }),
      stopCapture: async () => {
        capture.status.isCapturing = false;
      },
    };
    this.files.set(capture.path, Buffer.alloc(0));
    this.capture = capture;
    return capture;
  }

  captureAudio(durationMs) {
    const frameCount = Math.round(durationMs / FRAME_DURATION_MS);
    const frames = createAdtsFrames(frameCount, this.frameCount);
    this.frameCount += frameCount;
    this.capturedBytes = Buffer.concat([this.capturedBytes, frames]);
    this.appendBytes(frames, frameCount * FRAME_DURATION_MS);
  }

  appendBytes(bytes, durationMs = 0) {
    const { path, status } = this.capture;
    this.files.set(path, Buffer.concat([this.files.get(path), bytes]));
    status.durationMs += durationMs;
  }

  /** Restarts the part's file, as iOS can when it resumes after a call. */
  truncatePart() {
    this.files.set(this.capture.path, Buffer.alloc(0));
    this.capture.status.durationMs = 0;
  }
}
