import fc from 'fast-check';

import { createAdtsFrames } from '~/tests/unit/createAdtsFrames';
import { flushPromises, launchPhone } from '~/tests/unit/TestPhone';

jest.useFakeTimers();

describe('after the app is killed 40 s into a recording', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone({ isOnline: false });
    await phone.startRecording({ template: 'interview' });
    await phone.captureAudio(32_000);
    await phone.recorder.addBookmark();
    phone.microphone.captureAudio(8_000);
  });

  it('queues 40 s with its options and bookmarks', async () => {
    await phone.launchApp();

    expect(phone.listLocalRecordings()).toMatchObject([
      { state: 'recorded', durationSec: 40, template: 'interview', bookmarks: [32_000] },
    ]);
  });

  it('tells the user', async () => {
    await phone.launchApp();

    expect(phone.getStopReason()).toBe('crash');
  });

  it("cancels the time limit's warning", async () => {
    await phone.launchApp();

    expect(phone.scheduledNotifications.size).toBe(0);
  });

  it('drops an incomplete last frame', async () => {
    phone.microphone.appendBytes(createAdtsFrames(1).subarray(0, 8));
    await phone.launchApp();

    expect(phone.listLocalAudio()).toEqual([phone.microphone.capturedBytes]);
  });

  it('repairs an append that ended inside a frame', async () => {
    const { files } = phone.fileStore;
    files.set('jiwoo/team/r1.aac', files.get('jiwoo/team/r1.aac').subarray(0, -2));
    await phone.launchApp();

    expect(phone.listLocalAudio()).toEqual([phone.microphone.capturedBytes]);
  });

  it('leaves the choice of group to the user for a part whose record is lost', async () => {
    phone.storageServices.items.clear();
    await phone.launchApp();
    await phone.setIsOnline(true);

    expect(phone.listLocalRecordings()).toContainEqual(
      expect.objectContaining({ state: 'group-unavailable', durationSec: 40 })
    );
  });
});

describe('at launch', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone({ isOnline: false });
  });

  it('restores the record of audio from its path', async () => {
    phone.fileStore.files.set('jiwoo/club/lost.aac', createAdtsFrames(125));
    await phone.launchApp();

    expect(phone.listLocalRecordings()).toMatchObject([
      { id: 'lost', groupId: 'club', state: 'recorded', durationSec: 8 },
    ]);
  });

  it("ignores another account's audio", async () => {
    phone.fileStore.files.set('minsu/club/other.aac', createAdtsFrames(125));
    await phone.launchApp();

    expect(phone.listLocalRecordings()).toEqual([]);
  });

  it('deletes an interrupted import', async () => {
    phone.fileStore.files.set('jiwoo/club/import.aac.tmp', createAdtsFrames(125));
    await phone.launchApp();

    expect(phone.listFilePaths()).toEqual([]);
  });

  it('removes a record whose audio is deleted', async () => {
    await phone.recordMeeting();
    phone.fileStore.files.clear();
    await phone.launchApp();

    expect(phone.listLocalRecordings()).toEqual([]);
  });
});

const RECORDER_STEPS = {
  captureAudio({ microphone }) {
    if (microphone.capture.status.isCapturing) {
      microphone.captureAudio(320);
    }
  },
  async overwritePart(phone) {
    await phone.advanceTime(1_000);
    if (phone.microphone.capture.status.isCapturing && phone.appProcess.remainingWriteCount >= 0) {
      phone.microphone.truncatePart();
    }
  },
  advanceTime: (phone) => phone.advanceTime(1_000),
  pauseRecording: ({ recorder }) => void recorder.pauseRecording(),
  resumeRecording: ({ recorder }) => void recorder.resumeRecording(),
};

it('keeps every frame exactly once when recording and recovery are killed at any write', async () => {
  const stepsArbitrary = fc.array(fc.constantFrom(...Object.keys(RECORDER_STEPS)), {
    maxLength: 25,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      fc.nat(15),
      fc.nat(5),
      async (stepNames, recordingWriteCount, recoveryWriteCount) => {
        const phone = await launchPhone({ isOnline: false });
        await phone.startRecording();
        phone.appProcess.remainingWriteCount = recordingWriteCount;
        for (const stepName of ['captureAudio', ...stepNames]) {
          await RECORDER_STEPS[stepName](phone);
          await flushPromises();
        }
        void phone.recorder.stopRecording();
        await flushPromises();

        await phone.launchApp({ remainingWriteCount: recoveryWriteCount });
        await phone.launchApp();

        expect(phone.listLocalRecordings()).toMatchObject([{ state: 'recorded' }]);
        expect([...phone.fileStore.files.values()]).toEqual([phone.microphone.capturedBytes]);
      }
    ),
    { numRuns: 1000, seed: 1 }
  );
});
