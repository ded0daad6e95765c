import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { runTransaction } from 'firebase/firestore';

import { AppError } from '~/api/model/errors';
import { retryProcessingCallable } from '~/api/model/recording';
import { DEFAULT_RECORDING_OPTIONS } from '~/recording/localRecording';
import { pressControl } from '~/tests/unit/pressControl';
import { mockCallable, renderApp, TEST_GROUP_ID, TEST_USER_ID } from '~/tests/unit/renderApp';

function listLocalRecordings({ session }) {
  return Object.values(session.recording.localRecordingStore.getState());
}

function renderRecordTab() {
  const params = { groupId: TEST_GROUP_ID, screen: 'Record' };
  return renderApp({ route: 'GroupHome', params, isOnline: false });
}

async function renderRecorder() {
  const app = await renderRecordTab();
  await pressControl('Start recording');
  await screen.findByRole('timer');
  app.services.microphone.captureAudio(8_000);
  return app;
}

describe('Record tab', () => {
  it('records with the chosen template', async () => {
    const app = await renderRecordTab();
    fireEvent.press(await screen.findByRole('radio', { name: /Blank/ }));
    await pressControl('Start recording');

    expect(listLocalRecordings(app)).toMatchObject([{ template: 'blank', language: 'ko' }]);
  });

  it('remembers the options when the group is opened again', async () => {
    const { navigation } = await renderRecordTab();
    fireEvent.press(await screen.findByRole('radio', { name: /Lecture/ }));
    await act(async () => navigation.resetRoot({ routes: [{ name: 'GroupList' }] }));
    await act(async () =>
      navigation.navigate('GroupHome', { groupId: TEST_GROUP_ID, screen: 'Record' })
    );

    expect(await screen.findByRole('radio', { name: /Lecture/ })).toBeChecked();
  });

  it('offers the system settings when the microphone is denied', async () => {
    const { services } = await renderRecordTab();
    services.microphone.isPermitted = false;
    await pressControl('Start recording');
    await pressControl('Open Settings');

    await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled());
  });

  it('explains that the storage is full', async () => {
    const { services } = await renderRecordTab();
    services.fileStore.freeByteCount = 0;
    await pressControl('Start recording');

    expect(await screen.findByText(/not enough storage/)).toBeOnTheScreen();
  });
});

describe('Recorder', () => {
  it('opens the waiting document on stop while offline', async () => {
    await renderRecorder();
    await pressControl('Stop');

    expect(await screen.findByText(/uploads by itself/)).toBeOnTheScreen();
  });

  it('keeps recording when the discard is cancelled', async () => {
    const app = await renderRecorder();
    await pressControl('Discard recording');
    await pressControl('Cancel');

    expect(listLocalRecordings(app)).toMatchObject([{ state: 'capturing' }]);
  });

  it('returns to the Record tab after a discard', async () => {
    const { navigation } = await renderRecorder();
    await pressControl('Discard recording');
    await pressControl('Discard');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Record'));
  });

  it('reopens from the recording bar', async () => {
    const { navigation } = await renderRecorder();
    await pressControl('Close');
    await pressControl(/^Recording/);

    expect(navigation.getCurrentRoute().name).toBe('Recorder');
  });

  it('says when it can record only in the foreground', async () => {
    const { services } = await renderRecordTab();
    services.microphone.continuesInBackground = false;
    await pressControl('Start recording');

    expect(await screen.findByText(/records only while it is open/)).toBeOnTheScreen();
  });

  it('says why it stopped by itself', async () => {
    const { services } = await renderRecorder();
    services.fileStore.freeByteCount = 0;

    expect(await screen.findByText(/Storage ran out/, {}, { timeout: 10_000 })).toBeOnTheScreen();
  });
});

it('retries failed processing from Document detail', async () => {
  const retryProcessing = mockCallable(retryProcessingCallable);
  const fields = {
    ...DEFAULT_RECORDING_OPTIONS,
    groupId: TEST_GROUP_ID,
    ownerId: TEST_USER_ID,
    title: 'Kickoff',
  };
  const startedAt = new Date();
  await renderApp({
    route: 'DocumentDetail',
    params: { groupId: TEST_GROUP_ID, documentId: 'r1' },
    documents: {
      'groups/team/documents/r1': {
        ...fields,
        body: '',
        recordingId: 'r1',
        currentVersion: 0,
        createdAt: startedAt,
        updatedAt: startedAt,
      },
      'groups/team/recordings/r1': {
        ...fields,
        startedAt,
        interfaceLanguage: 'en',
        timeZone: 'Asia/Seoul',
        durationSec: 60,
        bookmarks: [],
        audioFormat: 'aac',
        state: 'failed',
        stage: 'transcribe',
        error: 'transcription-failed',
      },
    },
  });
  await pressControl('Retry');

  expect(retryProcessing).toHaveBeenCalledWith({ groupId: TEST_GROUP_ID, recordingId: 'r1' });
});

describe('an unsent recording whose group is gone', () => {
  let app;

  beforeEach(async () => {
    runTransaction.mockRejectedValueOnce(
      new AppError('not-member', 'groupId=former is not readable')
    );
    app = await renderApp();
    const { recorder } = app.session.recording;
    await act(async () => {
      await recorder.startRecording({
        groupId: 'former',
        title: 'Kickoff',
        options: DEFAULT_RECORDING_OPTIONS,
      });
      app.services.microphone.captureAudio(8_000);
      await recorder.stopRecording();
    });
    await pressControl(/Kickoff/);
  });

  it('moves to another group', async () => {
    await pressControl('Move to another group');
    fireEvent.press(await screen.findByRole('radio', { name: 'Launch team' }));

    await waitFor(() =>
      expect(listLocalRecordings(app)).toMatchObject([{ groupId: TEST_GROUP_ID }])
    );
  });

  it('is exported under its title', async () => {
    await pressControl('Export audio');

    await waitFor(() =>
      expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Kickoff.aac', mimeType: 'audio/aac' })
      )
    );
  });

  it('is deleted after a confirmation', async () => {
    await pressControl('Delete');
    await screen.findByText(/is only on this phone/);
    await pressControl('Delete');

    await waitFor(() => expect(app.services.fileStore.files.size).toBe(0));
  });
});
