import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createTypedDocumentData } from '~/dev/seed/typedDocumentData';

import { createNoteVersion, NOTE_SUMMARY } from '../support/noteFixtures';
import { pressControl } from './pressControl';
import { OTHER_USER_ID, renderApp, setServerDocuments, TEST_GROUP_ID } from './renderApp';

export const NOTE_KEY = { groupId: TEST_GROUP_ID, documentId: 'note' };

function createNoteData(summaries, documentFields) {
  const versions = summaries.map((summary) => createNoteVersion(OTHER_USER_ID, summary));
  return createTypedDocumentData(NOTE_KEY, versions, documentFields);
}

/** Renders a screen of a typed document that has one version by another member for each summary. */
export function renderNote({
  route = 'DocumentDetail',
  summaries = [NOTE_SUMMARY],
  document,
  params,
  ...appOptions
} = {}) {
  const documents = createNoteData(summaries, document);
  return renderApp({
    route,
    params: { ...NOTE_KEY, ...params },
    documents,
    ...appOptions,
  });
}

export function setServerSummaries(summaries) {
  return act(async () => setServerDocuments(createNoteData(summaries)));
}

export async function replaceText(oldText, newText) {
  await fireEventAsync.changeText(await screen.findByDisplayValue(oldText), newText);
}

/** Starts and ends on Document detail. */
export async function saveText(oldText, newText) {
  await pressControl('Edit');
  await replaceText(oldText, newText);
  await pressControl('Save');
}
