import { act, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '~/api/model/errors';
import { saveVersionMutation } from '~/api/service/versions';
import { createNoteBody, NOTE_SUMMARY } from '~/tests/support/noteFixtures';
import { pressControl } from '~/tests/unit/pressControl';
import { renderNote, saveText, setServerSummaries } from '~/tests/unit/renderNote';

const SUMMARIES = [NOTE_SUMMARY, 'Launch stays on April 2.'];
const CHANGE_LABEL = 'Launch stays on (Removed: March)(Added: April) 2.';

const sendSave = jest.spyOn(saveVersionMutation, 'sendMutation');

function refuseNextSave(errorCode) {
  sendSave.mockRejectedValueOnce(new AppError(errorCode, 'The test refuses the save'));
}

describe('history', () => {
  it('lists the author and the edited sections of each version, newest first', async () => {
    await renderNote({ route: 'VersionHistory', summaries: SUMMARIES });

    const [newestRow, oldestRow] = await screen.findAllByRole('button', { name: /Version \d/ });

    expect(newestRow).toHaveTextContent(/Version 2.*Current.*Minsu.*Edited Summary/);
    expect(oldestRow).toHaveTextContent(/Version 1.*Minsu.*First version/);
  });

  it('opens a queued version', async () => {
    await renderNote({ isOnline: false });
    await saveText(...SUMMARIES);

    await pressControl('History');
    await pressControl('Version 2');

    expect(await screen.findByLabelText(CHANGE_LABEL)).toBeOnTheScreen();
  });
});

describe('a version', () => {
  function renderVersion(version) {
    return renderNote({ route: 'VersionDetail', summaries: SUMMARIES, params: { version } });
  }

  it('shows its changes', async () => {
    await renderVersion(2);

    expect(await screen.findByLabelText(CHANGE_LABEL)).toBeOnTheScreen();
  });

  it('shows its full text', async () => {
    await renderVersion(2);

    await pressControl('Full text', 'tab');

    expect(screen.getByText('Invite testers')).toBeOnTheScreen();
  });

  it('cannot be restored while it is current', async () => {
    await renderVersion(2);
    await screen.findByText('Current');

    expect(screen.queryByRole('button', { name: 'Restore this version' })).toBeNull();
  });

  it('is restored as a save on the current version', async () => {
    const { listQueuedPayloads } = await renderVersion(1);

    await pressControl('Restore this version');
    await pressControl('Restore');

    await waitFor(() =>
      expect(listQueuedPayloads()).toMatchObject([
        { body: createNoteBody(), base: { version: 2 }, restoredFromVersion: 1 },
      ])
    );
  });
});

describe('a confirmed save that the server has not copied yet', () => {
  let app;

  beforeEach(async () => {
    app = await renderNote();
    sendSave.mockResolvedValueOnce();
    await saveText(NOTE_SUMMARY, 'Mine');
    await act(() => app.session.outbox.flushEntries());
  });

  it('stays on screen', () => {
    expect(screen.getByText('Mine')).toBeOnTheScreen();
  });

  it('is the base of the next save', async () => {
    await saveText('Mine', 'Mine again');

    expect(app.listQueuedPayloads().at(-1).base.version).toBe(2);
  });
});

describe('a refused save', () => {
  beforeEach(async () => {
    await renderNote();
    refuseNextSave('permission-denied');
    await saveText(NOTE_SUMMARY, 'Mine');
    await screen.findByText("1 change couldn't be saved");
  });

  it('loses its badge', () => {
    expect(screen.queryByText('Pending')).toBeNull();
  });

  it('keeps its text', async () => {
    await pressControl("1 change couldn't be saved");

    expect(await screen.findByText(/Summary\sMine/)).toBeOnTheScreen();
  });
});

it("keeps the user's text in an open editor when their queued save conflicts", async () => {
  const { services, session } = await renderNote({ isOnline: false });
  await saveText(NOTE_SUMMARY, 'Mine');
  await pressControl('Edit');
  refuseNextSave('version-conflict');
  await setServerSummaries(SUMMARIES);

  await act(async () => services.setIsOnline(true));
  await act(() => session.outbox.flushEntries());

  expect(screen.getByDisplayValue('Mine')).toBeOnTheScreen();
});

describe('a conflict while two queued saves are replayed', () => {
  let app;

  beforeEach(async () => {
    app = await renderNote({ isOnline: false });
    await saveText(NOTE_SUMMARY, 'First');
    await saveText('First', 'Second');
    refuseNextSave('version-conflict');
    await setServerSummaries(SUMMARIES);
    await act(async () => app.services.setIsOnline(true));
    await screen.findByText('Another version was saved first');
  });

  it("shows the other member's change and the user's final text", async () => {
    expect(await screen.findByLabelText(CHANGE_LABEL)).toBeOnTheScreen();
    expect(screen.getByLabelText('(Added: Second)')).toBeOnTheScreen();
  });

  it("queues the final text after the other member's version when it is kept", async () => {
    await pressControl('Keep mine as new version');

    expect(app.listQueuedPayloads()).toMatchObject([
      { body: createNoteBody('Second'), base: { version: 2, body: createNoteBody(SUMMARIES[1]) } },
    ]);
  });

  it('removes both saves when it is discarded', async () => {
    await pressControl('Discard mine');
    await pressControl('Discard');

    await waitFor(() => expect(app.listQueuedPayloads()).toEqual([]));
  });

  it('can be reopened from the document', async () => {
    await pressControl('Close');
    await pressControl('Compare and choose');

    expect(await screen.findByLabelText(CHANGE_LABEL)).toBeOnTheScreen();
  });

  it('must be resolved before another edit', async () => {
    await pressControl('Close');
    await pressControl('Edit');

    expect(await screen.findByText(/before you edit again/)).toBeOnTheScreen();
  });
});
