import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { searchDocumentsCallable } from '~/api/model/search';
import { createDocument } from '~/tests/support/search/documentFixtures';
import { mockCallable, renderApp, setServerDocuments, TEST_GROUP_ID } from '~/tests/unit/renderApp';

const DOCUMENTS_PATH = `groups/${TEST_GROUP_ID}/documents`;

const DOCUMENTS = {
  [`${DOCUMENTS_PATH}/plan`]: createDocument({
    title: 'Plan',
    body: 'The **budget**',
    createdAt: new Date(0),
  }),
  [`${DOCUMENTS_PATH}/sync`]: createDocument({ title: 'Sync' }),
};

const TRANSCRIPT_RESULT = {
  documentId: 'sync',
  title: 'Sync',
  template: 'minutes',
  createdAt: new Date(),
  snippet: { source: 'transcript', text: 'Cap the budget.', segmentIndex: 8, startMs: 65_000 },
};

function mockSearch(results = [TRANSCRIPT_RESULT]) {
  return mockCallable(searchDocumentsCallable, () => ({ results, nextCursor: null }));
}

async function typeQuery(query) {
  await fireEventAsync.changeText(await screen.findByPlaceholderText(/^Search/), query);
}

async function renderSearch(query, options = {}) {
  const app = await renderApp({
    route: 'GroupHome',
    params: { groupId: TEST_GROUP_ID },
    documents: DOCUMENTS,
    ...options,
  });
  await typeQuery(query);
  return app;
}

describe('Search results', () => {
  it('highlights a cached match offline', async () => {
    await renderSearch('BUDG', { isOnline: false });

    expect(await screen.findByTestId('highlight')).toHaveTextContent('budg');
  });

  it('adds a newer server result below the cached one', async () => {
    mockSearch();
    await renderSearch('budget');

    await screen.findByText('2 documents');

    const [firstResult, secondResult] = screen.getAllByTestId('search-result');
    expect(firstResult).toHaveTextContent(/Plan/);
    expect(secondResult).toHaveTextContent(/Sync.*Cap the budget.*01:05/);
  });

  it('keeps a server result that still matches while the next query loads', async () => {
    const searchDocuments = mockSearch();
    await renderSearch('ca');
    await screen.findByText('1 document');
    searchDocuments.mockReturnValue(new Promise(() => undefined));

    await typeQuery('cap');

    expect(screen.getByTestId('highlight')).toHaveTextContent('Cap');
  });

  it('ignores a late response to an earlier query', async () => {
    let resolveFirstPage;
    const searchDocuments = mockSearch([]).mockReturnValueOnce(
      new Promise((resolve) => (resolveFirstPage = resolve))
    );
    await renderSearch('cap');
    await waitFor(() => expect(searchDocuments).toHaveBeenCalled());
    await typeQuery('venue');
    await screen.findByText('No results for “venue”');

    await act(async () => resolveFirstPage({ results: [TRANSCRIPT_RESULT], nextCursor: null }));

    expect(screen.getByText('No results for “venue”')).toBeOnTheScreen();
  });

  it('continues after an empty page that has a cursor', async () => {
    const searchDocuments = mockSearch().mockReturnValueOnce({ results: [], nextCursor: '1-plan' });
    await renderSearch('cap');

    await screen.findByText('1 document');

    expect(searchDocuments).toHaveBeenLastCalledWith(expect.objectContaining({ cursor: '1-plan' }));
  });

  it('opens a transcript match at its line', async () => {
    mockSearch();
    const { navigation } = await renderSearch('cap');

    await fireEventAsync.press(await screen.findByTestId('search-result'));

    expect(navigation.getCurrentRoute().params).toMatchObject({
      documentId: 'sync',
      segmentIndex: 8,
    });
  });

  it('drops a server result that was deleted after it was opened', async () => {
    mockSearch();
    const { navigation } = await renderSearch('cap');
    await fireEventAsync.press(await screen.findByTestId('search-result'));

    await act(async () => setServerDocuments({ [`${DOCUMENTS_PATH}/sync`]: null }));
    await act(async () => navigation.goBack());

    expect(await screen.findByText('No results for “cap”')).toBeOnTheScreen();
  });

  it('retries a failed server search', async () => {
    mockSearch().mockRejectedValueOnce({ code: 'functions/internal' });
    await renderSearch('budget');

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('2 documents')).toBeOnTheScreen();
  });

  it('explains the length limit of a query', async () => {
    await renderSearch('가'.repeat(101));

    expect(screen.getByText('Use at most 100 characters.')).toBeOnTheScreen();
  });
});

describe('Related documents', () => {
  function renderDetail(linkCount) {
    const entries = range(linkCount).flatMap((index) => [
      [`${DOCUMENTS_PATH}/related-${index}`, createDocument({ title: `Meeting ${index}` })],
      [
        `${DOCUMENTS_PATH}/plan/links/related-${index}`,
        { fromId: 'plan', toId: `related-${index}`, score: 0.8 + index / 100 },
      ],
    ]);
    return renderApp({
      route: 'DocumentDetail',
      params: { groupId: TEST_GROUP_ID, documentId: 'plan' },
      documents: { ...DOCUMENTS, ...Object.fromEntries(entries) },
    });
  }

  it('lists the five most similar documents', async () => {
    await renderDetail(6);

    const titles = (await screen.findAllByText(/^Meeting \d/)).map(({ props }) => props.children);

    expect(titles).toEqual(['Meeting 5', 'Meeting 4', 'Meeting 3', 'Meeting 2', 'Meeting 1']);
  });

  it('opens a related document above the current one', async () => {
    const { navigation } = await renderDetail(1);

    await fireEventAsync.press(await screen.findByText('Meeting 0'));

    const documentIds = navigation.getRootState().routes.map(({ params }) => params?.documentId);
    expect(documentIds.slice(-2)).toEqual(['plan', 'related-0']);
  });

  it('has no section without links', async () => {
    await renderDetail(0);

    await screen.findByText('Plan');

    expect(screen.queryByText('Related documents')).toBeNull();
  });
});
