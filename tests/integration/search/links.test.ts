import { range } from 'es-toolkit';

import { getDocumentSubcollectionPath } from '~/api/model/paths';
import { getDocumentReference } from '~/functions/src/common/recordingEntities';
import { indexDocument } from '~/functions/src/search/indexDocument';

import { adminFirestore } from '../../support/admin';
import { selectDatabaseWithoutTriggers } from '../../support/search/selectDatabaseWithoutTriggers';
import {
  addDocument,
  createClients,
  createClientsWithScore,
  createMembership,
  deleteDocument,
  saveVersion,
} from './support';

selectDatabaseWithoutTriggers();

let member;

beforeEach(async () => {
  member = await createMembership();
});

function addDocumentWithScore(id, score, membership = member) {
  return addDocument(membership, { id, body: 'Notes' }, createClientsWithScore(score));
}

async function editDocumentToScore(documentKey, score) {
  await saveVersion(documentKey, { body: 'Edited notes' });
  await indexDocument(documentKey, createClientsWithScore(score));
}

async function listLinks(documentId) {
  const links = await adminFirestore
    .collection(getDocumentSubcollectionPath(member.groupId, documentId, 'links'))
    .get();
  return links.docs.map((snapshot) => snapshot.data());
}

async function listLinkedIds(documentId) {
  return (await listLinks(documentId)).map(({ toId }) => toId);
}

describe('links', () => {
  it('links documents with a similarity of 0.75 in both directions', async () => {
    await addDocumentWithScore('a', 1);
    await addDocumentWithScore('b', 0.75);

    expect(await listLinks('a')).toEqual([{ fromId: 'a', toId: 'b', score: expect.closeTo(0.75) }]);
    expect(await listLinks('b')).toEqual([{ fromId: 'b', toId: 'a', score: expect.closeTo(0.75) }]);
  });

  it('does not link documents with a similarity of 0.74', async () => {
    await addDocumentWithScore('a', 1);
    await addDocumentWithScore('b', 0.74);

    expect(await listLinks('b')).toEqual([]);
  });

  it('links documents that are indexed concurrently', async () => {
    await Promise.all([addDocumentWithScore('a', 1), addDocumentWithScore('b', 1)]);

    expect(await listLinkedIds('a')).toEqual(['b']);
  });

  it('links a new document with the five most similar ones', async () => {
    for (const index of range(6)) {
      await addDocumentWithScore(`d${index}`, 0.99 - index / 100);
    }
    await addDocumentWithScore('new', 1);

    expect(await listLinkedIds('new')).toEqual(['d0', 'd1', 'd2', 'd3', 'd4']);
  });

  it("keeps a document's link when the other document, which has five closer ones, is edited", async () => {
    const editedKey = await addDocumentWithScore('edited', 0.99);
    for (const index of range(5)) {
      await addDocumentWithScore(`d${index}`, 1);
    }
    await addDocumentWithScore('distant', 0.7);

    await editDocumentToScore(editedKey, 0.99);

    expect(await listLinkedIds('distant')).toEqual(['edited']);
  });

  it('removes both directions when an edit ends the similarity', async () => {
    await addDocumentWithScore('a', 1);

    await editDocumentToScore(await addDocumentWithScore('b', 1), 0);

    expect([...(await listLinks('a')), ...(await listLinks('b'))]).toEqual([]);
  });

  it('removes the links of a document that has only headings left', async () => {
    await addDocument(member, { id: 'a', body: '## Summary\nNotes' });
    const emptiedKey = await addDocument(member, { body: '## Summary\nNotes' });

    await saveVersion(emptiedKey, { body: '## Summary' });
    await indexDocument(emptiedKey, createClients());

    expect(await listLinks('a')).toEqual([]);
  });

  it('removes the link to a deleted document', async () => {
    await addDocumentWithScore('a', 1);

    await deleteDocument(await addDocumentWithScore('b', 1));

    expect(await listLinks('a')).toEqual([]);
  });

  it('does not link to a deleted document whose passages still exist', async () => {
    await addDocumentWithScore('a', 1);
    await getDocumentReference(member.groupId, 'a').delete();
    await addDocumentWithScore('b', 1);

    expect(await listLinks('b')).toEqual([]);
  });

  it('does not link across groups', async () => {
    await addDocumentWithScore('a', 1, await createMembership(member.userId));
    await addDocumentWithScore('b', 1);

    expect(await listLinks('b')).toEqual([]);
  });
});
