import { translateCaptionCallable } from '~/api/model/caption';
import { deleteDocumentCallable } from '~/api/model/document';
import { LIMITS, RATE_LIMITS } from '~/api/model/limits';
import {
  createPlaybackUrlCallable,
  createUploadUrlCallable,
  deleteAudioCallable,
  retryProcessingCallable,
} from '~/api/model/recording';
import { writeRecording } from '~/dev/seed/writeRecording';
import { getRateLimitPath } from '~/functions/src/common/rateLimit';
import { invokeCallable } from '~/platform/backend';

import { adminFirestore } from '../../support/admin';
import { createTestBackend } from '../../support/createTestBackend';
import { createTestUser, type TestUser } from '../../support/createTestUser';
import { createSilentAdts } from '../../support/silentAudio';
import { createTeam, enqueueRecording, processRecording, type Team } from './support';

jest.mock('firebase-functions/logger');

const RECORDING_ID = 'uploading-recording';

let team: Team;
let nonMember: TestUser;

async function createTeamWithRecording() {
  const newTeam = await createTeam();
  await writeRecording({
    groupId: newTeam.groupId,
    recordingId: RECORDING_ID,
    ownerId: newTeam.owner.userId,
  });
  return newTeam;
}

beforeAll(async () => {
  team = await createTeamWithRecording();
  nonMember = await createTestUser();
});

/** Sends the fields of all the callables; each request schema ignores those of the others. */
function getErrorCode(contract, { backend }, fields = {}) {
  const request = {
    groupId: team.groupId,
    recordingId: RECORDING_ID,
    documentId: RECORDING_ID,
    byteCount: 1000,
    audioBase64: createSilentAdts(1000).toString('base64'),
    language: 'ko',
    translateTo: 'en',
    ...fields,
  };
  return invokeCallable(backend, contract, request).then(
    () => null,
    (error) => error.code
  );
}

describe.each([
  createUploadUrlCallable,
  createPlaybackUrlCallable,
  deleteAudioCallable,
  deleteDocumentCallable,
  retryProcessingCallable,
  translateCaptionCallable,
])('$name', (contract) => {
  it('rejects a signed-out caller', async () => {
    expect(await getErrorCode(contract, { backend: createTestBackend() })).toBe('unauthenticated');
  });

  it('rejects a non-member', async () => {
    expect(await getErrorCode(contract, nonMember)).toBe('not-member');
  });

  it('rejects a groupId that is a path', async () => {
    const groupId = `${team.groupId}/../other`;

    expect(await getErrorCode(contract, team.owner, { groupId })).toBe('invalid-input');
  });
});

it.each([createUploadUrlCallable, deleteAudioCallable, deleteDocumentCallable])(
  '$name rejects a member who is not the owner',
  async (contract) => {
    expect(await getErrorCode(contract, team.member)).toBe('permission-denied');
  }
);

it.each([
  createUploadUrlCallable,
  createPlaybackUrlCallable,
  deleteAudioCallable,
  deleteDocumentCallable,
  retryProcessingCallable,
])('$name rejects an unknown id', async (contract) => {
  const ids = { recordingId: 'unknown', documentId: 'unknown' };

  expect(await getErrorCode(contract, team.owner, ids)).toBe('not-found');
});

it.each([
  ['uploadAudio', createUploadUrlCallable],
  ['retryProcessing', retryProcessingCallable],
  ['translateCaption', translateCaptionCallable],
])('enforces the %s rate limit', async (limitName, contract) => {
  const { groupId, owner } = await createTeamWithRecording();
  await adminFirestore.doc(getRateLimitPath(limitName, owner.userId)).set({
    callCount: RATE_LIMITS[limitName].maxCount,
    expiresAt: new Date(Date.now() + 3_600_000),
  });

  expect(await getErrorCode(contract, owner, { groupId })).toBe('rate-limited');
});

it('createUploadUrl rejects an admin who is not the owner', async () => {
  expect(await getErrorCode(createUploadUrlCallable, team.admin)).toBe('permission-denied');
});

it('createUploadUrl rejects a byteCount above the limit', async () => {
  const byteCount = LIMITS.audioFileBytes + 1;

  expect(await getErrorCode(createUploadUrlCallable, team.owner, { byteCount })).toBe(
    'invalid-input'
  );
});

it('createPlaybackUrl rejects a recording without processed audio', async () => {
  expect(await getErrorCode(createPlaybackUrlCallable, team.member)).toBe('not-found');
});

it('deleteAudio rejects a recording that is being transcribed', async () => {
  const { mediaKey } = await enqueueRecording(team);

  expect(await getErrorCode(deleteAudioCallable, team.owner, mediaKey)).toBe('invalid-state');
});

it('retryProcessing rejects a recording that is still uploading', async () => {
  expect(await getErrorCode(retryProcessingCallable, team.member)).toBe('invalid-state');
});

it('retryProcessing rejects a recording whose audio is unreadable', async () => {
  const { mediaKey } = await processRecording(team, { audio: Buffer.from('not audio') });

  expect(await getErrorCode(retryProcessingCallable, team.member, mediaKey)).toBe('invalid-state');
});
