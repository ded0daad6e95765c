import { AppError } from '~/api/model/errors';
import { flushPromises, launchPhone } from '~/tests/unit/TestPhone';

import { DEFAULT_RECORDING_OPTIONS } from './localRecording';

jest.useFakeTimers();

let phone;
let put;

beforeEach(async () => {
  phone = await launchPhone();
  put = jest.spyOn(phone.server, 'put');
});

/** Holds every PUT until the returned function is called. */
function holdUploads() {
  let releaseUploads;
  const gate = new Promise((resolve) => (releaseUploads = resolve));
  phone.server.sendRequest = async (requestName, applyRequest) =>
    requestName === 'put' ? gate.then(applyRequest) : applyRequest();
  return () => {
    releaseUploads();
    return flushPromises();
  };
}

it('uploads a recording as soon as it stops', async () => {
  await phone.recordMeeting();

  expect(phone.server.listRecordings()).toMatchObject([
    { state: 'uploaded', audio: phone.microphone.capturedBytes },
  ]);
});

it('sends nothing while offline', async () => {
  await phone.setIsOnline(false);
  await phone.recordMeeting();

  expect(phone.server.listRecordings()).toEqual([]);
});

it('finishes in the original group while the user records in another', async () => {
  const releaseUploads = holdUploads();
  await phone.recordMeeting({ groupId: 'team' });
  await phone.startRecording({ groupId: 'club' });
  await releaseUploads();

  expect(phone.server.listRecordings()).toMatchObject([{ groupId: 'team', state: 'uploaded' }]);
});

it('sends at most two recordings at a time', async () => {
  holdUploads();
  await phone.recordMeeting();
  await phone.recordMeeting();
  await phone.recordMeeting();

  expect(put).toHaveBeenCalledTimes(2);
});

it('aborts the upload of a recording that the user deletes', async () => {
  holdUploads();
  await phone.recordMeeting();
  await phone.session.deleteRecording('r1');

  expect(put.mock.calls[0][2].signal.aborted).toBe(true);
});

describe('after a transient error', () => {
  it('retries after 30 s, 2 min, 10 min and then hourly', async () => {
    const attemptTimesMs = [];
    put.mockImplementation(async () => {
      attemptTimesMs.push(Date.now());
      throw new AppError('service-unavailable', 'PUT returned status=503');
    });
    await phone.recordMeeting();
    for (let retryIndex = 0; retryIndex < 5; retryIndex += 1) {
      jest.advanceTimersToNextTimer();
      await flushPromises();
    }

    const delaysSec = attemptTimesMs
      .slice(1)
      .map((timeMs, index) => (timeMs - attemptTimesMs[index]) / 1000);
    expect(delaysSec).toEqual([30, 120, 600, 3600, 3600]);
  });

  it('retries at once on reconnect', async () => {
    put.mockRejectedValueOnce(new AppError('network', 'Connection reset'));
    await phone.recordMeeting();
    await phone.setIsOnline(true);

    expect(phone.server.listRecordings()).toMatchObject([{ state: 'uploaded' }]);
  });
});

describe('after a refusal', () => {
  beforeEach(async () => {
    put.mockRejectedValueOnce(new AppError('permission-denied', 'PUT returned status=403'));
    await phone.recordMeeting();
  });

  it('sets failed on the server', () => {
    expect(phone.server.listRecordings()).toMatchObject([
      { state: 'failed', error: 'upload-refused' },
    ]);
  });

  it('does not retry by itself', async () => {
    await phone.launchApp();
    await phone.advanceTime(3_600_000);

    expect(put).toHaveBeenCalledTimes(1);
  });

  it('uploads when the user retries', async () => {
    await phone.session.uploadQueue.retryUpload('r1');
    await flushPromises();

    expect(phone.server.listRecordings()).toMatchObject([{ state: 'uploaded' }]);
  });
});

describe('the local audio', () => {
  it('is deleted when processing is done', async () => {
    await phone.recordMeeting();
    phone.server.processRecordings();
    await flushPromises();

    expect(phone.listFilePaths()).toEqual([]);
  });

  it('is deleted with its document', async () => {
    await phone.recordMeeting();
    phone.server.recordingsByPath.clear();
    phone.server.notifyListeners();
    await flushPromises();

    expect(phone.listFilePaths()).toEqual([]);
  });

  it('is kept when processing fails', async () => {
    await phone.recordMeeting();
    phone.server.processRecordings({ state: 'failed', error: 'transcription-failed' });
    await phone.launchApp();

    expect(phone.listLocalAudio()).toEqual([phone.microphone.capturedBytes]);
  });

  it('is kept when a stale snapshot reports no recording', async () => {
    const watchRecording = jest.spyOn(phone.server, 'watchRecording');
    await phone.recordMeeting();
    const [, reportSnapshot] = watchRecording.mock.calls[0];
    reportSnapshot(null);
    await flushPromises();

    expect(phone.listLocalAudio()).toEqual([phone.microphone.capturedBytes]);
  });

  it('is sent again when the server reports audio-missing', async () => {
    await phone.recordMeeting();
    phone.server.processRecordings({ state: 'failed', error: 'audio-missing', audio: null });
    await phone.advanceTime(30_000);

    expect(phone.server.listRecordings()).toMatchObject([
      { state: 'uploaded', audio: phone.microphone.capturedBytes },
    ]);
  });
});

describe('when the user is no longer a member', () => {
  beforeEach(async () => {
    phone.server.memberGroupIds.delete('team');
    await phone.recordMeeting({ projectId: 'launch' });
  });

  it('keeps the recording on the phone', async () => {
    await phone.launchApp();

    expect(phone.listLocalRecordings()).toMatchObject([{ state: 'group-unavailable' }]);
  });

  it("moves it to another group without the old group's project", async () => {
    await phone.session.uploadQueue.moveRecording('r1', 'club');
    await flushPromises();

    expect(phone.server.listRecordings()).toMatchObject([
      { groupId: 'club', projectId: null, audio: phone.microphone.capturedBytes },
    ]);
  });
});

describe('an imported file', () => {
  const audioImport = {
    groupId: 'team',
    title: 'Kickoff',
    options: DEFAULT_RECORDING_OPTIONS,
    sourceUri: 'content://kickoff',
    audioFormat: 'mp3',
    durationSec: 61.4,
    startedAt: new Date('2027-01-05T01:00:00Z'),
  };

  it('is uploaded with its title, date and format', async () => {
    const { title, startedAt, audioFormat, sourceUri } = audioImport;
    const audio = Buffer.from('ID3 audio');
    phone.fileStore.externalFiles.set(sourceUri, audio);
    await phone.session.importAudio(audioImport);
    await flushPromises();

    expect(phone.server.listRecordings()).toMatchObject([
      { title, startedAt, audioFormat, audio, durationSec: 61 },
    ]);
  });

  it('is rejected when it is empty', async () => {
    phone.fileStore.externalFiles.set(audioImport.sourceUri, Buffer.alloc(0));

    await expect(phone.session.importAudio(audioImport)).rejects.toMatchObject({
      code: 'invalid-input',
    });
    expect(phone.listFilePaths()).toEqual([]);
  });
});
