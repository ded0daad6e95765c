import { subHours } from 'date-fns';
import { range } from 'es-toolkit';
import { TaskQueue } from 'firebase-admin/functions';

import { getTombstoneReference, requireDocument } from '~/functions/src/common/recordingEntities';
import { indexDocument } from '~/functions/src/search/indexDocument';
import { resumePendingIndexes } from '~/functions/src/search/resumePendingIndexes';
import { startIndexing } from '~/functions/src/search/startIndexing';
import { getTokenRecordReference } from '~/functions/src/search/tokenRecords';

import { selectDatabaseWithoutTriggers } from '../../support/search/selectDatabaseWithoutTriggers';
import { listIndexRecords, writeSearchDocument } from '../../support/search/writeSearchDocument';
import {
  addDocument,
  correctSegment,
  createClients,
  createMembership,
  deleteDocument,
  saveVersion,
  searchIds,
} from './support';

selectDatabaseWithoutTriggers();

const LONG_TRANSCRIPT = range(60).map((index) => `This is line ${index}.`);

let member;
let clients;

beforeEach(async () => {
  member = await createMembership();
  clients = createClients();
});

async function listPassageLines(documentKey) {
  return (await listIndexRecords(documentKey)).flatMap((record) => record.lines ?? []);
}

async function listPassageTexts(documentKey) {
  return (await listPassageLines(documentKey)).map(({ text }) => text);
}

function getEmbeddedTexts() {
  return clients.embedTexts.mock.calls.flatMap(([texts]) => texts);
}

/** Makes the next embedding request run `operation` before it returns. */
function runDuringEmbedding(operation) {
  clients.embedTexts.mockImplementationOnce(async (texts) => {
    await operation();
    return createClients().embedTexts(texts);
  });
}

async function backdatePendingSince({ groupId, documentId }, hourCount) {
  const tokenRecord = await getTokenRecordReference(
    await requireDocument(groupId, documentId)
  ).get();
  await tokenRecord.ref.update({
    pendingSince: subHours(tokenRecord.get('pendingSince').toDate(), hourCount),
  });
}

describe('indexDocument', () => {
  it('stores a passage with its time range and embedding', async () => {
    const documentKey = await addDocument(member, { transcript: ['Hello.', 'Goodbye.'] });

    const passage = (await listIndexRecords(documentKey)).find((record) => record.embedding);

    expect(passage).toMatchObject({ startMs: 0, endMs: 10_000 });
    expect(passage.embedding.toArray()).toHaveLength(1024);
  });

  it('replaces the text of the previous version', async () => {
    const documentKey = await addDocument(member, { body: 'Meet in Seoul.' });

    await saveVersion(documentKey, { body: 'Meet in Busan.' });
    await indexDocument(documentKey, clients);

    expect(await listPassageTexts(documentKey)).toEqual(['Meet in Busan.']);
  });

  it('embeds only the overview and the edited section of a new version', async () => {
    const body = '## Venue\nSeoul\n## Budget\n';
    const documentKey = await addDocument(member, {
      title: 'Plan',
      body: `${body}Ten`,
      transcript: LONG_TRANSCRIPT,
    });

    await saveVersion(documentKey, { body: `${body}Twelve` });
    await indexDocument(documentKey, clients);

    expect(getEmbeddedTexts()).toEqual(['Plan\nSeoul\nTwelve', 'Plan\nBudget\nTwelve']);
  });

  it('embeds only the passage of a corrected segment', async () => {
    const documentKey = await addDocument(member, { transcript: LONG_TRANSCRIPT });

    await correctSegment(documentKey, 30, { text: 'Hanbit is the agency.' });
    await indexDocument(documentKey, clients);

    expect(getEmbeddedTexts()).toEqual([expect.stringContaining('Hanbit is the agency.')]);
  });

  it('stores a changed speaker without embedding', async () => {
    const documentKey = await addDocument(member, { transcript: ['Hello.', 'Goodbye.'] });

    await correctSegment(documentKey, 0, { speakerLabel: 'SPK1' });
    await indexDocument(documentKey, clients);

    expect((await listPassageLines(documentKey))[0].speakerLabel).toBe('SPK1');
    expect(getEmbeddedTexts()).toEqual([]);
  });

  it('changes nothing on a duplicate delivery', async () => {
    const documentKey = await addDocument(member, { body: 'Notes', transcript: LONG_TRANSCRIPT });
    const expectedRecords = await listIndexRecords(documentKey);

    await indexDocument(documentKey, clients);

    expect(await listIndexRecords(documentKey)).toEqual(expectedRecords);
    expect(getEmbeddedTexts()).toEqual([]);
  });

  it('stores each passage once for concurrent deliveries', async () => {
    const documentKey = await writeSearchDocument(member.groupId, { body: 'Meet in Seoul.' });

    await Promise.all(range(3).map(() => indexDocument(documentKey, clients)));

    expect(await listPassageTexts(documentKey)).toEqual(['Meet in Seoul.']);
  });

  it('does not let a slow run overwrite a newer version', async () => {
    const documentKey = await writeSearchDocument(member.groupId, { body: 'Meet in Seoul.' });
    runDuringEmbedding(async () => {
      await saveVersion(documentKey, { body: 'Meet in Busan.' });
      await indexDocument(documentKey, createClients());
    });

    await indexDocument(documentKey, clients);

    expect(await listPassageTexts(documentKey)).toEqual(['Meet in Busan.']);
  });

  it('leaves no record of a document that is deleted during a run', async () => {
    const documentKey = await writeSearchDocument(member.groupId, { body: 'Meet in Seoul.' });
    runDuringEmbedding(() => deleteDocument(documentKey));

    await indexDocument(documentKey, clients);

    expect(await listIndexRecords(documentKey)).toEqual([]);
  });

  it('writes nothing for a document with a tombstone', async () => {
    const documentKey = await writeSearchDocument(member.groupId, { body: 'Meet in Seoul.' });
    await getTombstoneReference(member.groupId, documentKey.documentId).create({});

    await indexDocument(documentKey, clients);

    expect(await listIndexRecords(documentKey)).toEqual([]);
  });
});

describe('a version saved during an embedding outage', () => {
  let documentKey;

  async function saveDuringOutage() {
    const savedKey = await addDocument(member, { body: 'Meet in Seoul.' });
    await saveVersion(savedKey, { body: 'Meet in Busan.' });
    clients.embedTexts.mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await expect(indexDocument(savedKey, clients)).rejects.toThrow('ECONNREFUSED');
    return savedKey;
  }

  beforeEach(async () => {
    documentKey = await saveDuringOutage();
  });

  it('is found by keyword search', async () => {
    expect(await searchIds(member, 'busan')).toEqual([documentKey.documentId]);
  });

  it('keeps no passage of the previous version', async () => {
    expect(await listPassageTexts(documentKey)).toEqual([]);
  });

  it('is embedded by resumePendingIndexes', async () => {
    await backdatePendingSince(documentKey, 1);

    await resumePendingIndexes(clients);

    expect(await listPassageTexts(documentKey)).toEqual(['Meet in Busan.']);
  });

  it('is embedded although an earlier pending document fails again', async () => {
    await backdatePendingSince(await saveDuringOutage(), 2);
    await backdatePendingSince(documentKey, 1);
    clients.embedTexts.mockRejectedValueOnce(new Error('Status 500'));

    await resumePendingIndexes(clients);

    expect(await listPassageTexts(documentKey)).toEqual(['Meet in Busan.']);
  });
});

describe('an indexing task that never commits', () => {
  beforeEach(() => {
    jest.spyOn(TaskQueue.prototype, 'enqueue').mockResolvedValue();
  });

  afterEach(() => jest.restoreAllMocks());

  it('is replaced by resumePendingIndexes for a new document', async () => {
    const documentKey = await writeSearchDocument(member.groupId, { body: 'Meet in Seoul.' });
    await startIndexing(documentKey);
    await backdatePendingSince(documentKey, 1);

    await resumePendingIndexes(clients);

    expect(await searchIds(member, 'seoul')).toEqual([documentKey.documentId]);
  });

  it('is replaced by resumePendingIndexes for a new version', async () => {
    const documentKey = await addDocument(member, { body: 'Meet in Seoul.' });
    await saveVersion(documentKey, { body: 'Meet in Busan.' });
    await startIndexing(documentKey);
    await backdatePendingSince(documentKey, 1);

    await resumePendingIndexes(clients);

    expect(await listPassageTexts(documentKey)).toEqual(['Meet in Busan.']);
  });

  it('keeps the existing tokens searchable', async () => {
    const documentKey = await addDocument(member, { body: 'Meet in Seoul.' });

    await startIndexing(documentKey);

    expect(await searchIds(member, 'seoul')).toEqual([documentKey.documentId]);
  });

  it('leaves no record of a deleted document', async () => {
    const documentKey = await addDocument(member, { body: 'Meet in Seoul.' });
    await deleteDocument(documentKey);

    await startIndexing(documentKey);

    expect(await listIndexRecords(documentKey)).toEqual([]);
  });
});
