import { writeRecording } from '~/dev/seed/writeRecording';
import { getRecordingReference } from '~/functions/src/common/recordingEntities';
import { CloudTasksJobQueue } from '~/functions/src/processing/CloudTasksJobQueue';
import { getJobReference, type Job } from '~/functions/src/processing/jobs';
import {
  recoverStalledJobs,
  STALL_TIMEOUT_MS,
} from '~/functions/src/processing/recoverStalledJobs';
import { retryProcessing } from '~/functions/src/processing/retryProcessing';

import { createHarness, createTeam, enqueueRecording, type Harness, type Team } from './support';

let team: Team;

beforeAll(async () => {
  team = await createTeam();
});

/** Returns a recording whose job has had `status` for `ageMs`, and whose task is gone. */
async function createAbandonedJob(status: Job['status'], ageMs: number) {
  const harness = await enqueueRecording(team);
  harness.queue.pendingJobs.pop();
  await getJobReference(harness.mediaKey).update({
    status,
    updatedAt: new Date(Date.now() - ageMs),
  });
  return harness;
}

/** The recovery covers the whole database, so jobs of other tests go to the emulator's queue. */
function runRecovery({ mediaKey, queue }: Harness) {
  return recoverStalledJobs({
    enqueueJob: (job) =>
      job.recordingId === mediaKey.recordingId
        ? queue.enqueueJob(job)
        : new CloudTasksJobQueue().enqueueJob(job),
  });
}

it('fails a job that started before the stall timeout', async () => {
  const harness = await createAbandonedJob('running', STALL_TIMEOUT_MS);

  await runRecovery(harness);

  expect(await harness.getRecording()).toMatchObject({
    state: 'failed',
    error: 'processing-stalled',
  });
});

it('completes a stalled job on a retry', async () => {
  const harness = await createAbandonedJob('running', STALL_TIMEOUT_MS);
  await runRecovery(harness);

  await retryProcessing(harness.mediaKey, team.member.userId, harness.queue);
  await harness.queue.deliverAllJobs();

  expect((await harness.getRecording()).state).toBe('done');
});

it('leaves a job that can still be running', async () => {
  const harness = await createAbandonedJob('running', STALL_TIMEOUT_MS / 2);

  await runRecovery(harness);

  expect((await harness.getRecording()).state).toBe('transcribing');
});

it('does not fail a job that has waited for hours behind other transcriptions', async () => {
  const harness = await createAbandonedJob('queued', 10 * STALL_TIMEOUT_MS);

  await runRecovery(harness);

  expect((await harness.getRecording()).state).toBe('transcribing');
});

it('enqueues a waiting job once more for each stall timeout', async () => {
  const harness = await createAbandonedJob('queued', STALL_TIMEOUT_MS);

  await runRecovery(harness);
  await runRecovery(harness);

  expect(harness.queue.pendingJobs).toMatchObject([{ stage: 'transcribe' }]);
});

it('deletes an overdue job whose recording no longer exists', async () => {
  const harness = await createAbandonedJob('running', STALL_TIMEOUT_MS);
  await getRecordingReference(harness.mediaKey).delete();

  await runRecovery(harness);

  expect((await getJobReference(harness.mediaKey).get()).exists).toBe(false);
});

it('starts an uploaded recording that no trigger has started', async () => {
  const harness = createHarness(team.groupId);
  // The trigger listens for updates, so it does not see a recording that is created as uploaded.
  await writeRecording({ ...harness.mediaKey, ownerId: team.owner.userId, state: 'uploaded' });

  await runRecovery(harness);

  expect(harness.queue.pendingJobs).toMatchObject([{ stage: 'transcribe' }]);
});
