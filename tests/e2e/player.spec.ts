import type { Page } from '@playwright/test';

import { getDocumentReference } from '~/functions/src/common/recordingEntities';

import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { createNumberedSegments, MEETING_TITLE } from '../support/meetingData';
import { writeMeeting, writeSpeakerTask } from '../support/writeMeeting';
import { expect, type OpenApp, restartApp, setOffline, test } from './support/fixtures';
import { pressButton } from './support/pressButton';
import { waitForCachedTranscript } from './support/waitForCachedTranscript';

const GROUP_NAME = 'Launch team';
const SEGMENT_COUNT = 300;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function getPositionSec(page: Page): Promise<number> {
  return Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
}

async function navigateToMeeting(page: Page): Promise<void> {
  await page.getByRole('button', { name: GROUP_NAME }).click();
  await page.getByRole('button', { name: MEETING_TITLE }).click();
  await expect(getButton(page, 'Play')).toBeVisible();
}

async function openMeeting(openApp: OpenApp) {
  const admin = await createTestUser({ displayName: 'Jiwoo' });
  const member = await createTestUser({ displayName: 'Minsu' });
  const { groupId } = await createTestGroup({ admin, members: [member], name: GROUP_NAME });
  const documentKey = await writeMeeting({
    groupId,
    ownerId: admin.userId,
    segments: createNumberedSegments(SEGMENT_COUNT),
    audioDurationMs: SEGMENT_COUNT * 10_000,
  });
  const page = await openApp(admin);
  await navigateToMeeting(page);
  return { page, admin, member, documentKey };
}

function openTranscript(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Transcript' }).click();
}

test('the audio plays from a time chip, a line and the scrubber', async ({ openApp }) => {
  const { page } = await openMeeting(openApp);
  const activeLine = page.getByTestId('active-line');

  await test.step('time chip', async () => {
    await pressButton(page, 'Play from 02:00');
    await expect.poll(() => getPositionSec(page)).toBeGreaterThan(120);
    await openTranscript(page);
    await expect(activeLine).toBeInViewport();
  });

  await test.step('line', async () => {
    await page.getByText('Line 17.').click();
    await expect(activeLine).toHaveText('Line 17.');
    await expect.poll(() => getPositionSec(page)).toBeGreaterThan(170);
  });

  await test.step('scrubber', async () => {
    await page.getByRole('slider').tap();
    await expect(activeLine).toHaveText(/^Line 1[45]\d\.$/);
    await expect(activeLine).toBeInViewport();
  });
});

test('the transcript follows playback until the user scrolls', async ({ openApp }) => {
  const { page } = await openMeeting(openApp);
  const followButton = getButton(page, 'Back to playing line');
  await openTranscript(page);
  await page.getByText('Line 1.').click();
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(11);

  await page.mouse.wheel(0, 4_000);
  await expect(followButton).toBeVisible();

  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(21);
  await expect(page.getByTestId('active-line')).not.toBeInViewport();

  await followButton.click();
  await expect(page.getByTestId('active-line')).toBeInViewport();
});

test('linking a speaker names their lines and assigns their task', async ({ openApp }) => {
  const { page, admin, member, documentKey } = await openMeeting(openApp);
  const task = await writeSpeakerTask(documentKey, admin.userId);
  await openTranscript(page);

  await pressButton(page, /^Speaker 2, 50%/);
  await page.getByRole('radio', { name: 'Minsu' }).click();
  await pressButton(page, 'Link speaker');

  await expect(getButton(page, 'Minsu 00:10 Line 1.')).toBeVisible();
  expect((await task.get()).get('assigneeId')).toBe(member.userId);
});

test('a corrected line replaces the original', async ({ openApp }) => {
  const { page } = await openMeeting(openApp);
  await openTranscript(page);

  await page.getByText('Line 2.').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Correct text')).toBeVisible();
  await page.mouse.up();
  await pressButton(page, 'Correct text');
  await page.getByRole('textbox', { name: 'What was said' }).fill('예산은 3~5명 기준이에요.');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Speaker 1 00:20 예산은 3~5명 기준이에요.')).toBeVisible();
});

test('a transcript read earlier opens offline after a restart', async ({ openApp }) => {
  const { page } = await openMeeting(openApp);
  await waitForCachedTranscript(page);

  await setOffline(page, true);
  await restartApp(page);
  await navigateToMeeting(page);
  await pressButton(page, 'Play from 02:00');

  await expect(page.getByTestId('active-line')).toHaveText('Line 12.');
  await expect(page.getByTestId('active-line')).toBeInViewport();
});

test('the owner deletes a document', async ({ openApp }) => {
  const { page, documentKey } = await openMeeting(openApp);

  await pressButton(page, 'More');
  await pressButton(page, 'Delete document');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('tab', { name: 'Documents' })).toBeVisible();
  await expect(page.getByText(MEETING_TITLE)).toHaveCount(0);
  const snapshot = await getDocumentReference(documentKey.groupId, documentKey.documentId).get();
  expect(snapshot.exists).toBe(false);
});
