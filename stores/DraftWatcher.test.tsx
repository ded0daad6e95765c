import { act, screen, waitFor } from '@testing-library/react-native';

import { countDrafts, getDocumentDraftKey } from '~/api/service/drafts';
import { createDocumentMutation } from '~/api/service/versions';
import { NOTE_SUMMARY } from '~/tests/support/noteFixtures';
import { createTestServices } from '~/tests/unit/createTestServices';
import { pressControl } from '~/tests/unit/pressControl';
import { renderApp, setServerDocuments, TEST_USER_ID } from '~/tests/unit/renderApp';
import { NOTE_KEY, renderNote, replaceText } from '~/tests/unit/renderNote';

import { openAccountStorage } from './openSession';

const BANNER_TEXT = "1 change couldn't be saved";

function deleteNote() {
  return act(async () => setServerDocuments({ 'groups/team/documents/note': null }));
}

async function renderEditorWithInput() {
  const app = await renderNote({ route: 'EditDocument' });
  await replaceText(NOTE_SUMMARY, 'Mine');
  return app;
}

function closeEditor({ navigation }) {
  return act(async () => navigation.goBack());
}

/** Launches the app with a stored draft of a document that the server does not have. */
async function launchWithDraft(content, { isOnline = true } = {}) {
  const services = createTestServices({ isOnline });
  const storage = await openAccountStorage(TEST_USER_ID, services);
  const base = { version: 1, title: 'Plan', body: '' };
  await storage.writeValue(getDocumentDraftKey(NOTE_KEY), { ...content, base });
  return renderApp({ services });
}

it('keeps the draft of an existing document', async () => {
  const app = await renderEditorWithInput();

  await closeEditor(app);

  expect(countDrafts(app.session.storage)).toBe(1);
});

it('lists the draft of a deleted document under unsaved changes', async () => {
  await closeEditor(await renderEditorWithInput());

  await deleteNote();
  await pressControl(BANNER_TEXT);

  expect(await screen.findByText(/Mine/)).toBeOnTheScreen();
});

it('leaves nothing on the phone once the user discards that change', async () => {
  const app = await renderEditorWithInput();
  await closeEditor(app);
  await deleteNote();
  await pressControl(BANNER_TEXT);

  await pressControl('Discard');
  await screen.findByText('Discard this change?');
  await pressControl('Discard');

  await waitFor(() => expect(app.listQueuedPayloads()).toEqual([]));
  expect(countDrafts(app.session.storage)).toBe(0);
});

it('leaves the draft to an open editor', async () => {
  const app = await renderEditorWithInput();

  await deleteNote();

  expect(app.listQueuedPayloads()).toEqual([]);
});

it('moves the latest input when the editor closes after the deletion', async () => {
  const app = await renderEditorWithInput();
  await deleteNote();
  await replaceText('Mine', 'Latest');

  await closeEditor(app);

  await screen.findByText(BANNER_TEXT);
  expect(app.listQueuedPayloads()).toMatchObject([{ body: expect.stringContaining('Latest') }]);
});

it('finds a deletion that happened while the app was closed', async () => {
  await launchWithDraft({ title: 'Plan', body: 'Mine' });

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('moves a draft whose title is invalid', async () => {
  await launchWithDraft({ title: '', body: 'Mine' });

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('keeps the draft of a document whose creation is queued', async () => {
  const content = { title: 'Plan', body: 'Mine' };
  const { session, services } = await launchWithDraft(content, { isOnline: false });
  const creation = { ...content, template: 'blank', authorId: TEST_USER_ID, savedAt: new Date() };
  await act(() =>
    session.outbox.enqueueMutation(createDocumentMutation, { ...NOTE_KEY, ...creation })
  );

  await act(async () => services.setIsOnline(true));

  expect(countDrafts(session.storage)).toBe(1);
});
