import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import { pickDateTime } from '../e2e/support/dateTimeField';
import { openGroupTab } from '../e2e/support/openGroupTab';
import { pressButton } from '../e2e/support/pressButton';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { captureScreen, expect, setOffline, test } from './support/fixtures';

const SEEDED_TITLES = {
  ko: {
    otherMemberTask: '결제 오류 재현하기',
    unassignedTask: '출시 파티 장소 알아보기',
    event: '출시 준비 워크숍',
  },
  en: {
    otherMemberTask: 'Reproduce the checkout error',
    unassignedTask: 'Find a venue for the launch party',
    event: 'Launch offsite',
  },
};

/** The list renders a row only when it is near the viewport. */
async function scrollToButton(page: Page, name: string) {
  const button = page.getByRole('button', { name }).first();
  await page.mouse.move(100, 400);
  await expect(async () => {
    if (!(await button.isVisible())) {
      await page.mouse.wheel(0, 400);
    }
    await expect(button).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  return button;
}

test('task lists and details', async ({ openPhone, seed, language, t }) => {
  const titles = SEEDED_TITLES[language];
  const sourceName = t('tasks.source.open', { title: '' });
  const page = await openPhone(seed.admin);
  await page.getByRole('button', { name: t('tasks.summary.dueThisWeek') }).click();
  await expect(page.getByRole('heading', { name: t('tasks.sections.overdue') })).toBeVisible();
  await captureScreen(page, 'tasks-all-groups');

  await pressButton(page, t('common.back'));
  await page.getByRole('button', { name: seed.group.name }).click();
  await pressButton(page, t('groups.tasks'));
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'tasks-mine');

  await page.getByRole('tab', { name: t('tasks.scopes.group') }).click();
  const otherMemberTask = await scrollToButton(page, titles.otherMemberTask);
  await captureScreen(page, 'tasks-group');

  await otherMemberTask.click();
  await expect(page.getByRole('heading', { name: titles.otherMemberTask })).toBeVisible();
  await captureScreen(page, 'tasks-detail-read-only');

  await pressButton(page, t('common.back'));
  await (await scrollToButton(page, titles.unassignedTask)).click();
  await expect(page.getByRole('button', { name: t('tasks.assignee.take') })).toBeVisible();
  await captureScreen(page, 'tasks-detail-unassigned');

  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('tasks.scopes.mine') }).click();
  await scrollToButton(page, sourceName);
  const extractedRows = page
    .getByTestId('task-row')
    .filter({ has: page.getByRole('button', { name: sourceName }) });
  await extractedRows.getByRole('button').first().click();
  await expect(page.getByText(/^“.+”$/)).toBeVisible();
  await captureScreen(page, 'tasks-detail');

  await page.getByRole('button', { name: t('tasks.assignee.label') }).click();
  await expect(page.getByRole('radio', { name: t('tasks.assignee.none') })).toBeVisible();
  await captureScreen(page, 'tasks-assignee');
});

test('calendar and event', async ({ openPhone, seed, language, t }) => {
  const page = await openPhone(seed.admin);
  await openGroupTab(page, seed.group.name, t('groups.tabs.Calendar'));
  await expect(
    page.getByRole('button', { name: t('calendar.eventCount', { count: 1 }) }).first()
  ).toBeVisible();
  await captureScreen(page, 'calendar-month');

  await page.getByRole('tab', { name: t('calendar.views.agenda') }).click();
  await expect(page.getByText(/\d – \d/).first()).toBeVisible();
  await captureScreen(page, 'calendar-agenda');

  await (await scrollToButton(page, SEEDED_TITLES[language].event)).click();
  await expect(page.getByText(t('calendar.detail.createdBy'))).toBeVisible();
  await captureScreen(page, 'calendar-event');

  await pressButton(page, t('calendar.form.editHeader'));
  await pickDateTime(page, t('calendar.form.end'), subDays(new Date(), 2), t);
  await expect(page.getByText(t('calendar.form.endBeforeStart'))).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'calendar-edit-invalid');
});

test('empty states and a task that is added offline', async ({ openPhone, language, t }) => {
  const admin = await createTestUser();
  const { name } = await createTestGroup({ admin });
  const page = await openPhone(admin);
  await page.getByRole('button', { name }).click();
  await page.getByRole('tab', { name: t('groups.tabs.Calendar') }).click();
  await pressButton(page, t('calendar.nextMonth'));
  await expect(page.getByText(t('calendar.emptyDay'))).toBeVisible();
  await captureScreen(page, 'calendar-month-empty');

  await page.getByRole('tab', { name: t('calendar.views.agenda') }).click();
  await expect(page.getByText(t('calendar.emptyAgenda.title'))).toBeVisible();
  await captureScreen(page, 'calendar-agenda-empty');

  await pressButton(page, t('groups.tasks'));
  await expect(page.getByText(t('tasks.empty.mine.title'))).toBeVisible();
  await captureScreen(page, 'tasks-empty');

  await pressButton(page, t('tasks.add'));
  await page.getByRole('textbox').fill(SEEDED_TITLES[language].unassignedTask);
  await pressButton(page, t('tasks.deadline.add'));
  await pressButton(page, t('tasks.reminder.add'));
  await pickDateTime(page, t('tasks.reminder.label'), subDays(new Date(), 1), t);
  await expect(page.getByText(t('tasks.reminder.inPast'))).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'tasks-new-invalid');

  await setOffline(page, true);
  await pressButton(page, t('common.dateField.clear', { label: t('tasks.reminder.label') }));
  await pressButton(page, t('tasks.reminder.add'));
  await pressButton(page, t('common.save'));
  await expect(page.getByTestId('task-row').getByText(t('common.pending'))).toBeVisible();
  await captureScreen(page, 'tasks-pending');
});
