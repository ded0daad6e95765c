import { chunk, range } from 'es-toolkit';

import { getDocumentReference } from '~/functions/src/common/recordingEntities';
import { MAX_TOKEN_COUNT } from '~/functions/src/search/tokenRecords';

import { countDocumentReads } from '../../support/search/countDocumentReads';
import { selectDatabaseWithoutTriggers } from '../../support/search/selectDatabaseWithoutTriggers';
import { listIndexRecords } from '../../support/search/writeSearchDocument';
import {
  addDocument,
  createMembership,
  deleteDocument,
  removeMembership,
  searchIds,
  searchPage,
} from './support';

selectDatabaseWithoutTriggers();

describe('matching', () => {
  let member;

  beforeAll(async () => {
    member = await createMembership();
    await addDocument(member, {
      id: 'launch',
      title: '출시 계획',
      body: '## Decisions\n\n- Cap the **Budget** for [ads](https://example.com) [12:58]',
      keywords: ['리텐션'],
      transcript: ['안녕하세요.', { text: '광고예산을 줄여요.', translation: 'We spend less.' }],
    });
    await addDocument(member, {
      id: 'other',
      title: 'Picnic',
      body: 'Bring a bud, fudge and get v2.0',
    });
  });

  it.each([
    ['the title', '출시'],
    ['a prefix in the body', 'budg'],
    ['a keyword', '리텐션'],
    ['part of a compound in the transcript', '예산'],
    ['one syllable', '줄'],
    ['a decomposed query', '예산'.normalize('NFD')],
    ['a translation', 'SPEND'],
    ['words in different lines', '계획 cap 안녕 less'],
  ])('finds a document by %s', async (_description, query) => {
    expect(await searchIds(member, query)).toEqual(['launch']);
  });

  it('treats punctuation as literal', async () => {
    expect(await searchIds(member, '2.0')).toEqual(['other']);
  });

  it('drops a candidate that has every token but not the word', async () => {
    expect(await searchIds(member, 'budget')).toEqual(['launch']);
  });

  it('requires every word in one document', async () => {
    expect(await searchIds(member, '예산 picnic')).toEqual([]);
  });

  it.each(['##', '**', 'example.com', '12:58'])(
    'does not match the Markdown syntax %s',
    async (query) => {
      expect(await searchIds(member, query)).toEqual([]);
    }
  );

  it('returns a body snippet as plain text', async () => {
    const { results } = await searchPage(member, 'budget');

    expect(results[0].snippet).toMatchObject({
      text: 'Cap the Budget for ads',
      segmentIndex: null,
    });
  });

  it('returns the position of a transcript match', async () => {
    const { results } = await searchPage(member, '예산');

    expect(results[0].snippet).toEqual({
      source: 'transcript',
      text: '광고예산을 줄여요.',
      segmentIndex: 1,
      startMs: 5_000,
    });
  });
});

describe('filters', () => {
  const [march, april, may] = [2, 3, 4].map((monthIndex) => new Date(2027, monthIndex));
  let member;

  beforeAll(async () => {
    member = await createMembership();
    const title = 'Budget';
    await addDocument(member, { id: 'march', title, createdAt: march, projectId: 'app' });
    await addDocument(member, {
      id: 'april',
      title,
      createdAt: april,
      projectId: 'app',
      tagIds: ['1-ads'],
    });
    await addDocument(member, { id: 'may', title, createdAt: may, tagIds: ['1-ads', 'beta'] });
  });

  it.each([
    ['nothing', {}, ['may', 'april', 'march']],
    ['project', { projectId: 'app' }, ['april', 'march']],
    ['tag', { tagId: '1-ads' }, ['may', 'april']],
    ['project and tag', { projectId: 'app', tagId: '1-ads' }, ['april']],
    ['a half-open date range', { dateRange: { startAt: april, endAt: may } }, ['april']],
    ['a reversed date range', { dateRange: { startAt: may, endAt: march } }, []],
  ])('filters by %s', async (_description, filter, expectedIds) => {
    expect(await searchIds(member, 'budget', filter)).toEqual(expectedIds);
  });
});

describe('paging', () => {
  it('returns each document once, also among those with one date', async () => {
    const member = await createMembership();
    const ids = range(10, 35).map((number) => `document-${number}`);
    await Promise.all(
      ids.map((id) => addDocument(member, { id, title: 'Budget', createdAt: new Date(0) }))
    );

    expect(await searchIds(member, 'budget')).toEqual(ids);
  });

  describe('with transcripts of 50 pages', () => {
    const ids = ['a', 'b', 'c', 'd', 'e'];
    let member;

    beforeAll(async () => {
      member = await createMembership();
      const transcript = [...Array(9_999).fill('네.'), '예산은 그대로예요.'];
      for (const id of ids) {
        await addDocument(member, { id, transcript, createdAt: new Date(0) });
      }
    });

    it('reads at most 200 documents for a page', async () => {
      const readCount = await countDocumentReads(() => searchPage(member, '예산'));

      expect(readCount).toBeGreaterThan(50);
      expect(readCount).toBeLessThanOrEqual(200);
    });

    it('continues after a page that the read limit ended', async () => {
      expect(await searchIds(member, '예산')).toEqual(ids);
    });
  });
});

/** Returns a transcript with `wordCount` distinct bigrams of 200 distinct syllables. */
function createVariedTranscript(wordCount: number) {
  const words = range(wordCount).map((index) =>
    String.fromCharCode(0xac00 + (index % 200), 0xac00 + Math.floor(index / 200))
  );
  return chunk(words, 500).map((lineWords) => ({ text: '가', translation: lineWords.join(' ') }));
}

describe('a document with MAX_TOKEN_COUNT n-grams', () => {
  it('stores every token', async () => {
    const transcript = createVariedTranscript(MAX_TOKEN_COUNT - 200);
    const documentKey = await addDocument(await createMembership(), { title: '가', transcript });

    const { tokens } = (await listIndexRecords(documentKey)).find((record) => record.tokens);

    expect(Object.keys(tokens)).toHaveLength(MAX_TOKEN_COUNT);
  });
});

describe('a document with more than MAX_TOKEN_COUNT n-grams', () => {
  let member;
  let documentKey;

  beforeAll(async () => {
    member = await createMembership();
    documentKey = await addDocument(member, {
      transcript: createVariedTranscript(MAX_TOKEN_COUNT),
    });
  });

  it('stores no tokens', async () => {
    const records = await listIndexRecords(documentKey);

    expect(records).toContainEqual(expect.objectContaining({ tokens: {}, hasTokenOverflow: true }));
  });

  it('is found by a word that it contains', async () => {
    expect(await searchIds(member, '가각')).toEqual([documentKey.documentId]);
  });

  it('is not found by another word', async () => {
    expect(await searchIds(member, '예산')).toEqual([]);
  });
});

describe('access', () => {
  it('rejects a removed member', async () => {
    const member = await createMembership();
    await addDocument(member, { title: 'Budget' });
    await removeMembership(member);

    await expect(searchPage(member, 'budget')).rejects.toMatchObject({ code: 'not-member' });
  });

  it("returns nothing from the user's other group", async () => {
    const member = await createMembership();
    await addDocument(await createMembership(member.userId), { title: 'Budget' });

    expect(await searchIds(member, 'budget')).toEqual([]);
  });

  it('returns nothing from a deleted document', async () => {
    const member = await createMembership();
    await deleteDocument(await addDocument(member, { transcript: ['The budget is final.'] }));

    expect(await searchIds(member, 'budget')).toEqual([]);
  });

  it('returns nothing from a deleted document whose index records still exist', async () => {
    const member = await createMembership();
    const { documentId } = await addDocument(member, { title: 'Budget' });
    await getDocumentReference(member.groupId, documentId).delete();

    expect(await searchIds(member, 'budget')).toEqual([]);
  });
});
