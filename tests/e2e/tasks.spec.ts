import { TZDate } from '@date-fns/tz';
import type { Page } from '@playwright/test';
import { addDays, addMinutes, addMonths, format, startOfMinute } from 'date-fns';

import { readSampleAudio } from '~/dev/seed/writeRecording';

import { adminFirestore } from '../support/admin';
import { createEventFields } from '../support/taskFixtures';
import { createRecording, uploadAudio, waitForFinalState } from '../support/uploadRecording';
import { waitUntil } from '../support/waitUntil';
import { writeTask } from '../support/writeTask';
import { createTeam, GROUP_NAME } from './support/createTeam';
import { pickDateTime } from './support/dateTimeField';
import { expect, restartApp, setOffline, test } from './support/fixtures';
import {
  enablePushes,
  getShownNotification,
  runScheduler,
  tapNotification,
} from './support/notifications';
import { openGroupTab } from './support/openGroupTab';
import { pressButton } from './support/pressButton';
import { installClock } from './support/recorder';
import { swipeLeft } from './support/swipeLeft';

const TASK_TITLE = 'Send the report';

async function openTasks(page: Page) {
  await page.getByRole('button', { name: GROUP_NAME }).click();
  await pressButton(page, 'Tasks');
}

async function openCalendar(page: Page) {
  await openGroupTab(page, GROUP_NAME, 'Calendar');
}

/** In the browser, `AppState` follows the document's visibility. */
function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance 3: a spoken deadline becomes a task with its source', async ({ openApp }) => {
  const { groupId, emma, minsu } = await createTeam();
  const tuesdayMorning = new Date('2025-01-07T08:00+09:00');
  const mediaKey = await createRecording(emma, groupId, {
    language: 'en',
    startedAt: tuesdayMorning,
  });
  await uploadAudio(emma, mediaKey, readSampleAudio('en-minutes'));
  const page = await openApp(minsu);
  await waitForFinalState(mediaKey);

  await openTasks(page);
  const row = page.getByTestId('task-row').filter({ hasText: 'the report' });
  await row.getByText('Fri, Jan 10, 2025').click();
  await expect(page.getByRole('button', { name: 'Assignee, Minsu (you)' })).toBeVisible();
  await expect(page.getByText('“Minsu sends the report by Friday.”')).toBeVisible();

  await pressButton(page, 'Back');
  await row.getByRole('button', { name: 'Open document' }).click();
  await expect(page.getByTestId('active-line')).toHaveText('Minsu sends the report by Friday.');
});

test('acceptance 9: a reminder fires in the background and opens its task', async ({ openApp }) => {
  const { groupId, minsu } = await createTeam();
  const task = await writeTask({ groupId, ownerId: minsu.userId, dueAt: addDays(new Date(), 3) });
  const page = await openApp(minsu);
  await installClock(page, minsu.userId);
  await openTasks(page);
  await page.getByRole('button', { name: TASK_TITLE }).click();

  const remindAt = startOfMinute(addMinutes(new Date(), 5));
  await pressButton(page, 'Add a reminder');
  await pickDateTime(page, 'Reminder', remindAt);
  await expect.poll(async () => (await task.get()).get('remindAt')?.toDate()).toEqual(remindAt);
  await pressButton(page, 'Back');
  await setVisibility(page, 'hidden');

  await page.clock.pauseAt(addMinutes(remindAt, -1));
  await expect(getShownNotification(page, TASK_TITLE)).toBeHidden();
  await page.clock.fastForward('01:00');
  await page.clock.resume();
  await tapNotification(page, TASK_TITLE);
  await setVisibility(page, 'visible');

  await expect(page.getByRole('heading', { name: TASK_TITLE })).toBeVisible();
});

test("another member gets an event's push, which opens the event", async ({ openApp }) => {
  const { groupId, emma, minsu } = await createTeam();
  const minsuPage = await openApp(minsu);
  await enablePushes(minsuPage, minsu.userId);
  const emmaPage = await openApp(emma);

  await openCalendar(emmaPage);
  await pressButton(emmaPage, 'Add event');
  await emmaPage.getByRole('textbox', { name: 'Title' }).fill('Design review');
  await pickDateTime(emmaPage, 'Start', addMinutes(new Date(), 25));
  await pressButton(emmaPage, 'Save');
  const events = adminFirestore.collection(`groups/${groupId}/events`);
  await runScheduler(await waitUntil(async () => (await events.get()).docs[0]?.id));

  await tapNotification(minsuPage, 'Design review');
  await expect(minsuPage.getByRole('heading', { name: 'Design review' })).toBeVisible();
});

test('a task that is created and completed offline syncs after a restart', async ({ openApp }) => {
  const { groupId, minsu } = await createTeam();
  const page = await openApp(minsu);
  await openTasks(page);
  await expect(page.getByText('Nothing on your list')).toBeVisible();

  await setOffline(page, true);
  await pressButton(page, 'Add task');
  await page.getByRole('textbox', { name: 'Task' }).fill(TASK_TITLE);
  await pressButton(page, 'Add a deadline');
  await pressButton(page, 'Save');
  await page.getByRole('checkbox', { name: TASK_TITLE }).click();
  await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();

  await restartApp(page);
  await openCalendar(page);
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(page.getByRole('checkbox', { name: TASK_TITLE })).toBeChecked();
  await expect(page.getByText('Pending')).toBeVisible();

  await setOffline(page, false);
  await expect(page.getByText('Pending')).toBeHidden();
  const { docs } = await adminFirestore.collection(`groups/${groupId}/tasks`).get();
  expect(docs.map((task) => task.data())).toMatchObject([
    { title: TASK_TITLE, assigneeId: minsu.userId, done: true },
  ]);
});

test('Task detail shows a change from the list when it is reopened offline', async ({
  openApp,
}) => {
  const { groupId, minsu } = await createTeam();
  await writeTask({ groupId, ownerId: minsu.userId });
  const page = await openApp(minsu);
  await openTasks(page);
  await pressButton(page, TASK_TITLE);
  await expect(page.getByRole('heading', { name: TASK_TITLE })).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('checkbox', { name: TASK_TITLE }).click();
  await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();
  await expect(page.getByText('Pending')).toBeHidden();

  await setOffline(page, true);
  await pressButton(page, TASK_TITLE);

  await expect(page.getByRole('heading', { name: TASK_TITLE })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: TASK_TITLE })).toBeChecked();
});

test('a swipe deletes a task on the server once Undo has expired', async ({ openApp }) => {
  const { groupId, minsu } = await createTeam();
  const task = await writeTask({ groupId, ownerId: minsu.userId });
  const page = await openApp(minsu);
  await openTasks(page);

  await swipeLeft(page.getByTestId('task-row'));
  await pressButton(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();

  await expect.poll(async () => (await task.get()).exists).toBe(false);
  expect(await page.getByRole('button', { name: 'Undo' }).count()).toBe(0);
});

test('a phone in Los Angeles shows 08:00 Seoul time on the previous day', async ({ openApp }) => {
  const { groupId, minsu } = await createTeam();
  const timezoneId = 'America/Los_Angeles';
  const nextMonth = addMonths(TZDate.tz(timezoneId), 1);
  const dayKey = format(nextMonth, 'yyyy-MM-20');
  await adminFirestore.collection(`groups/${groupId}/events`).add(
    createEventFields({
      groupId,
      createdBy: minsu.userId,
      startAt: `${dayKey}T08:00+09:00`,
      endAt: `${dayKey}T09:00+09:00`,
    })
  );
  const page = await openApp(minsu);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId });
  await openCalendar(page);

  await swipeLeft(page.getByRole('button', { name: /^Friday,/ }).first());
  await page.getByRole('button', { name: format(nextMonth, 'MMM 19,') }).click();

  await expect(page.getByText('Design review')).toBeVisible();
});
