import { flushPromises, launchPhone } from '~/tests/unit/TestPhone';

import { wipeLocalAudio } from './createRecordingSession';
import { getRemainingMinutes, LIMIT_WARNING_MS, MAX_DURATION_MS } from './recorderState';

jest.useFakeTimers({ now: new Date(2027, 0, 7, 10) });

const MEGABYTE = 1024 * 1024;

let phone;

beforeEach(async () => {
  phone = await launchPhone({ isOnline: false });
});

function getNotification() {
  return phone.scheduledNotifications.get('recording-status');
}

async function setCaptureStatus(changes) {
  Object.assign(phone.microphone.capture.status, changes);
  await phone.advanceTime(1_000);
}

async function endCapture(cause) {
  phone.microphone.capture.onEnd(cause);
  await flushPromises();
}

describe('starting', () => {
  it('creates no file when the microphone is denied', async () => {
    phone.microphone.isPermitted = false;

    expect(await phone.startRecording()).toBe('microphone-denied');
    expect(phone.listFilePaths()).toEqual([]);
  });

  it('refuses on a full disk', async () => {
    phone.fileStore.freeByteCount = 5 * MEGABYTE;

    expect(await phone.startRecording()).toBe('storage-full');
  });

  it('leaves no record when the microphone is busy', async () => {
    jest.spyOn(phone.microphone, 'prepareCapture').mockRejectedValue(new Error('Session is busy'));

    expect(await phone.startRecording()).toBe('microphone-unavailable');
    expect(phone.listLocalRecordings()).toEqual([]);
  });

  it('starts one recording for two simultaneous requests', async () => {
    const results = await Promise.all([phone.startRecording(), phone.startRecording()]);

    expect(results).toEqual(['started', 'already-recording']);
  });

  it('names an untitled recording after its template and date', async () => {
    await phone.recordMeeting({ template: 'lecture' });

    expect(phone.listLocalRecordings()).toMatchObject([
      { title: null, documentTitle: 'Lecture, Jan 7' },
    ]);
  });
});

describe('while recording', () => {
  beforeEach(async () => {
    await phone.startRecording();
    await phone.captureAudio(8_000);
  });

  it('appends frames to the audio file as they arrive', () => {
    expect(phone.fileStore.files.get('jiwoo/team/r1.aac')).toEqual(phone.microphone.capturedBytes);
  });

  it('saves the recording as recorded on stop', async () => {
    await phone.recorder.stopRecording();

    expect(phone.listLocalRecordings()).toMatchObject([{ state: 'recorded', durationSec: 8 }]);
  });

  it('joins the parts before and after a pause in one file', async () => {
    await phone.recorder.pauseRecording();
    await phone.recorder.resumeRecording();
    phone.microphone.captureAudio(3_200);
    await phone.recorder.stopRecording();

    expect([...phone.fileStore.files.values()]).toEqual([phone.microphone.capturedBytes]);
  });

  it('excludes a pause from the offset of a bookmark', async () => {
    await phone.recorder.pauseRecording();
    await phone.advanceTime(60_000);
    await phone.recorder.resumeRecording();
    await phone.captureAudio(8_000);
    await phone.recorder.addBookmark();

    expect(phone.listLocalRecordings()[0].bookmarks).toEqual([16_000]);
  });

  it('deletes the audio and the record on discard', async () => {
    await phone.recorder.discardRecording();
    await phone.launchApp();

    expect([...phone.listFilePaths(), ...phone.listLocalRecordings()]).toEqual([]);
  });

  it('releases the microphone and keeps the audio when the session closes', async () => {
    await phone.session.closeRecordingSession();

    expect(phone.microphone.capture.status.isCapturing).toBe(false);
    expect(phone.listLocalAudio()).toEqual([phone.microphone.capturedBytes]);
  });

  it('wipes the audio of this account only', async () => {
    phone.fileStore.files.set('minsu/team/r9.aac', Buffer.from('audio'));
    await phone.session.closeRecordingSession();
    await wipeLocalAudio('jiwoo', phone);

    expect(phone.listFilePaths()).toEqual(['minsu/team/r9.aac']);
  });

  describe('an interruption', () => {
    it('shows when the native recorder is suspended', async () => {
      await setCaptureStatus({ isCapturing: false });

      expect(phone.getActiveRecording().status).toBe('interrupted');
    });

    it('schedules a notification', async () => {
      await setCaptureStatus({ isCapturing: false });

      expect(getNotification().title).toBe('Recording was paused');
    });

    it('ends when the system resumes the recorder', async () => {
      await setCaptureStatus({ isCapturing: false });
      await setCaptureStatus({ isCapturing: true });

      expect(phone.getActiveRecording().status).toBe('recording');
    });

    it('keeps both parts when the user resumes', async () => {
      await setCaptureStatus({ isCapturing: false });
      await phone.recorder.resumeRecording();
      await phone.captureAudio(3_200);

      expect(phone.listLocalAudio()).toEqual([phone.microphone.capturedBytes]);
    });

    it.each([3_200, 16_000])(
      'keeps both parts when the system overwrites the file with %i ms',
      async (durationMs) => {
        phone.microphone.truncatePart();
        await phone.captureAudio(durationMs);

        expect(phone.listLocalAudio()).toEqual([phone.microphone.capturedBytes]);
      }
    );

    it('stays paused when the microphone is still busy on resume', async () => {
      await setCaptureStatus({ isCapturing: false });
      jest
        .spyOn(phone.microphone, 'prepareCapture')
        .mockRejectedValue(new Error('Session is busy'));

      expect(await phone.recorder.resumeRecording()).toBe(false);
      expect(phone.getActiveRecording().status).toBe('paused');
    });

    it('shows sustained silence without stopping the recorder', async () => {
      await setCaptureStatus({ levelDb: -160 });
      await phone.captureAudio(3_200);

      expect(phone.getActiveRecording().status).toBe('silent');
      expect(phone.microphone.capture.status.isCapturing).toBe(true);
    });

    it('waits for the user after a media services reset', async () => {
      await endCapture('system');

      expect(phone.getActiveRecording()).toMatchObject({ status: 'failed', elapsedMs: 8_000 });
    });

    it("saves the recording on Stop in Android's notification", async () => {
      await endCapture('user');

      expect(phone.listLocalRecordings()).toMatchObject([{ state: 'recorded' }]);
    });
  });

  describe('the time limit', () => {
    it('passes the remaining time to each part', async () => {
      await phone.recorder.pauseRecording();
      await phone.recorder.resumeRecording();

      expect(phone.microphone.capture.maxDurationSec).toBe(10_800 - 8);
    });

    it('schedules the warning for 2 h 55 min of audio', async () => {
      await phone.recorder.pauseRecording();
      await phone.advanceTime(60_000);
      await phone.recorder.resumeRecording();
      await flushPromises();

      expect(getNotification().triggerAt - Date.now()).toBe(175 * 60_000 - 8_000);
    });

    it.each(['pauseRecording', 'stopRecording', 'discardRecording'])(
      'cancels the warning on %s',
      async (command) => {
        await phone.recorder[command]();
        await flushPromises();

        expect(getNotification()).toBeUndefined();
      }
    );

    it('counts down from 2 h 55 min', async () => {
      await setCaptureStatus({ durationMs: LIMIT_WARNING_MS });

      expect(getRemainingMinutes(phone.getActiveRecording())).toBe(5);
    });

    it('stops at 3 h when the native limit was lost', async () => {
      await setCaptureStatus({ durationMs: MAX_DURATION_MS });

      expect(phone.getStopReason()).toBe('limit');
    });

    it('saves all 3 h when no timer ran before the native limit', async () => {
      phone.microphone.captureAudio(MAX_DURATION_MS - 8_000);
      await endCapture('user');

      expect(phone.getStopReason()).toBe('limit');
      expect(phone.listLocalAudio()[0].equals(phone.microphone.capturedBytes)).toBe(true);
    });
  });

  describe('low disk space', () => {
    it('warns while there is still room', async () => {
      phone.fileStore.freeByteCount = 60 * MEGABYTE;
      await phone.advanceTime(1_000);

      expect(phone.getActiveRecording()).toMatchObject({ status: 'recording', isStorageLow: true });
    });

    it('stops before the disk is full', async () => {
      phone.fileStore.freeByteCount = 5 * MEGABYTE;
      await phone.advanceTime(1_000);

      expect(phone.getStopReason()).toBe('storage');
    });

    it('keeps the whole part when nothing can be written', async () => {
      jest.spyOn(phone.fileStore, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
      jest
        .spyOn(phone.storageServices.keyValueStore, 'setItem')
        .mockRejectedValue(new Error('ENOSPC'));
      phone.fileStore.freeByteCount = 0;
      await phone.captureAudio(3_200);

      expect(phone.listLocalAudio()).toContainEqual(phone.microphone.capturedBytes);
    });
  });
});

describe('a part that is not ADTS', () => {
  const firstPart = Buffer.from('caff: the first part');

  beforeEach(async () => {
    await phone.startRecording();
    phone.microphone.appendBytes(firstPart);
    await phone.advanceTime(1_000);
  });

  it('disables captions and keeps recording', () => {
    expect(phone.getActiveRecording()).toMatchObject({
      status: 'recording',
      isAudioParsable: false,
    });
  });

  it('is saved unchanged, as a recording of its own', async () => {
    const secondPart = Buffer.from('caff: the second part');
    await phone.recorder.pauseRecording();
    await phone.recorder.resumeRecording();
    phone.microphone.appendBytes(secondPart);
    await phone.recorder.stopRecording();

    expect(phone.listLocalAudio()).toEqual([firstPart, secondPart]);
  });
});

it('saves nothing when no frame was captured', async () => {
  await phone.startRecording();

  expect(await phone.recorder.stopRecording()).toBe(false);
  expect(phone.listLocalRecordings()).toEqual([]);
});
