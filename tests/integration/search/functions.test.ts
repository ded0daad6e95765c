import { askQuestionCallable } from '~/api/model/ask';
import { LIMITS } from '~/api/model/limits';
import { searchDocumentsCallable } from '~/api/model/search';
import { getDocumentReference } from '~/functions/src/common/recordingEntities';
import { listCandidates } from '~/functions/src/search/tokenRecords';
import { invokeCallable } from '~/platform/backend';

import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser } from '../../support/createTestUser';
import { describeCallableGuards } from '../../support/describeCallableGuards';
import { NO_FILTER } from '../../support/search/documentFixtures';
import { writeIndexedDocument } from '../../support/search/writeSearchDocument';
import { waitUntil } from '../../support/waitUntil';
import { correctSegment, saveVersion } from './support';

let user;
let groupId;
let documentKey;

beforeAll(async () => {
  user = await createTestUser();
  ({ groupId } = await createTestGroup({ admin: user }));
  documentKey = await writeIndexedDocument(groupId, {
    transcript: ['Hello.', 'The ad budget is final.'],
  });
});

function createSearchRequest(query = 'budget', filter = {}) {
  return { groupId, query, filter: { ...NO_FILTER, ...filter }, cursor: null };
}

function createAskRequest(question = 'What is the ad budget?') {
  return { groupId, question, language: 'en' };
}

function updateDocument(fields) {
  return getDocumentReference(groupId, documentKey.documentId).update(fields);
}

describeCallableGuards(searchDocumentsCallable, { getRequest: createSearchRequest });
describeCallableGuards(askQuestionCallable, { getRequest: createAskRequest });

describe('searchDocuments', () => {
  it('finds a document in a date range', async () => {
    const dateRange = { startAt: new Date(0), endAt: new Date() };

    const page = await invokeCallable(
      user.backend,
      searchDocumentsCallable,
      createSearchRequest('budget', { dateRange })
    );

    expect(page).toMatchObject({
      results: [{ documentId: documentKey.documentId }],
      nextCursor: null,
    });
  });

  it.each([
    ['a blank query', { query: '  ' }],
    ['a query over the length limit', { query: '가'.repeat(LIMITS.searchQueryLength + 1) }],
    ['a malformed cursor', { cursor: 'a/b' }],
  ])('rejects %s', async (_description, fields) => {
    const response = invokeCallable(user.backend, searchDocumentsCallable, {
      ...createSearchRequest(),
      ...fields,
    });

    await expect(response).rejects.toMatchObject({ code: 'invalid-input' });
  });
});

describe('askQuestion', () => {
  it('answers with a citation', async () => {
    const { answer } = await invokeCallable(user.backend, askQuestionCallable, createAskRequest());

    expect(answer.citations).toMatchObject([{ ...documentKey, segmentIndex: 1 }]);
  });

  it('rejects a question over the length limit', async () => {
    const request = createAskRequest('가'.repeat(LIMITS.questionLength + 1));

    await expect(invokeCallable(user.backend, askQuestionCallable, request)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});

describe('startIndexing', () => {
  it.each([
    ['version', () => saveVersion(documentKey, { body: 'Busan' }), 'busan', {}],
    ['transcript', () => correctSegment(documentKey, 0, { text: '한빛기획' }), '한빛', {}],
    ['keywords', () => updateDocument({ keywords: ['리텐션'] }), '리텐션', {}],
    ['project', () => updateDocument({ projectId: 'app' }), 'budget', { projectId: 'app' }],
    ['tags', () => updateDocument({ tagIds: ['ads'] }), 'budget', { tagId: 'ads' }],
  ])(
    'updates the index after a change of the %s',
    async (_description, changeDocument, query, filter) => {
      await changeDocument();

      const candidate = await waitUntil(
        async () => (await listCandidates(createSearchRequest(query, filter), 1))[0]
      );

      expect(candidate.documentId).toBe(documentKey.documentId);
    }
  );
});
