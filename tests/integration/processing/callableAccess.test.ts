import { translateCaptionCallable } from '~/api/model/caption';
import { deleteDocumentCallable } from '~/api/model/document';
import { LIMITS } from '~/api/model/limits';
import {
  createPlaybackUrlCallable,
  createUploadUrlCallable,
  deleteAudioCallable,
  retryProcessingCallable,
} from '~/api/model/recording';
import { writeRecording } from '~/dev/seed/writeRecording';
import { invokeCallable } from '~/platform/backend';

import { describeCallableGuards } from '../../support/describeCallableGuards';
import { exhaustRateLimit } from '../../support/exhaustRateLimit';
import { createSilentAdts } from '../../support/silentAudio';
import { createTeam, enqueueRecording, processRecording, type Team } from './support';

const RECORDING_ID = 'uploading-recording';

let team: Team;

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
});

/** Returns the fields of all the callables; each request schema ignores those of the others. */
function createRequest(fields = {}) {
  return {
    groupId: team.groupId,
    recordingId: RECORDING_ID,
    documentId: RECORDING_ID,
    byteCount: 1000,
    audioBase64: createSilentAdts(1000).toString('base64'),
    language: 'ko',
    translateTo: 'en',
    ...fields,
  };
}

function getErrorCode(contract, { backend }, fields = {}) {
  return invokeCallable(backend, contract, createRequest(fields)).then(
    () => null,
    (error) => error.code
  );
}

const MEMBER_GUARD_OPTIONS = { getRequest: createRequest };
const OWNER_GUARD_OPTIONS = {
  getRequest: createRequest,
  getUnauthorizedMember: () => team.member,
  roleErrorCode: 'permission-denied',
};

describeCallableGuards(createPlaybackUrlCallable, MEMBER_GUARD_OPTIONS);
describeCallableGuards(retryProcessingCallable, MEMBER_GUARD_OPTIONS);
describeCallableGuards(translateCaptionCallable, MEMBER_GUARD_OPTIONS);
describeCallableGuards(createUploadUrlCallable, OWNER_GUARD_OPTIONS);
describeCallableGuards(deleteAudioCallable, OWNER_GUARD_OPTIONS);
describeCallableGuards(deleteDocumentCallable, OWNER_GUARD_OPTIONS);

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
  await exhaustRateLimit(limitName, owner.userId);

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
