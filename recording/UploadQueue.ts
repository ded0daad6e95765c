import { Semaphore } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { RecordingContext } from './types';
import { type UploadActivity, UploadTask } from './UploadTask';

/** With two, a large import does not delay the meeting that has just ended. */
const MAX_CONCURRENT_UPLOADS = 2;

/** Keeps one `UploadTask` for each stopped recording in the repository. */
export class UploadQueue {
  /** Activities by recording id. */
  readonly store = createStore<Record<string, UploadActivity>>(() => ({}));
  private readonly tasksByRecordingId = new Map<string, UploadTask>();
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_UPLOADS);
  private unsubscribe: (() => void) | undefined;

  constructor(private readonly context: RecordingContext) {}

  startUploads(): void {
    this.unsubscribe = this.context.repository.store.subscribe(() => this.reconcileTasks());
    this.reconcileTasks();
  }

  stopUploads(): void {
    this.unsubscribe?.();
    this.tasksByRecordingId.forEach((task) => task.abortTask());
    this.tasksByRecordingId.clear();
  }

  /** Skips every retry delay. A refused upload waits for `retryUpload`. */
  resumeUploads(): void {
    this.tasksByRecordingId.forEach((task) => task.requestAttempt());
  }

  async retryUpload(recordingId: string): Promise<void> {
    const { repository, reportError } = this.context;
    if (repository.getRecording(recordingId).state === 'upload-refused') {
      await repository.updateRecording(recordingId, { state: 'recorded' }).catch(reportError);
    }
    this.tasksByRecordingId.get(recordingId)?.requestAttempt();
  }

  /** Sends the recording to `groupId` instead. Its file stays where it is. */
  async moveRecording(recordingId: string, groupId: string): Promise<void> {
    await this.context.repository.updateRecording(recordingId, {
      groupId,
      projectId: null,
      state: 'recorded',
      isOnServer: false,
    });
    // A user who has rejoined can choose the same group, which keeps the existing task.
    this.tasksByRecordingId.get(recordingId)?.requestAttempt();
  }

  private reconcileTasks(): void {
    const recordings = this.context.repository.store.getState();
    for (const [recordingId, task] of this.tasksByRecordingId) {
      if (recordings[recordingId]?.groupId !== task.key.groupId) {
        task.abortTask();
        this.tasksByRecordingId.delete(recordingId);
      }
    }
    for (const { id, groupId, state } of Object.values(recordings)) {
      if (state !== 'capturing' && !this.tasksByRecordingId.has(id)) {
        const key = { groupId, recordingId: id };
        const task = new UploadTask(key, this.context, this.semaphore, (activity) =>
          this.store.setState({ [id]: activity })
        );
        this.tasksByRecordingId.set(id, task);
        task.requestAttempt();
      }
    }
  }
}
