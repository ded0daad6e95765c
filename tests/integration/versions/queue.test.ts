import { findConflict, keepOwnVersion } from '~/api/service/queuedVersions';
import {
  createDocumentMutation,
  saveVersionMutation,
  VERSION_MUTATIONS,
} from '~/api/service/versions';
import { saveVersion } from '~/api/service/versionWrites';
import { requireDocument } from '~/functions/src/common/recordingEntities';

import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser } from '../../support/createTestUser';
import { generateTestId } from '../../support/generateTestId';
import { createNoteSave, NOTE_SUMMARY } from '../../support/noteFixtures';
import { waitUntil } from '../../support/waitUntil';
import { writeNote } from '../../support/writeNote';
import { createStorageServices } from '../../unit/createStorageServices';
import { launchOutbox } from '../../unit/launchOutbox';
import { listSummaries } from './support';

let user;
let otherMember;
let groupId;
let documentKey;
let outbox;
let isOnline;

function getEntries() {
  return outbox.store.getState().entries;
}

function getConflict() {
  return findConflict(getEntries(), documentKey);
}

async function queueTwoSaves() {
  const firstSave = createNoteSave(documentKey, user.userId, 'First');
  await outbox.enqueueMutation(saveVersionMutation, firstSave);
  await outbox.enqueueMutation(
    saveVersionMutation,
    createNoteSave(documentKey, user.userId, 'Second', firstSave)
  );
}

async function sendOtherSave(summary, previousSave) {
  const save = createNoteSave(documentKey, otherMember.userId, summary, previousSave);
  await saveVersion(otherMember.backend, save, generateTestId('save'));
  return save;
}

function reconnectOutbox() {
  isOnline = true;
  return outbox.flushEntries();
}

beforeAll(async () => {
  [user, otherMember] = await Promise.all([createTestUser(), createTestUser()]);
  ({ groupId } = await createTestGroup({ admin: otherMember, members: [user] }));
});

beforeEach(async () => {
  documentKey = await writeNote(groupId, otherMember.userId);
  isOnline = false;
  outbox = await launchOutbox(createStorageServices({ reportError: console.error }), {
    backend: user.backend,
    mutations: VERSION_MUTATIONS,
    isOnline: () => isOnline,
  });
});

afterEach(() => outbox.stopSending());

it('stores consecutive offline saves as consecutive versions', async () => {
  await queueTwoSaves();

  await reconnectOutbox();

  expect(await listSummaries(documentKey)).toEqual([NOTE_SUMMARY, 'First', 'Second']);
});

it('keeps a save queued until the document shows it', async () => {
  await queueTwoSaves();
  const queueEmptied = new Promise((resolve) => {
    outbox.store.subscribe(({ entries }) => entries.length === 0 && resolve());
  });

  void reconnectOutbox();
  await queueEmptied;

  expect(await requireDocument(groupId, documentKey.documentId)).toMatchObject({
    currentVersion: 3,
    summary: 'Second',
  });
});

it('stores a document that was created and edited offline', async () => {
  documentKey = { groupId, documentId: generateTestId('note') };
  const creation = { ...createNoteSave(documentKey, user.userId, NOTE_SUMMARY), template: 'blank' };
  await outbox.enqueueMutation(createDocumentMutation, creation);
  await queueTwoSaves();

  await reconnectOutbox();
  await waitUntil(() => getEntries().length === 0);

  expect(await listSummaries(documentKey)).toEqual([NOTE_SUMMARY, 'First', 'Second']);
});

describe('two queued saves after another member has saved', () => {
  let otherSave;

  beforeEach(async () => {
    await queueTwoSaves();
    otherSave = await sendOtherSave('Theirs');
    await reconnectOutbox();
  });

  it("wait for the user's choice", async () => {
    expect(getConflict().entryIds).toHaveLength(2);
    expect(await listSummaries(documentKey)).toEqual([NOTE_SUMMARY, 'Theirs']);
  });

  it('do not overwrite that version when only the first is discarded', async () => {
    await outbox.discardEntries([getEntries()[0].id]);
    await outbox.flushEntries();

    expect(getEntries()).toMatchObject([{ errorCode: 'version-conflict' }]);
    expect(await listSummaries(documentKey)).toEqual([NOTE_SUMMARY, 'Theirs']);
  });

  it('become one new version when the user keeps them', async () => {
    await keepOwnVersion(outbox, getConflict(), { ...otherSave, version: 2 });
    await outbox.flushEntries();

    expect(await listSummaries(documentKey)).toEqual([NOTE_SUMMARY, 'Theirs', 'Second']);
  });

  it('conflict again with a version that the user has not reviewed', async () => {
    await sendOtherSave('Theirs again', otherSave);

    await keepOwnVersion(outbox, getConflict(), { ...otherSave, version: 2 });
    await outbox.flushEntries();

    expect(getConflict()).not.toBeNull();
    expect(await listSummaries(documentKey)).toEqual([NOTE_SUMMARY, 'Theirs', 'Theirs again']);
  });
});
