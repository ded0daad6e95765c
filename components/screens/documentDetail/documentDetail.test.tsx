import { StackActions } from '@react-navigation/native';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { deleteDocumentCallable } from '~/api/model/document';
import { AppError } from '~/api/model/errors';
import { createPlaybackUrlCallable } from '~/api/model/recording';
import { DEFAULT_RECORDING_OPTIONS } from '~/recording/localRecording';
import { MEETING_TITLE } from '~/tests/support/meetingData';
import { pressControl } from '~/tests/unit/pressControl';
import {
  mockCallable,
  OTHER_USER_ID,
  renderApp,
  setServerDocuments,
  TEST_GROUP_ID,
} from '~/tests/unit/renderApp';
import { MEETING_KEY, renderMeeting } from '~/tests/unit/renderMeeting';

const RECORDING_REQUEST = {
  groupId: TEST_GROUP_ID,
  title: 'Site visit',
  options: DEFAULT_RECORDING_OPTIONS,
};

function rejectRequest() {
  return Promise.reject(new AppError('service-unavailable', 'The server is down'));
}

async function deleteOpenDocument() {
  await pressControl('More');
  await pressControl('Delete document');
  await pressControl('Delete');
}

async function renderLocalRecording() {
  const app = await renderApp({ isOnline: false });
  app.services.fileStore.externalFiles.set('file:///visit.m4a', new Uint8Array(8));
  await act(async () => {
    const documentId = await app.session.recording.importAudio({
      ...RECORDING_REQUEST,
      sourceUri: 'file:///visit.m4a',
      audioFormat: 'm4a',
      durationSec: 3_900,
      startedAt: new Date(),
    });
    app.navigation.navigate('DocumentDetail', { groupId: TEST_GROUP_ID, documentId });
  });
  return app;
}

describe('minutes', () => {
  it('shows the summary with its keywords', async () => {
    await renderMeeting();

    expect(screen.getByTestId('summary')).toHaveTextContent(
      /Launch stays on March 2.launchbudgetbeta$/
    );
  });

  it('shows typed text as its author meant it', async () => {
    await renderMeeting({ document: { body: '**예산(안)**을 3~5명 10~12시 <b>x</b>' } });

    expect(screen.getByText('예산(안)을 3~5명 10~12시 <b>x</b>')).toBeOnTheScreen();
  });

  it('has no tabs and no player for a typed document', async () => {
    await renderMeeting({ document: { recordingId: null, segmentCount: null } });

    expect([...screen.queryAllByRole('tab'), ...screen.queryAllByRole('adjustable')]).toEqual([]);
  });

  it('says that no speech was found', async () => {
    await renderMeeting({ segments: [], document: { body: '## Summary' } });

    expect(screen.getByText('No speech found')).toBeOnTheScreen();
  });

  it('shows the notes that a member added to a silent recording', async () => {
    await renderMeeting({ segments: [], document: { body: '## Summary\nFrom memory' } });

    expect(screen.getByText('From memory')).toBeOnTheScreen();
  });

  it('offers no Edit before the minutes exist', async () => {
    await renderMeeting({ document: { currentVersion: 0 } });

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('shows a recording that is only on this phone as pending', async () => {
    await renderLocalRecording();

    expect(await screen.findByText(/1 hr 5 min/)).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});

describe('player', () => {
  it("plays from the start of a time chip's line", async () => {
    const { services } = await renderMeeting();

    await pressControl('Play from 02:00');

    expect(services.audioOutput.tracks).toMatchObject([{ positionMs: 120_400, isPlaying: true }]);
  });

  it('plays from a bookmark', async () => {
    const { services } = await renderMeeting({ recording: { bookmarks: [35_000] } });

    await pressControl('Bookmarks');
    await pressControl(/Line 3\./);

    expect(services.audioOutput.tracks).toMatchObject([{ positionMs: 35_000, isPlaying: true }]);
  });

  it('changes the speed', async () => {
    const { services } = await renderMeeting();
    await pressControl('Play');

    await pressControl('Speed 1×');
    await pressControl('1.5×', 'radio');

    await waitFor(() => expect(services.audioOutput.lastTrack.rate).toBe(1.5));
  });

  it('lets a screen reader move the scrubber', async () => {
    await renderMeeting();

    await fireEventAsync(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '00:10 of 03:20' });
  });

  it('starts again from the beginning after the end', async () => {
    const { services } = await renderMeeting({ params: { timeMs: 200_000 } });

    await pressControl('Play');

    expect(services.audioOutput.tracks).toMatchObject([{ positionMs: 0, isPlaying: true }]);
  });

  it('releases its audio when another document opens', async () => {
    const { services, navigation } = await renderMeeting();
    await pressControl('Play');

    await act(async () =>
      navigation.dispatch(
        StackActions.push('DocumentDetail', { ...MEETING_KEY, documentId: 'other' })
      )
    );

    expect(services.audioOutput.tracks).toMatchObject([{ isReleased: true }]);
  });

  it('stops and gives the reason when a recording starts', async () => {
    const { services, session } = await renderMeeting();
    await pressControl('Play');

    await act(() => session.recording.recorder.startRecording(RECORDING_REQUEST));

    expect(services.audioOutput.tracks).toMatchObject([{ isReleased: true }]);
    expect(screen.getByText("Audio can't play while you're recording.")).toBeOnTheScreen();
  });

  it('disables Play offline', async () => {
    await renderMeeting({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });

  it('reports audio that cannot be loaded', async () => {
    await renderMeeting();
    mockCallable(createPlaybackUrlCallable, rejectRequest);

    await pressControl('Play');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't play the audio/);
  });
});

describe('deletion', () => {
  it("lets an admin delete another member's document", async () => {
    const deleteDocument = mockCallable(deleteDocumentCallable);
    await renderMeeting({ role: 'admin', document: { ownerId: OTHER_USER_ID } });

    await deleteOpenDocument();

    await waitFor(() => expect(deleteDocument).toHaveBeenCalledWith(MEETING_KEY));
  });

  it('is disabled for a member who is not the owner', async () => {
    await renderMeeting({ role: 'member', document: { ownerId: OTHER_USER_ID } });

    await pressControl('More');

    expect(await screen.findByRole('button', { name: /Delete document/ })).toBeDisabled();
  });

  it('keeps the document open when the server fails', async () => {
    mockCallable(deleteDocumentCallable, rejectRequest);
    await renderMeeting();

    await deleteOpenDocument();

    await screen.findByText(/The service isn't responding/);
    expect(screen.getByRole('heading', { name: MEETING_TITLE })).toBeOnTheScreen();
  });

  it('deletes a recording that is only on this phone while offline', async () => {
    const { services } = await renderLocalRecording();

    await deleteOpenDocument();

    await screen.findByText('Document deleted');
    expect(services.fileStore.files.size).toBe(0);
  });

  it('shows that another member deleted the document', async () => {
    await renderMeeting();

    await act(async () =>
      setServerDocuments({ [`groups/${TEST_GROUP_ID}/documents/meeting`]: null })
    );

    expect(screen.getByText(/no longer available/i)).toBeOnTheScreen();
  });
});
