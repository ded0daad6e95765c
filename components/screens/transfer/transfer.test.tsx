import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { importTranscriptCallable } from '~/api/model/transcriptImport';
import { createNumberedSegments } from '~/tests/support/meetingData';
import { createSilentMp3 } from '~/tests/support/silentAudio';
import { createPickedFile } from '~/tests/unit/createPickedFile';
import { pickDateTime } from '~/tests/unit/pickDateTime';
import { pressControl } from '~/tests/unit/pressControl';
import { mockCallable, renderApp, TEST_GROUP_ID } from '~/tests/unit/renderApp';
import { renderMeeting } from '~/tests/unit/renderMeeting';
import { typeText } from '~/tests/unit/typeText';

const TRANSCRIPT = 'Emma: Shall we start?\nMinsu: Yes.';
const MEETING_DATE = new Date(2020, 0, 6, 10, 30);

function renderImport(options) {
  return renderApp({ route: 'Import', params: { groupId: TEST_GROUP_ID }, ...options });
}

async function chooseFile(services, content, fields) {
  const file = createPickedFile(content, fields);
  services.filePicker.pickFile.mockResolvedValue(file);
  services.fileStore.externalFiles.set(file.uri, Buffer.from(content));
  await pressControl(/^Choose (a|another) file$/);
  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
  return file;
}

describe('Import', () => {
  it('names the cause of a rejection', async () => {
    const { services } = await renderImport();

    await chooseFile(services, '');

    expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
  });

  it("uses the file's modification time as the meeting date", async () => {
    const importTranscript = mockCallable(importTranscriptCallable);
    const { services } = await renderImport();
    await chooseFile(services, TRANSCRIPT, { modifiedAt: MEETING_DATE });

    await pressControl('Import');

    expect(new Date(importTranscript.mock.lastCall[0].startedAt)).toEqual(MEETING_DATE);
  });

  it('keeps an edited date when another file is chosen', async () => {
    const { services } = await renderImport();
    await chooseFile(services, TRANSCRIPT);
    await pickDateTime(services, 'Meeting start', MEETING_DATE);

    await chooseFile(services, TRANSCRIPT);

    expect(screen.getByText('Mon, Jan 6, 2020')).toBeOnTheScreen();
  });

  it('rejects a future meeting date', async () => {
    const { services } = await renderImport();
    await chooseFile(services, TRANSCRIPT);

    await pickDateTime(services, 'Meeting start', addDays(new Date(), 1));
    await pressControl('Import');

    expect(await screen.findByText(/Choose the past date/)).toBeOnTheScreen();
  });

  it('repeats the same request after a network failure', async () => {
    const importTranscript = mockCallable(importTranscriptCallable).mockRejectedValue({
      code: 'functions/internal',
    });
    const { services } = await renderImport();
    await chooseFile(services, TRANSCRIPT);
    await typeText('Title (optional)', 'Kick-off');

    await pressControl('Import');
    await pressControl('Import');

    expect(importTranscript).toHaveBeenNthCalledWith(2, {
      ...importTranscript.mock.calls[0][0],
      title: 'Kick-off',
    });
  });

  it('sends another file under another id', async () => {
    const importTranscript = mockCallable(importTranscriptCallable).mockRejectedValue({
      code: 'functions/internal',
    });
    const { services } = await renderImport();
    await chooseFile(services, TRANSCRIPT);
    await pressControl('Import');

    await chooseFile(services, 'Daniel: Hello.');
    await pressControl('Import');

    const [[firstRequest], [secondRequest]] = importTranscript.mock.calls;
    expect(secondRequest.documentId).not.toBe(firstRequest.documentId);
  });

  it('is disabled offline for a transcript', async () => {
    const { services } = await renderImport({ isOnline: false });

    await chooseFile(services, TRANSCRIPT);

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('lists audio that was imported offline as pending', async () => {
    const { services, navigation } = await renderImport({ isOnline: false });
    await chooseFile(services, createSilentMp3(12_000));

    await pressControl('Import');
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('DocumentDetail'));
    await act(async () => navigation.navigate('GroupHome', { groupId: TEST_GROUP_ID }));

    expect(await screen.findByTestId('document-card')).toHaveTextContent(/12 sec.*Pending/);
  });

  it("deletes the file's copy when the screen closes", async () => {
    const { services } = await renderImport();
    const file = await chooseFile(services, TRANSCRIPT);

    await pressControl('Close');

    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });
});

describe('Export', () => {
  async function exportMeeting(formatName, { includesTranscript = false, ...options } = {}) {
    const { services } = await renderMeeting(options);
    await pressControl('Share');
    if (includesTranscript) {
      await pressControl(/Include transcript/, 'switch');
    }
    await pressControl(formatName);
    return services;
  }

  it('leaves the transcript out by default', async () => {
    const { sharing } = await exportMeeting(/Text/);

    await waitFor(() =>
      expect(sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/Cap the ad budget$/))
    );
  });

  it('prints the transcript when it is included', async () => {
    const { pdfExporter } = await exportMeeting(/PDF/, { includesTranscript: true });

    await waitFor(() =>
      expect(pdfExporter.sharePdf).toHaveBeenCalledWith(
        'March launch plan',
        expect.stringContaining('Line 19.')
      )
    );
  });

  it('shares very long text as a file', async () => {
    const { sharing } = await exportMeeting(/Text/, {
      includesTranscript: true,
      segments: createNumberedSegments(2000),
    });

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
    expect(sharing.shareFile.mock.lastCall[0].name).toBe('March launch plan.txt');
  });
});
