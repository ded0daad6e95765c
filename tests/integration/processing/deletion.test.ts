import { deleteDocumentCallable } from '~/api/model/document';
import { deleteAudioCallable, type MediaKey } from '~/api/model/recording';
import type { Task } from '~/api/model/task';
import {
  getDocumentReference,
  getRecordingReference,
  getTombstoneReference,
} from '~/functions/src/common/recordingEntities';
import { getUploadKey } from '~/functions/src/recordings/audioObjects';
import { getCleanupJobsCollection } from '~/functions/src/recordings/cleanupJobs';
import { deleteDocumentData } from '~/functions/src/recordings/deleteDocument';
import { runCleanupJobs } from '~/functions/src/recordings/runCleanupJobs';
import { invokeCallable } from '~/platform/backend';

import { adminFirestore } from '../../support/admin';
import type { TestUser } from '../../support/createTestUser';
import {
  createTeam,
  enqueueRecording,
  listTasks,
  processRecording,
  storage,
  type Team,
} from './support';

let team: Team;

beforeAll(async () => {
  team = await createTeam();
});

afterEach(() => {
  jest.restoreAllMocks();
});

function getReference(relativePath: string) {
  return adminFirestore.doc(`groups/${team.groupId}/${relativePath}`);
}

function deleteAs({ backend }: TestUser, { groupId, recordingId }: MediaKey) {
  return invokeCallable(backend, deleteDocumentCallable, { groupId, documentId: recordingId });
}

function deleteInProcess({ groupId, recordingId }: MediaKey) {
  return deleteDocumentData(groupId, recordingId, storage);
}

/** Returns the Firestore paths, task ids and storage keys that still hold data of a recording. */
async function listRemainingData(mediaKey: MediaKey) {
  const { groupId, recordingId } = mediaKey;
  const document = getDocumentReference(groupId, recordingId);
  const snapshots = await adminFirestore.getAll(document, getRecordingReference(mediaKey));
  const keys = [getUploadKey(mediaKey), `audio/${groupId}/${recordingId}.m4a`];
  const objects = await Promise.all(keys.map((key) => storage.getObject(key)));
  return [
    ...snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path),
    ...(await document.listCollections()).map(({ path }) => path),
    ...(await listTasks(mediaKey)).map(({ id }) => id),
    ...keys.filter((_, index) => objects[index] !== null),
  ];
}

async function listCleanupJobs({ recordingId }: MediaKey) {
  return (await getCleanupJobsCollection().where('documentId', '==', recordingId).get()).docs;
}

async function runCleanupEarly(mediaKey: MediaKey) {
  for (const job of await listCleanupJobs(mediaKey)) {
    await job.ref.update({ dueAt: new Date(0) });
  }
  await runCleanupJobs(storage);
}

describe('a document that its owner deletes', () => {
  let mediaKey: MediaKey;
  let task: Task;

  beforeAll(async () => {
    ({ mediaKey } = await processRecording(team));
    const documentId = mediaKey.recordingId;
    [task] = await listTasks(mediaKey);
    await adminFirestore
      .batch()
      .set(getReference('passages/own'), { documentId })
      .set(getReference('passages/unrelated'), { documentId: 'related' })
      .set(getReference(`documents/${documentId}/links/related`), { score: 0.9 })
      .set(getReference(`documents/related/links/${documentId}`), { score: 0.9 })
      .set(getReference('documents/related/links/third'), { score: 0.8 })
      .commit();

    await deleteAs(team.owner, mediaKey);
  });

  it('loses its recording, audio, versions, transcript and links', async () => {
    expect(await listRemainingData(mediaKey)).toEqual([]);
  });

  it('leaves a tombstone', async () => {
    const tombstone = await getTombstoneReference(team.groupId, mediaKey.recordingId).get();

    expect(tombstone.exists).toBe(true);
  });

  it('loses only its own passages', async () => {
    const passages = await adminFirestore.getAll(
      getReference('passages/own'),
      getReference('passages/unrelated')
    );

    expect(passages.map(({ exists }) => exists)).toEqual([false, true]);
  });

  it('is removed from the links of a related document', async () => {
    const links = await getReference('documents/related').collection('links').listDocuments();

    expect(links.map(({ id }) => id)).toEqual(['third']);
  });

  it('leaves its tasks without their source', async () => {
    expect((await getReference(`tasks/${task.id}`).get()).data()).toMatchObject({
      title: task.title,
      assigneeId: task.assigneeId,
      documentId: null,
      segmentIndex: null,
      sourceStartMs: null,
      isSourceDeleted: true,
    });
  });

  it('can be deleted again after a lost reply', async () => {
    await expect(deleteAs(team.owner, mediaKey)).resolves.toBeUndefined();
  });
});

it('lets an admin delete a document whose job is waiting', async () => {
  const { mediaKey, queue } = await enqueueRecording(team);

  await deleteAs(team.admin, mediaKey);
  await queue.deliverAllJobs();

  expect(await listRemainingData(mediaKey)).toEqual([]);
});

it.each(['transcribeAudio', 'generateMinutes', 'translateTexts'])(
  'leaves nothing of a document that is deleted during %s',
  async (methodName) => {
    const harness = await enqueueRecording(team, { translateTo: 'en' });
    const handleRequest = harness[methodName].getMockImplementation();
    harness[methodName].mockImplementation(async (request) => {
      await deleteInProcess(harness.mediaKey);
      return handleRequest(request);
    });

    await harness.queue.deliverAllJobs();

    expect(await listRemainingData(harness.mediaKey)).toEqual([]);
  }
);

it('leaves no audio of a document that is deleted during the remux', async () => {
  const { mediaKey, queue } = await enqueueRecording(team);
  jest.spyOn(storage, 'putObject').mockImplementationOnce(async (key, bytes) => {
    await deleteInProcess(mediaKey);
    await storage.putObject(key, bytes);
  });

  await queue.deliverAllJobs();

  expect(await listRemainingData(mediaKey)).toEqual([]);
});

describe('the scheduled cleanup', () => {
  it('finishes a deletion that a storage failure interrupted', async () => {
    const { mediaKey } = await processRecording(team);
    jest.spyOn(storage, 'deleteObject').mockRejectedValue(new Error('status 503'));
    await expect(deleteInProcess(mediaKey)).rejects.toThrow('status 503');
    jest.restoreAllMocks();

    await runCleanupEarly(mediaKey);

    expect(await listRemainingData(mediaKey)).toEqual([]);
  });

  it('removes audio that arrives after the deletion', async () => {
    const { mediaKey } = await enqueueRecording(team);
    await deleteInProcess(mediaKey);
    await storage.putObject(getUploadKey(mediaKey), Buffer.from('late upload'));

    await runCleanupEarly(mediaKey);

    expect(await listRemainingData(mediaKey)).toEqual([]);
  });

  it('removes only the late upload of a processed recording', async () => {
    const { mediaKey, getRecording } = await processRecording(team);
    await storage.putObject(getUploadKey(mediaKey), Buffer.from('late upload'));

    await runCleanupEarly(mediaKey);

    expect(await storage.getObject(getUploadKey(mediaKey))).toBeNull();
    expect(await storage.getObject((await getRecording()).remoteKey)).not.toBeNull();
  });

  it('keeps a job that fails for the next run', async () => {
    const { mediaKey } = await processRecording(team);
    jest.spyOn(storage, 'deleteObject').mockRejectedValue(new Error('status 503'));

    await runCleanupEarly(mediaKey);

    expect(await listCleanupJobs(mediaKey)).toHaveLength(2);
  });

  it('deletes the jobs that it has run', async () => {
    const { mediaKey } = await processRecording(team);

    await runCleanupEarly(mediaKey);

    expect(await listCleanupJobs(mediaKey)).toHaveLength(0);
  });
});

it.each(['owner', 'admin'])('lets the %s delete only the audio', async (role) => {
  const harness = await processRecording(team);
  const { remoteKey } = await harness.getRecording();

  await invokeCallable(team[role].backend, deleteAudioCallable, harness.mediaKey);

  expect(await storage.getObject(remoteKey)).toBeNull();
  expect(await harness.getRecording()).toMatchObject({ state: 'done', remoteKey: null });
  expect(await harness.listSegments()).not.toEqual([]);
});
