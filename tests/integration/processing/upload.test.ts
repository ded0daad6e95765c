import {
  createPlaybackUrlCallable,
  type MediaKey,
  retryProcessingCallable,
} from '~/api/model/recording';
import { readSampleAudio } from '~/dev/seed/writeRecording';
import { requireDocument } from '~/functions/src/common/recordingEntities';
import { CloudTasksJobQueue } from '~/functions/src/processing/CloudTasksJobQueue';
import { listSegments } from '~/functions/src/transcripts/transcriptPages';
import { invokeCallable } from '~/platform/backend';

import {
  createRecording,
  requestUploadUrl,
  setRecordingState,
  uploadAudio,
  waitForFinalState,
} from '../../support/uploadRecording';
import { createTeam, enqueueRecording, listTasks, type Team } from './support';

const AUDIO = readSampleAudio('ko-minutes');

let team: Team;

beforeAll(async () => {
  team = await createTeam();
});

async function downloadAudioAsMember(mediaKey: MediaKey) {
  const { url } = await invokeCallable(team.member.backend, createPlaybackUrlCallable, mediaKey);
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

describe('a recording that the phone uploads', () => {
  let mediaKey: MediaKey;
  let uploadUrl: string;

  beforeAll(async () => {
    const startedAt = new Date('2025-01-14T10:00:00+09:00');
    mediaKey = await createRecording(team.owner, team.groupId, { startedAt, translateTo: 'en' });
    uploadUrl = await uploadAudio(team.owner, mediaKey, AUDIO);
    await waitForFinalState(mediaKey);
  });

  it('gets minutes with two speakers, a summary and at least three keywords', async () => {
    const { speakers, summary, keywords } = await requireDocument(
      team.groupId,
      mediaKey.recordingId
    );

    expect(speakers).toHaveLength(2);
    expect(summary).not.toBe('');
    expect(keywords.length).toBeGreaterThanOrEqual(3);
  });

  it('gets a task for the named member, due on the Friday after the meeting', async () => {
    expect(await listTasks(mediaKey)).toContainEqual(
      expect.objectContaining({
        assigneeId: team.member.userId,
        dueAt: new Date('2025-01-17T18:00:00+09:00'),
      })
    );
  });

  it('gets a translated transcript', async () => {
    const [segment] = await listSegments(team.groupId, mediaKey.recordingId);

    expect(segment.translation).toContain('launch');
  });

  it('is playable by another member as M4A', async () => {
    expect((await downloadAudioAsMember(mediaKey)).toString('latin1', 4, 8)).toBe('ftyp');
  });

  it('keeps its audio when the upload URL is used again', async () => {
    const expectedAudio = await downloadAudioAsMember(mediaKey);

    await fetch(uploadUrl, { method: 'PUT', body: Buffer.alloc(AUDIO.length) });

    expect(expectedAudio.equals(await downloadAudioAsMember(mediaKey))).toBe(true);
  });

  it('gets no further upload URL', async () => {
    await expect(requestUploadUrl(team.owner, mediaKey, AUDIO.length)).rejects.toMatchObject({
      code: 'invalid-state',
    });
  });
});

describe('a recording that is marked uploaded without audio', () => {
  let mediaKey: MediaKey;

  beforeEach(async () => {
    mediaKey = await createRecording(team.owner, team.groupId);
    await setRecordingState(team.owner, mediaKey, 'uploaded');
  });

  it('fails with audio-missing', async () => {
    expect(await waitForFinalState(mediaKey)).toMatchObject({
      state: 'failed',
      error: 'audio-missing',
    });
  });

  it('is processed after the phone uploads again', async () => {
    await waitForFinalState(mediaKey);

    await setRecordingState(team.owner, mediaKey, 'uploading');
    await uploadAudio(team.owner, mediaKey, AUDIO);

    expect((await waitForFinalState(mediaKey)).state).toBe('done');
  });
});

it('completes a failed recording when another member calls retryProcessing', async () => {
  const harness = await enqueueRecording(team);
  harness.generateMinutes.mockRejectedValue(new Error('status 500'));
  await harness.queue.deliverAllJobs();

  await invokeCallable(team.member.backend, retryProcessingCallable, harness.mediaKey);

  expect((await waitForFinalState(harness.mediaKey)).state).toBe('done');
});

it('processes a job that is enqueued twice on Cloud Tasks', async () => {
  const harness = await enqueueRecording(team);
  const [job] = harness.queue.pendingJobs;

  await new CloudTasksJobQueue().enqueueJob(job);
  await new CloudTasksJobQueue().enqueueJob(job);

  expect((await waitForFinalState(harness.mediaKey)).state).toBe('done');
});
