import type { Page } from '@playwright/test';
import { format, nextFriday, set } from 'date-fns';

import { getCollectionPath, getDocumentSubcollectionPath, getEntityPath } from '~/api/model/paths';
import { formatClockTime } from '~/lib/time/clockTime';

import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { waitUntil } from '../support/waitUntil';
import { setDevSetting } from './support/devMenu';
import { expect, type OpenApp, restartApp, setOffline, test } from './support/fixtures';
import { pressButton } from './support/pressButton';
import {
  installClock,
  openRecordTab,
  selectRecordingOption,
  startRecording,
} from './support/recorder';

const PROCESSING_TIMEOUT_MS = 150_000;

async function openNewGroup(openApp: OpenApp, members = []) {
  const admin = await createTestUser({ displayName: 'Emma' });
  const { groupId, name } = await createTestGroup({ admin, members });
  const page = await openApp(admin);
  await installClock(page, admin.userId);
  await openRecordTab(page, name);
  return { page, admin, groupId };
}

async function listEntities(collectionPath: string) {
  const { docs } = await adminFirestore.collection(collectionPath).get();
  return docs.map((snapshot) => snapshot.data());
}

function waitForProcessedRecording(groupId: string) {
  return waitUntil(
    async () =>
      (await listEntities(getCollectionPath(groupId, 'recordings'))).find(
        ({ state }) => state === 'done'
      ),
    { timeoutMs: PROCESSING_TIMEOUT_MS }
  );
}

/** Returns the size of each file of `FakeFileStore`. */
function listFileSizes(page: Page): Promise<number[]> {
  return page.evaluate(async () => {
    const responses = await (await caches.open('files')).matchAll();
    return Promise.all(responses.map(async (response) => (await response.blob()).size));
  });
}

async function recordOneMinute(page: Page) {
  await startRecording(page);
  await page.clock.fastForward('01:00');
  await page.getByRole('button', { name: 'Stop' }).click();
}

test('acceptance 1: an offline recording is saved, and is done after reconnecting', async ({
  openApp,
}) => {
  const user = await createTestUser();
  const page = await openApp(user);
  await installClock(page, user.userId);
  await page.getByRole('button', { name: 'Create group' }).click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Statistics');
  await page.getByRole('radio', { name: 'Study' }).click();
  await pressButton(page, 'Create');
  await page.getByRole('tab', { name: 'Record' }).click();
  const groups = await adminFirestore
    .collection('groups')
    .where('createdBy', '==', user.userId)
    .get();
  const groupId = groups.docs[0].id;

  await setOffline(page, true);
  await recordOneMinute(page);
  await expect(page.getByText('Saved on this phone', { exact: true })).toBeVisible();
  await expect(page.getByText('It uploads by itself when you are back online.')).toBeVisible();
  expect(await listEntities(getCollectionPath(groupId, 'recordings'))).toEqual([]);

  await setOffline(page, false);
  expect((await waitForProcessedRecording(groupId)).durationSec).toBeGreaterThanOrEqual(60);
  await expect(page.getByTestId('summary')).toBeVisible();
  await expect.poll(() => listFileSizes(page)).toEqual([]);
});

test('acceptance 2: the minutes have two speakers, a summary, keywords and action items', async ({
  openApp,
}) => {
  const { page } = await openNewGroup(openApp);
  await recordOneMinute(page);

  await expect(page.getByTestId('summary')).toContainText('예산', {
    timeout: PROCESSING_TIMEOUT_MS,
  });
  await expect(
    page.getByRole('list', { name: 'Keywords' }).getByRole('listitem').nth(2)
  ).toBeVisible();
  await expect(page.getByTestId('task-row').filter({ hasText: '예산 보고서' })).toBeVisible();
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await expect(page.getByRole('button', { name: /^Speaker \d, \d+%/ })).toHaveCount(2);
});

test('acceptance 3: "Minsu sends the report by Friday" becomes a dated task for Minsu', async ({
  openApp,
}) => {
  const minsu = await createTestUser({ displayName: 'Minsu Kim' });
  const { page, groupId } = await openNewGroup(openApp, [minsu]);
  await selectRecordingOption(page, 'Spoken language', 'English');
  await recordOneMinute(page);

  const { startedAt } = await waitForProcessedRecording(groupId);
  const expectedDueAt = set(nextFriday(startedAt.toDate()), {
    hours: 18,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
  const task = (await listEntities(getCollectionPath(groupId, 'tasks'))).find(
    ({ assigneeId }) => assigneeId === minsu.userId
  );
  expect(task.dueAt.toDate()).toEqual(expectedDueAt);

  const taskRow = page.getByTestId('task-row').filter({ hasText: 'report' });
  await expect(taskRow).toContainText('Minsu Kim');
  await expect(taskRow).toContainText(
    new RegExp(`${format(expectedDueAt, 'EEE, MMM d')}|Tomorrow`)
  );

  const [{ segments }] = await listEntities(
    getDocumentSubcollectionPath(groupId, task.documentId, 'transcriptPages')
  );
  const { text, startMs } = segments[task.segmentIndex];
  expect(text).toBe('Minsu sends the report by Friday.');
  await expect(
    taskRow.getByRole('button', { name: `Play from ${formatClockTime(startMs)}` })
  ).toBeVisible();
});

test('acceptance 10: a denied microphone is explained, and no file is created', async ({
  openApp,
}) => {
  const { page } = await openNewGroup(openApp);
  await setDevSetting(page, 'Deny microphone', true);
  await page.getByRole('button', { name: 'Start recording' }).click();

  await expect(page.getByText('turn on the microphone for Doran in Settings')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(await listFileSizes(page)).toEqual([]);
});

test('recovers and uploads a recording after the app is killed 40 s in', async ({ openApp }) => {
  const { page, groupId } = await openNewGroup(openApp);
  await startRecording(page);
  await page.clock.fastForward(40_000);
  // 40 s of the sample exceed this size, and they reach the part in one write.
  await expect.poll(async () => Math.max(...(await listFileSizes(page)))).toBeGreaterThan(100_000);
  await restartApp(page);

  await expect(page.getByText('Your audio was recovered.')).toBeVisible();
  const { durationSec } = await waitForProcessedRecording(groupId);
  expect(durationSec).toBeGreaterThanOrEqual(40);
  expect(durationSec).toBeLessThan(60);
});

test('keeps the audio before and after a call, without the call', async ({ openApp }) => {
  const { page, groupId } = await openNewGroup(openApp);
  await startRecording(page);
  await page.clock.fastForward('01:00');

  await setDevSetting(page, 'Phone call', true);
  await expect(page.getByText('Paused for a call')).toBeVisible();
  await page.clock.fastForward('10:00');
  await setDevSetting(page, 'Phone call', false);
  await expect(page.getByText('Saving to this phone')).toBeVisible();
  await page.clock.fastForward('01:00');
  await page.getByRole('button', { name: 'Stop' }).click();

  const { durationSec } = await waitForProcessedRecording(groupId);
  expect(durationSec).toBeGreaterThanOrEqual(120);
  expect(durationSec).toBeLessThan(180);
});

test("moves a removed member's unsent recording to another group", async ({ openApp }) => {
  const { page, admin, groupId } = await openNewGroup(openApp);
  const otherGroup = await createTestGroup({ admin, name: 'Book club' });
  await setOffline(page, true);
  await recordOneMinute(page);
  await adminFirestore.doc(getEntityPath(groupId, 'members', admin.userId)).delete();
  await setOffline(page, false);

  await page.getByRole('button', { name: 'See your groups' }).click();
  await page.getByRole('button', { name: 'Its group is no longer available' }).click();
  await page.getByRole('button', { name: 'Move to another group' }).click();
  await page.getByRole('radio', { name: otherGroup.name }).click();

  expect((await waitForProcessedRecording(otherGroup.groupId)).durationSec).toBeGreaterThanOrEqual(
    60
  );
});
