import { range } from 'es-toolkit';

import { LIMITS } from '~/api/model/limits';
import { createDocument, saveVersion } from '~/api/service/versionWrites';
import { FakeObjectStorage } from '~/dev/functions/clients/FakeObjectStorage';
import { getDocumentReference, requireDocument } from '~/functions/src/common/recordingEntities';
import { deleteDocumentData } from '~/functions/src/recordings/deleteDocument';
import { copyVersion } from '~/functions/src/versions/copyVersion';

import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser } from '../../support/createTestUser';
import { generateTestId } from '../../support/generateTestId';
import {
  createNoteBody,
  createNoteSave,
  NOTE_SUMMARY,
  NOTE_TITLE,
} from '../../support/noteFixtures';
import { waitUntil } from '../../support/waitUntil';
import { writeNote } from '../../support/writeNote';
import { listSummaries } from './support';

let owner;
let member;
let outsider;
let groupId;
let documentKey;

function sendSave(user, summary, { mutationId = generateTestId('save'), ...fields } = {}) {
  return saveVersion(
    user.backend,
    { ...createNoteSave(documentKey, user.userId, summary), ...fields },
    mutationId
  );
}

function waitForDocument(isExpected) {
  return waitUntil(async () => {
    const document = await requireDocument(groupId, documentKey.documentId);
    return isExpected(document) && document;
  });
}

beforeAll(async () => {
  [owner, member, outsider] = await Promise.all(range(3).map(() => createTestUser()));
  ({ groupId } = await createTestGroup({ admin: owner, members: [member] }));
});

describe('creating a typed document', () => {
  function sendCreation(user) {
    const content = { title: NOTE_TITLE, body: createNoteBody(), template: 'lecture' };
    return createDocument(
      user.backend,
      { ...documentKey, ...content, authorId: user.userId, savedAt: new Date() },
      'creation'
    );
  }

  beforeEach(() => {
    documentKey = { groupId, documentId: generateTestId('note') };
  });

  it('gets its summary from the server', async () => {
    await sendCreation(member);

    expect(await waitForDocument(({ summary }) => summary !== '')).toMatchObject({
      ownerId: member.userId,
      template: 'lecture',
      currentVersion: 1,
      summary: NOTE_SUMMARY,
    });
  });

  it('succeeds when it is repeated after a lost reply', async () => {
    await sendCreation(member);
    await sendCreation(member);

    expect(await listSummaries(documentKey)).toEqual([NOTE_SUMMARY]);
  });

  it('is refused for a non-member', async () => {
    await expect(sendCreation(outsider)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('saving a version', () => {
  beforeEach(async () => {
    documentKey = await writeNote(groupId, owner.userId);
  });

  it("copies another member's version to the document", async () => {
    await sendSave(member, 'Moved to \\[April\\].', { title: 'April plan' });

    expect(await waitForDocument(({ currentVersion }) => currentVersion === 2)).toMatchObject({
      ownerId: owner.userId,
      title: 'April plan',
      body: createNoteBody('Moved to \\[April\\].'),
      summary: 'Moved to [April].',
    });
  });

  it('accepts a body of the maximum length', async () => {
    const body = 'word '.repeat(LIMITS.documentBodyLength / 5);

    await sendSave(member, '', { body });

    expect(await waitForDocument(({ currentVersion }) => currentVersion === 2)).toMatchObject({
      body,
    });
  });

  it('gives ten concurrent saves one winner and nine conflicts', async () => {
    const results = await Promise.allSettled(
      range(10).map((index) => sendSave(index % 2 ? owner : member, `Save ${index}`))
    );
    const winnerIndex = results.findIndex(({ status }) => status === 'fulfilled');

    expect(results.map(({ reason }) => reason?.code).toSpliced(winnerIndex, 1)).toEqual(
      Array(9).fill('version-conflict')
    );
    expect(await listSummaries(documentKey)).toEqual([NOTE_SUMMARY, `Save ${winnerIndex}`]);
  });

  it('reports no conflict when it is repeated after a lost reply', async () => {
    await sendSave(member, 'Mine', { mutationId: 'repeated' });
    await sendSave(member, 'Mine', { mutationId: 'repeated' });

    expect(await listSummaries(documentKey)).toEqual([NOTE_SUMMARY, 'Mine']);
  });

  it('reports a deleted document as not found', async () => {
    await deleteDocumentData(groupId, documentKey.documentId, new FakeObjectStorage());

    await expect(sendSave(member, 'Mine')).rejects.toMatchObject({ code: 'not-found' });
  });

  it('is refused for a non-member', async () => {
    await expect(sendSave(outsider, 'Mine')).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it("reports a save under another member's name as refused, not as stale", async () => {
    await expect(sendSave(member, 'Mine', { authorId: owner.userId })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('ignores a late trigger for an older version', async () => {
    await sendSave(member, 'Mine');
    await copyVersion(documentKey, 2);

    await copyVersion(documentKey, 1);

    expect(await requireDocument(groupId, documentKey.documentId)).toMatchObject({
      currentVersion: 2,
      summary: 'Mine',
    });
  });

  it('does not recreate a document that was deleted before the trigger ran', async () => {
    const reference = getDocumentReference(groupId, documentKey.documentId);
    await sendSave(member, 'Mine');
    await reference.delete();

    await copyVersion(documentKey, 2);

    expect((await reference.get()).exists).toBe(false);
  });
});
