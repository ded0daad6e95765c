import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { LIMITS } from '~/api/model/limits';
import { createNoteBody, NOTE_SUMMARY, NOTE_TITLE } from '~/tests/support/noteFixtures';
import { pressControl } from '~/tests/unit/pressControl';
import { setServerDocuments } from '~/tests/unit/renderApp';
import {
  NOTE_KEY,
  renderNote,
  replaceText,
  saveText,
  setServerSummaries,
} from '~/tests/unit/renderNote';
import { typeText } from '~/tests/unit/typeText';

const TIMED_POINT = 'Cap the [ad] budget';
const LAST_POINT = 'Invite testers';
const BACKSPACE_EVENT = { nativeEvent: { key: 'Backspace' }, preventDefault() {} };

function listValues(label) {
  return screen.getAllByLabelText(label).map(({ props }) => props.value);
}

function renderEditor(options) {
  return renderNote({ route: 'EditDocument', ...options });
}

async function renderWithKeptDraft() {
  const app = await renderNote();
  await pressControl('Edit');
  await replaceText(NOTE_SUMMARY, 'Draft');
  await act(async () => app.navigation.goBack());
  return app;
}

describe('saving', () => {
  it('shows the saved text as pending', async () => {
    await renderNote({ isOnline: false });

    await saveText(NOTE_SUMMARY, '**3~5** [12:30]');

    expect(await screen.findByText('**3~5** [12:30]')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('bases a second save on the queued one', async () => {
    const { listQueuedPayloads } = await renderNote({ isOnline: false });

    await saveText(NOTE_SUMMARY, 'First');
    await saveText('First', 'Second');

    expect(listQueuedPayloads()[1].base).toMatchObject({
      version: 2,
      body: createNoteBody('First'),
    });
  });

  it('is disabled until something changes', async () => {
    await renderEditor();

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it.each([
    ['an empty title', NOTE_TITLE, ' ', 'Give the document a title.'],
    ['a long title', NOTE_TITLE, 'a'.repeat(LIMITS.titleLength + 1), /at most 200/],
    ['a long body', NOTE_SUMMARY, 'a'.repeat(LIMITS.documentBodyLength), /too long/],
  ])('explains %s and queues nothing', async (_description, oldText, newText, expectedMessage) => {
    const { listQueuedPayloads } = await renderEditor();

    await replaceText(oldText, newText);
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(listQueuedPayloads()).toEqual([]);
  });

  it('keeps the input when the save cannot be stored', async () => {
    const { session } = await renderEditor();
    jest.spyOn(session.outbox, 'enqueueMutation').mockRejectedValue(new Error('The disk is full'));

    await replaceText(NOTE_SUMMARY, 'Mine');
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Mine')).toBeOnTheScreen();
  });
});

describe('points and sections', () => {
  beforeEach(() => renderEditor());

  it('splits a point at the caret on Return', async () => {
    const input = await screen.findByDisplayValue(LAST_POINT);

    await fireEventAsync(input, 'selectionChange', {
      nativeEvent: { selection: { start: 6, end: 7 } },
    });
    await fireEventAsync(input, 'submitEditing', { nativeEvent: { text: LAST_POINT } });

    expect(listValues('Point')).toEqual([TIMED_POINT, 'Invite', 'testers']);
  });

  it('removes an empty point on Backspace', async () => {
    await pressControl('Add a point to Decisions');

    await fireEventAsync(screen.getByDisplayValue(''), 'keyPress', BACKSPACE_EVENT);

    expect(listValues('Point')).toEqual([TIMED_POINT, LAST_POINT]);
  });

  it('keeps a point when the Backspace that emptied it is reported afterwards', async () => {
    const input = await screen.findByDisplayValue(LAST_POINT);
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    await fireEventAsync.changeText(input, '');
    await fireEventAsync(input, 'keyPress', BACKSPACE_EVENT);
    nowSpy.mockRestore();

    expect(listValues('Point')).toEqual([TIMED_POINT, '']);
  });

  it('restores a deleted point with its time on Undo', async () => {
    await fireEventAsync(await screen.findByDisplayValue(TIMED_POINT), 'focus');
    await pressControl('Delete point');
    expect(screen.queryByText('12:58')).toBeNull();

    await pressControl('Undo');

    expect(screen.getByText('12:58')).toBeOnTheScreen();
  });

  it('moves a section from its menu', async () => {
    await pressControl('Options for Decisions');
    await pressControl('Move up');

    await waitFor(() => expect(listValues('Section name')).toEqual(['Decisions', 'Summary']));
  });

  it('deletes a section with content after a confirmation', async () => {
    await pressControl('Options for Decisions');
    await pressControl('Delete section');
    await pressControl('Delete');

    await waitFor(() => expect(listValues('Section name')).toEqual(['Summary']));
  });
});

describe('a draft', () => {
  it('is restored when the editor opens again', async () => {
    await renderWithKeptDraft();

    await pressControl('Edit');

    expect(await screen.findByDisplayValue('Draft')).toBeOnTheScreen();
  });

  it('keeps its base version when the document changes', async () => {
    const { listQueuedPayloads } = await renderWithKeptDraft();
    await setServerSummaries([NOTE_SUMMARY, 'Theirs']);

    await pressControl('Edit');
    await pressControl('Save');

    expect(listQueuedPayloads()).toMatchObject([{ base: { version: 1 } }]);
  });

  it('follows a later version that has the content of its base', async () => {
    const { listQueuedPayloads } = await renderWithKeptDraft();
    await setServerSummaries([NOTE_SUMMARY, 'Theirs', NOTE_SUMMARY]);

    await pressControl('Edit');
    await pressControl('Save');

    expect(listQueuedPayloads()).toMatchObject([{ base: { version: 3 } }]);
  });

  it('is removed by a save', async () => {
    const { session } = await renderWithKeptDraft();

    await saveText('Draft', 'Final');

    expect(session.storage.listKeys('documentDrafts/')).toEqual([]);
  });

  it('can be discarded', async () => {
    const { session } = await renderWithKeptDraft();

    await pressControl('Edit');
    await pressControl('Discard draft');
    await pressControl('Discard');

    expect(await screen.findByDisplayValue(NOTE_SUMMARY)).toBeOnTheScreen();
    await waitFor(() => expect(session.storage.listKeys('documentDrafts/')).toEqual([]));
  });
});

describe('the open document', () => {
  it('replaces the input while nothing has been typed', async () => {
    await renderEditor();

    await setServerSummaries([NOTE_SUMMARY, 'Theirs']);

    expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
  });

  it('leaves the input to copy when it is deleted', async () => {
    await renderEditor();
    await replaceText(NOTE_SUMMARY, 'Mine');

    await act(async () => setServerDocuments({ 'groups/team/documents/note': null }));

    expect(screen.getByDisplayValue('Mine')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy my text' })).toBeOnTheScreen();
  });

  it('cannot be edited before its minutes exist', async () => {
    await renderEditor({ document: { currentVersion: 0 } });

    expect(await screen.findByText('Not ready to edit')).toBeOnTheScreen();
  });
});

describe('a document that is created offline', () => {
  let app;

  beforeEach(async () => {
    app = await renderNote({ route: 'GroupHome', isOnline: false });
    await act(async () =>
      app.navigation.navigate('NewDocument', { groupId: NOTE_KEY.groupId, template: 'brainstorm' })
    );
    await typeText('Title', 'Ideas');
    await pressControl('Save');
  });

  it('has the sections of its template', () => {
    expect(app.listQueuedPayloads()).toMatchObject([
      { body: '## Summary\n\n## Ideas by theme\n\n## Shortlist' },
    ]);
  });

  it('is listed as pending', async () => {
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Ideas' })).toHaveTextContent(/Pending/);
  });

  it('can be edited before it is sent', async () => {
    await saveText('Ideas', 'Better ideas');

    expect(await screen.findByRole('heading', { name: 'Better ideas' })).toBeOnTheScreen();
  });
});
