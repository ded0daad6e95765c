import type { StoreApi } from 'zustand/vanilla';

import type { MediaStore } from '~/platform/media/types';

import { type AudioImport, importAudio } from './importAudio';
import type { LocalRecording } from './localRecording';
import { LocalRecordingRepository } from './LocalRecordingRepository';
import { Recorder } from './Recorder';
import { subscribeRecorderNotifications } from './subscribeRecorderNotifications';
import type { RecordingDependencies } from './types';
import { UploadQueue } from './UploadQueue';

export interface RecordingSession {
  recorder: Recorder;
  uploadQueue: UploadQueue;
  mediaStore: MediaStore;
  /** The recordings whose audio is on this phone, by id. */
  localRecordingStore: StoreApi<Record<string, LocalRecording>>;
  /** Returns the id of the recording and of its document. Needs no network. */
  importAudio: (audioImport: AudioImport) => Promise<string>;
  /** Deletes the audio and its record from this phone only. Succeeds for an unknown id. */
  deleteRecording: (recordingId: string) => Promise<void>;
  /** Stops capture and uploads, and keeps the audio. */
  closeRecordingSession: () => Promise<void>;
}

/** Returns at once. Recovery, and then the uploads, run in the background. */
export function createRecordingSession(dependencies: RecordingDependencies): RecordingSession {
  const { storage, fileStore, mediaStore, reportError } = dependencies;
  const repository = new LocalRecordingRepository(storage, fileStore);
  const context = { ...dependencies, repository };
  const recorder = new Recorder(context);
  const uploadQueue = new UploadQueue(context);

  subscribeRecorderNotifications(recorder.store, dependencies);
  const startup = recorder
    .recoverRecordings()
    .catch(reportError)
    .then(() => uploadQueue.startUploads());

  return {
    recorder,
    uploadQueue,
    mediaStore,
    localRecordingStore: repository.store,
    async importAudio(audioImport) {
      await startup;
      return importAudio(audioImport, context);
    },
    async deleteRecording(recordingId) {
      await startup;
      if (recorder.store.getState().stoppedRecording?.recordingId === recordingId) {
        recorder.dismissStoppedRecording();
      }
      await repository.deleteRecording(recordingId);
    },
    async closeRecordingSession() {
      await startup;
      uploadQueue.stopUploads();
      await recorder.stopRecording().catch(reportError);
    },
  };
}

/** The account's recording session must be closed. */
export async function wipeLocalAudio(
  userId: string,
  { fileStore, microphone }: Pick<RecordingDependencies, 'fileStore' | 'microphone'>
): Promise<void> {
  await fileStore.deleteDirectory(userId);
  await fileStore.deleteDirectory(microphone.partDirectory);
}
