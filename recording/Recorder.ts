import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '~/lib/async/createSerialQueue';

import { CaptureController, MIN_FREE_BYTES } from './CaptureController';
import { createLocalRecording, type RecordingRequest } from './localRecording';
import { createActiveRecording, type RecorderState, type StopReason } from './recorderState';
import { recoverRecordings } from './recoverRecordings';
import type { RecordingContext } from './types';

type StartResult =
  'started' | 'already-recording' | 'microphone-denied' | 'microphone-unavailable' | 'storage-full';

/** The account's one recorder. It outlives every screen, and runs one command at a time. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({
    activeRecording: null,
    stoppedRecording: null,
  }));
  private readonly runSerially = createSerialQueue();
  private controller: CaptureController | null = null;

  constructor(private readonly context: RecordingContext) {}

  /** Must be the first command. */
  recoverRecordings(): Promise<void> {
    return this.runSerially(async () => {
      const [key] = await recoverRecordings(this.context);
      if (key) {
        this.store.setState({ stoppedRecording: { ...key, reason: 'crash' } });
      }
    });
  }

  startRecording(request: RecordingRequest): Promise<StartResult> {
    return this.runSerially(async () => {
      const { microphone, fileStore } = this.context;
      if (this.controller) {
        return 'already-recording';
      }
      if (!(await microphone.requestPermission())) {
        return 'microphone-denied';
      }
      if ((await fileStore.getFreeByteCount()) < MIN_FREE_BYTES) {
        return 'storage-full';
      }
      return (await this.createRecording(request)) ? 'started' : 'microphone-unavailable';
    });
  }

  pauseRecording(): Promise<void> {
    return this.runSerially(async () => this.controller?.stopPart('paused'));
  }

  /** Returns `false` when the microphone is unavailable. */
  resumeRecording(): Promise<boolean> {
    return this.runSerially(async () => this.controller?.resumeCapture() ?? true);
  }

  addBookmark(): Promise<void> {
    return this.runSerially(async () => this.controller?.addBookmark());
  }

  /** Saves the recording and queues its upload. Returns `false` when there was no audio. */
  stopRecording(): Promise<boolean> {
    return this.runSerially(async () => {
      await this.finishRecording('user');
      return this.store.getState().stoppedRecording !== null;
    });
  }

  discardRecording(): Promise<void> {
    return this.runSerially(async () => {
      const { controller } = this;
      if (controller) {
        await controller.releaseResources();
        this.clearActiveRecording(null);
        await this.context.repository.deleteRecording(controller.key.recordingId);
      }
    });
  }

  dismissStoppedRecording(): void {
    this.store.setState({ stoppedRecording: null });
  }

  private async createRecording(request: RecordingRequest): Promise<boolean> {
    const { repository, generateId } = this.context;
    const id = generateId();
    try {
      const input = { ...request, id, startedAt: new Date() };
      await repository.saveRecording(
        createLocalRecording({ ...input, audioFormat: 'aac' }, this.context)
      );
      const controller = new CaptureController(createActiveRecording(id, request), this.context, {
        runSerially: this.runSerially,
        onChange: (activeRecording) =>
          this.store.setState({ activeRecording, stoppedRecording: null }),
        finishRecording: (reason) => this.finishRecording(reason),
      });
      this.controller = (await controller.startPart()) ? controller : null;
      return this.controller !== null;
    } finally {
      if (!this.controller) {
        await repository.deleteRecording(id);
      }
    }
  }

  /** When this rejects, the record stays `capturing`, and the next launch recovers it. */
  private async finishRecording(reason: StopReason): Promise<void> {
    const { controller } = this;
    if (!controller) {
      return;
    }
    let hasAudio = false;
    try {
      hasAudio = await controller.finishRecording();
    } finally {
      this.clearActiveRecording(hasAudio ? { ...controller.key, reason } : null);
    }
  }

  private clearActiveRecording(stoppedRecording: RecorderState['stoppedRecording']): void {
    this.controller = null;
    this.store.setState({ activeRecording: null, stoppedRecording });
  }
}
