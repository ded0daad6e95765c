import { compact, keyBy, omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { EncryptedStorage } from '~/database/EncryptedStorage';
import type { FileStore } from '~/platform/files/types';

import { type LocalRecording, localRecordingSchema } from './localRecording';

const KEY_PREFIX = 'recordings/';

export function listRecordingPaths({ localPath, part, keptPartPaths }: LocalRecording): string[] {
  return compact([localPath, part?.path, ...keptPartPaths]);
}

/**
 * The account's recordings on this phone. A change reaches `store` before storage, so a recording
 * can still be uploaded when the disk is too full to write its record.
 */
export class LocalRecordingRepository {
  /** Recordings by id. */
  readonly store = createStore<Record<string, LocalRecording>>(() => ({}));

  constructor(
    private readonly storage: EncryptedStorage,
    private readonly fileStore: FileStore
  ) {}

  async loadRecordings(): Promise<void> {
    const keys = this.storage.listKeys(KEY_PREFIX);
    const recordings = await Promise.all(
      keys.map((key) => this.storage.readValue(key, localRecordingSchema))
    );
    this.store.setState(keyBy(compact(recordings), ({ id }) => id));
  }

  listRecordings(): LocalRecording[] {
    return Object.values(this.store.getState());
  }

  getRecording(recordingId: string): LocalRecording {
    const recording = this.store.getState()[recordingId];
    if (!recording) {
      throw new Error(`No local recording has recordingId=${recordingId}`);
    }
    return recording;
  }

  async saveRecording(recording: LocalRecording): Promise<void> {
    const write = this.storage.writeValue(KEY_PREFIX + recording.id, recording);
    this.store.setState({ [recording.id]: recording });
    await write;
  }

  async updateRecording(recordingId: string, changes: Partial<LocalRecording>): Promise<void> {
    await this.saveRecording({ ...this.getRecording(recordingId), ...changes });
  }

  /** Deletes the record and its audio. Succeeds for an unknown `recordingId`. */
  async deleteRecording(recordingId: string): Promise<void> {
    const recording = this.store.getState()[recordingId];
    if (!recording) {
      return;
    }
    this.store.setState((recordings) => omit(recordings, [recordingId]), true);
    // The files go first, because recovery uploads audio that has no record.
    await Promise.all(listRecordingPaths(recording).map((path) => this.fileStore.deleteFile(path)));
    await this.storage.removeValues([KEY_PREFIX + recordingId]);
  }
}
