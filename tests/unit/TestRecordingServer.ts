import { AppError } from '~/api/model/errors';
import { isAwaitingAudio } from '~/api/service/recordings';

function getPath({ groupId, recordingId }) {
  return `${groupId}/${recordingId}`;
}

/** A `RecordingService` and a `MediaStore` in memory. */
export class TestRecordingServer {
  recordingsByPath = new Map();
  memberGroupIds = new Set(['team', 'club']);
  listeners = new Set();
  translateCaption = jest.fn(async () => []);
  /** Every request passes through this function, which a test replaces to delay or fail it. */
  sendRequest = async (_requestName, applyRequest) => applyRequest();

  constructor(fileStore) {
    this.files = fileStore.files;
  }

  listRecordings() {
    return [...this.recordingsByPath.values()];
  }

  /** Applies `fields` to every recording that is `uploaded`. */
  processRecordings(fields = { state: 'done' }) {
    this.listRecordings()
      .filter(({ state }) => state === 'uploaded')
      .forEach((recording) => Object.assign(recording, fields));
    this.notifyListeners();
  }

  notifyListeners() {
    this.listeners.forEach((listener) => listener());
  }

  beginUpload(request) {
    const key = { groupId: request.groupId, recordingId: request.id };
    return this.handleRequest('beginUpload', key, (recording) => {
      if (!recording && request.isOnServer) {
        return 'deleted';
      }
      if (recording && !isAwaitingAudio(recording)) {
        return recording.state === 'done' ? 'done' : 'processing';
      }
      const fields = recording ?? { ...request, completedUploadCount: 0 };
      this.recordingsByPath.set(getPath(key), { ...fields, state: 'uploading', error: null });
      return 'send-audio';
    });
  }

  put(localPath, key) {
    return this.handleRequest('put', key, (recording) => {
      if (recording?.state !== 'uploading') {
        throw new AppError('invalid-state', `recordingId=${key.recordingId} accepts no upload`);
      }
      recording.audio = this.files.get(localPath);
    });
  }

  completeUpload(key) {
    return this.handleRequest('completeUpload', key, (recording) => {
      if (recording?.state === 'uploading') {
        recording.state = 'uploaded';
        recording.completedUploadCount += 1;
      }
    });
  }

  failUpload(key) {
    return this.handleRequest('failUpload', key, (recording) => {
      Object.assign(recording, { state: 'failed', error: 'upload-refused' });
    });
  }

  watchRecording(key, onChange) {
    const reportRecording = () => onChange(this.recordingsByPath.get(getPath(key)) ?? null);
    this.listeners.add(reportRecording);
    return () => this.listeners.delete(reportRecording);
  }

  handleRequest(requestName, key, applyToRecording) {
    return this.sendRequest(requestName, () => {
      if (!this.memberGroupIds.has(key.groupId)) {
        throw new AppError('not-member', `groupId=${key.groupId} is not readable`);
      }
      return applyToRecording(this.recordingsByPath.get(getPath(key)));
    });
  }
}
