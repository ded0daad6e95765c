import type { MediaKey } from '~/api/model/recording';
import { type Task, taskSchema } from '~/api/model/task';
import { FakeMinutesGenerator } from '~/dev/functions/clients/FakeMinutesGenerator';
import { FakeObjectStorage } from '~/dev/functions/clients/FakeObjectStorage';
import { FakeTranscriber } from '~/dev/functions/clients/FakeTranscriber';
import { FakeJobQueue } from '~/dev/functions/FakeJobQueue';
import {
  enqueueTranscription,
  type RecordingDefinition,
  writeRecording,
} from '~/dev/seed/writeRecording';
import { listEntities } from '~/functions/src/common/entities';
import { requireDocument, requireRecording } from '~/functions/src/common/recordingEntities';
import { getUploadKey } from '~/functions/src/recordings/audioObjects';
import { listSegments } from '~/functions/src/transcripts/transcriptPages';

import { adminFirestore } from '../../support/admin';
import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser, type TestUser } from '../../support/createTestUser';
import { generateTestId } from '../../support/generateTestId';
import { createSilentAdts } from '../../support/silentAudio';

export const AUDIO_DURATION_SEC = 64;

export const storage = new FakeObjectStorage();

export interface Team {
  groupId: string;
  admin: TestUser;
  /** The member who records. */
  owner: TestUser;
  /** The member whom the sample scripts call 민수. */
  member: TestUser;
}

export async function createTeam(): Promise<Team> {
  const [admin, owner, member] = await Promise.all(
    ['이서연', '박지우', '김민수'].map((displayName) => createTestUser({ displayName }))
  );
  const { groupId } = await createTestGroup({ admin, members: [owner, member] });
  return { groupId, admin, owner, member };
}

export function listTasks({ groupId, recordingId }: MediaKey): Promise<Task[]> {
  const tasks = adminFirestore.collection(`groups/${groupId}/tasks`);
  return listEntities(tasks.where('documentId', '==', recordingId), taskSchema);
}

/** Returns mock clients, an in-process queue and readers for a new recording id. */
export function createHarness(groupId: string, stageTimeoutMs?: number) {
  const recordingId = generateTestId('recording');
  const mediaKey = { groupId, recordingId };
  const transcribeAudio = jest.fn((request) => new FakeTranscriber().transcribeAudio(request));
  const generateMinutes = jest.fn((request) => new FakeMinutesGenerator().generateMinutes(request));
  const translateTexts = jest.fn(async ({ texts }) => texts.map((text) => `translated ${text}`));
  const clients = {
    getObjectStorage: () => storage,
    getTranscriber: () => ({ transcribeAudio }),
    getCaptionTranscriber: () => ({ transcribeAudio }),
    getMinutesGenerator: () => ({ generateMinutes }),
    getTranslator: () => ({ translateTexts }),
  };

  return {
    mediaKey,
    clients,
    transcribeAudio,
    generateMinutes,
    translateTexts,
    queue: new FakeJobQueue({ clients, stageTimeoutMs }),
    getRecording: () => requireRecording(mediaKey),
    getDocument: () => requireDocument(groupId, recordingId),
    listSegments: () => listSegments(groupId, recordingId),
    listTasks: () => listTasks(mediaKey),
  };
}

export type Harness = ReturnType<typeof createHarness>;

interface RecordingSetUp extends Partial<RecordingDefinition> {
  audio?: Uint8Array;
  stageTimeoutMs?: number;
}

/** Uploads a recording, and leaves its first job in the harness's queue. */
export async function enqueueRecording(
  { groupId, owner }: Pick<Team, 'groupId' | 'owner'>,
  {
    audio = createSilentAdts(AUDIO_DURATION_SEC * 1000),
    stageTimeoutMs,
    ...fields
  }: RecordingSetUp = {}
): Promise<Harness> {
  const harness = createHarness(groupId, stageTimeoutMs);
  await storage.putObject(getUploadKey(harness.mediaKey), audio);
  await writeRecording({ ...harness.mediaKey, ownerId: owner.userId, ...fields });
  await enqueueTranscription(harness.mediaKey, harness.queue);
  return harness;
}

export async function processRecording(team: Team, setUp: RecordingSetUp = {}): Promise<Harness> {
  const harness = await enqueueRecording(team, setUp);
  await harness.queue.deliverAllJobs();
  return harness;
}
