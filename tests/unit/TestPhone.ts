import { setImmediate as flushPromises } from 'node:timers/promises';

import { openStorage } from '~/database/migrations';
import { i18n } from '~/locales/i18n';
import { createRecordingSession } from '~/recording/createRecordingSession';
import { DEFAULT_RECORDING_OPTIONS } from '~/recording/localRecording';

import { createStorageServices } from './createStorageServices';
import { MemoryFileStore } from './MemoryFileStore';
import { TestMicrophone } from './TestMicrophone';
import { TestRecordingServer } from './TestRecordingServer';

export { flushPromises };

const WRITE_METHOD_NAMES = ['writeBytes', 'moveFile', 'deleteFile', 'setItem', 'multiRemove'];

/** Returns `target` as one app process sees it: once the process is killed, no call settles. */
function bindToProcess(target, appProcess) {
  return new Proxy(target, {
    get:
      (_target, methodName) =>
      (...args) => {
        appProcess.remainingWriteCount -= WRITE_METHOD_NAMES.includes(methodName) ? 1 : 0;
        return appProcess.remainingWriteCount < 0
          ? new Promise(() => {})
          : target[methodName](...args);
      },
  });
}

/** Runs a recording session, under Jest's fake timers, on storage that survives `launchApp`. */
class TestPhone {
  storageServices = createStorageServices();
  fileStore = new MemoryFileStore();
  microphone = new TestMicrophone(this.fileStore);
  server = new TestRecordingServer(this.fileStore);
  scheduledNotifications = new Map();
  reportError = jest.fn();
  isOnline = true;
  idCount = 0;
  /** A test lowers `remainingWriteCount` to kill the app in the middle of an operation. */
  appProcess = { remainingWriteCount: -1 };

  /** Kills the app, if it is running, and launches it. */
  async launchApp({ remainingWriteCount = Infinity } = {}) {
    this.appProcess.remainingWriteCount = -1;
    jest.clearAllTimers();
    this.server.listeners.clear();

    const appProcess = { remainingWriteCount: Infinity };
    const keyValueStore = bindToProcess(this.storageServices.keyValueStore, appProcess);
    const storage = await openStorage('account.jiwoo', { ...this.storageServices, keyValueStore });
    this.appProcess = Object.assign(appProcess, { remainingWriteCount });
    this.session = createRecordingSession({
      userId: 'jiwoo',
      storage,
      fileStore: bindToProcess(this.fileStore, appProcess),
      microphone: this.microphone,
      mediaStore: bindToProcess(this.server, appProcess),
      recordingService: bindToProcess(this.server, appProcess),
      localNotifications: {
        scheduleNotification: async (entry) => this.scheduledNotifications.set(entry.id, entry),
        cancelNotification: async (id) => this.scheduledNotifications.delete(id),
      },
      i18n: { language: 'en', t: i18n.getFixedT('en') },
      getTimeZone: () => 'Asia/Seoul',
      generateId: () => `r${(this.idCount += 1)}`,
      isOnline: () => this.isOnline,
      reportError: this.reportError,
    });
    this.recorder = this.session.recorder;
    await flushPromises();
    return this;
  }

  startRecording({ groupId = 'team', title = null, ...options } = {}) {
    return this.recorder.startRecording({
      groupId,
      title,
      options: { ...DEFAULT_RECORDING_OPTIONS, ...options },
    });
  }

  /** Captures `durationMs` at once, and lets the recorder poll and append it. */
  async captureAudio(durationMs) {
    this.microphone.captureAudio(durationMs);
    await this.advanceTime(1_000);
  }

  async recordMeeting(request) {
    await this.startRecording(request);
    this.microphone.captureAudio(640);
    await this.recorder.stopRecording();
    await flushPromises();
  }

  async advanceTime(durationMs) {
    jest.advanceTimersByTime(durationMs);
    await flushPromises();
  }

  async setIsOnline(isOnline) {
    this.isOnline = isOnline;
    if (isOnline) {
      this.session.uploadQueue.resumeUploads();
    }
    await flushPromises();
  }

  getActiveRecording() {
    return this.recorder.store.getState().activeRecording;
  }

  getStopReason() {
    return this.recorder.store.getState().stoppedRecording?.reason;
  }

  listLocalRecordings() {
    return Object.values(this.session.localRecordingStore.getState());
  }

  listLocalAudio() {
    return this.listLocalRecordings().map(({ localPath }) => this.fileStore.files.get(localPath));
  }

  listFilePaths() {
    return [...this.fileStore.files.keys()];
  }
}

export function launchPhone({ isOnline = true } = {}) {
  return Object.assign(new TestPhone(), { isOnline }).launchApp();
}
