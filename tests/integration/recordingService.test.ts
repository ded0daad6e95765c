import { getEntityPath } from '~/api/model/paths';
import { createRecordingService } from '~/api/service/recordings';
import { DEFAULT_RECORDING_OPTIONS } from '~/recording/localRecording';

import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { generateTestId } from '../support/generateTestId';

let owner;
let groupId;
let service;
let request;
let key;

beforeAll(async () => {
  owner = await createTestUser();
  ({ groupId } = await createTestGroup({ admin: owner }));
  service = createRecordingService(owner.backend);
});

beforeEach(() => {
  key = { groupId, recordingId: generateTestId('recording') };
  request = {
    ...DEFAULT_RECORDING_OPTIONS,
    id: key.recordingId,
    groupId,
    ownerId: owner.userId,
    title: null,
    documentTitle: '회의록, 1월 7일',
    interfaceLanguage: 'ko',
    startedAt: new Date(),
    timeZone: 'Asia/Seoul',
    durationSec: 60,
    bookmarks: [12_000],
    audioFormat: 'aac',
    isOnServer: false,
  };
});

function getReference(collectionName) {
  return adminFirestore.doc(getEntityPath(groupId, collectionName, key.recordingId));
}

async function readFields(collectionName) {
  return (await getReference(collectionName).get()).data();
}

it('creates the recording with its version-0 document', async () => {
  await service.beginUpload(request);

  expect(await readFields('recordings')).toMatchObject({ state: 'uploading', bookmarks: [12_000] });
  expect(await readFields('documents')).toMatchObject({
    title: request.documentTitle,
    currentVersion: 0,
  });
});

it('asks for the audio again after a lost reply', async () => {
  await service.beginUpload(request);

  expect(await service.beginUpload(request)).toBe('send-audio');
});

it.each([
  ['failed', 'upload-refused', 'send-audio'],
  ['failed', 'audio-missing', 'send-audio'],
  ['failed', 'audio-unreadable', 'processing'],
  ['transcribing', null, 'processing'],
  ['done', null, 'done'],
])('answers state=%s error=%s with %s', async (state, error, expectedDecision) => {
  await service.beginUpload(request);
  await getReference('recordings').update({ state, error });

  expect(await service.beginUpload(request)).toBe(expectedDecision);
});

it('reports a recording that has disappeared as deleted', async () => {
  expect(await service.beginUpload({ ...request, isOnServer: true })).toBe('deleted');
});

it('reports not-member, and not deleted, when the group is gone', async () => {
  const upload = service.beginUpload({ ...request, groupId: 'missing-group', isOnServer: true });

  await expect(upload).rejects.toMatchObject({ code: 'not-member' });
});

it('is refused for a document with a tombstone', async () => {
  await getReference('tombstones').set({});

  await expect(service.beginUpload(request)).rejects.toMatchObject({ code: 'permission-denied' });
});

it('stores a refused upload as failed', async () => {
  await service.beginUpload(request);
  await service.failUpload(key);

  expect(await readFields('recordings')).toMatchObject({
    state: 'failed',
    error: 'upload-refused',
  });
});

it('leaves a processed recording unchanged on a repeated completion', async () => {
  await service.beginUpload(request);
  await getReference('recordings').update({ state: 'done' });
  await service.completeUpload(key);

  expect(await readFields('recordings')).toMatchObject({ state: 'done' });
});
