import { once } from 'node:events';

import { omit } from 'es-toolkit';

import { retryProcessing } from '~/functions/src/processing/retryProcessing';
import { startProcessing } from '~/functions/src/processing/startProcessing';
import { getUploadKey } from '~/functions/src/recordings/audioObjects';

import { createMinutesWithTask } from '../../support/modelOutput';
import { createSilentAdts } from '../../support/silentAudio';
import {
  AUDIO_DURATION_SEC,
  createTeam,
  enqueueRecording,
  type Harness,
  processRecording,
  storage,
  type Team,
} from './support';

let team: Team;

beforeAll(async () => {
  team = await createTeam();
});

async function rejectOnAbort({ signal }: { signal: AbortSignal }) {
  if (!signal.aborted) {
    await once(signal, 'abort');
  }
  throw signal.reason;
}

async function retryAsMember({ mediaKey, queue }: Harness) {
  await retryProcessing(mediaKey, team.member.userId, queue);
  await queue.deliverAllJobs();
}

function readResults(harness: Harness) {
  return Promise.all([
    harness.getRecording(),
    harness.getDocument(),
    harness.listSegments(),
    harness.listTasks(),
  ]);
}

describe('a transcriber that never answers', () => {
  let harness: Harness;

  beforeEach(async () => {
    harness = await enqueueRecording(team, {
      language: 'en',
      template: 'lecture',
      stageTimeoutMs: 50,
    });
    harness.transcribeAudio.mockImplementationOnce(rejectOnAbort);
    harness.generateMinutes.mockResolvedValue(createMinutesWithTask({}));
    await harness.queue.deliverAllJobs();
  });

  it('fails the recording', async () => {
    expect(await harness.getRecording()).toMatchObject({
      state: 'failed',
      error: 'transcription-failed',
    });
  });

  it('receives the same request on a retry', async () => {
    await retryAsMember(harness);

    const [[firstRequest], [secondRequest]] = harness.transcribeAudio.mock.calls;
    expect(omit(secondRequest, ['signal'])).toEqual(omit(firstRequest, ['signal']));
  });

  it('leaves no duplicate tasks after two members retry', async () => {
    await retryProcessing(harness.mediaKey, team.admin.userId, harness.queue);
    await retryAsMember(harness);

    expect((await harness.getRecording()).state).toBe('done');
    expect(await harness.listTasks()).toHaveLength(1);
  });

  it('does not let a second upload replace the audio before the retry', async () => {
    await storage.putObject(getUploadKey(harness.mediaKey), createSilentAdts(1000));

    await retryAsMember(harness);

    expect((await harness.getRecording()).durationSec).toBe(AUDIO_DURATION_SEC);
  });
});

describe('a model that fails after transcription', () => {
  let harness: Harness;

  beforeEach(async () => {
    harness = await enqueueRecording(team);
    harness.generateMinutes.mockRejectedValueOnce(new Error('status 500'));
    await harness.queue.deliverAllJobs();
  });

  it('fails the recording at the minutes stage', async () => {
    expect(await harness.getRecording()).toMatchObject({
      state: 'failed',
      stage: 'minutes',
      error: 'minutes-failed',
    });
  });

  it('leaves the transcript readable', async () => {
    const transcribedSegments = await harness.transcribeAudio.mock.results[0].value;

    expect(await harness.listSegments()).toMatchObject(transcribedSegments);
  });

  it('completes on a retry without a second transcription', async () => {
    await retryAsMember(harness);

    expect(await harness.getRecording()).toMatchObject({ state: 'done', error: null });
    expect(harness.transcribeAudio).toHaveBeenCalledTimes(1);
  });
});

describe('duplicate deliveries', () => {
  it('change nothing after processing', async () => {
    const harness = await enqueueRecording(team, { translateTo: 'en' });
    const jobs = await harness.queue.deliverAllJobs();
    const expectedResults = await readResults(harness);

    harness.queue.pendingJobs.push(...jobs);
    await harness.queue.deliverAllJobs();

    expect(await readResults(harness)).toEqual(expectedResults);
  });

  it('of the upload trigger start no second run', async () => {
    const { mediaKey, queue } = await processRecording(team);

    await startProcessing(mediaKey, queue);

    expect(queue.pendingJobs).toEqual([]);
  });

  it.each([
    ['result', async () => createMinutesWithTask({ title: 'Slower attempt' })],
    ['failure', () => Promise.reject(new Error('status 500'))],
  ])('that overlap discard the %s of the slower attempt', async (_, finishSlowerAttempt) => {
    const harness = await enqueueRecording(team);
    await harness.queue.deliverNextJob();
    const [minutesJob] = harness.queue.pendingJobs;
    harness.generateMinutes
      .mockImplementationOnce(() => harness.queue.deliverJob(minutesJob).then(finishSlowerAttempt))
      .mockResolvedValueOnce(createMinutesWithTask({ title: 'Faster attempt' }));

    await harness.queue.deliverAllJobs();

    expect((await harness.getRecording()).state).toBe('done');
    expect(await harness.listTasks()).toMatchObject([{ title: 'Faster attempt' }]);
  });

  it('enqueue the next stage when the first delivery could not', async () => {
    const { queue } = await enqueueRecording(team);
    const [transcribeJob] = queue.pendingJobs;
    jest.spyOn(queue, 'enqueueJob').mockRejectedValueOnce(new Error('queue unavailable'));
    await expect(queue.deliverNextJob()).rejects.toThrow('queue unavailable');

    await queue.deliverJob(transcribeJob);

    expect(queue.pendingJobs).toMatchObject([{ stage: 'minutes' }]);
  });
});

it('completes a recording with a whitespace-only title, which the rules accept', async () => {
  const { getRecording } = await processRecording(team, { title: ' ' });

  expect((await getRecording()).state).toBe('done');
});
