import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { SEED_BOARDS } from '~/dev/seed/boardData';

import { openGroupTab } from '../e2e/support/openGroupTab';
import { pressButton } from '../e2e/support/pressButton';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { captureScreen, expect, setOffline, test } from './support/fixtures';

async function openBoard(page: Page, groupName: string, t: TFunction) {
  await openGroupTab(page, groupName, t('groups.tabs.Board'));
}

test('feed, post and poll', async ({ openPhone, seed, t }) => {
  const { posts, polls } = SEED_BOARDS.find(({ groupId }) => groupId === seed.group.groupId)!;
  const page = await openPhone(seed.admin);
  await openBoard(page, seed.group.name, t);
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await captureScreen(page, 'board-feed');

  await page.getByRole('button', { name: posts[0].title }).click();
  await expect(page.getByRole('link')).toBeVisible();
  await captureScreen(page, 'board-post');

  await pressButton(page, t('board.post.actions'));
  await expect(page.getByRole('button', { name: t('board.post.unpin') })).toBeVisible();
  await captureScreen(page, 'board-post-menu');

  await page.keyboard.press('Escape');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('board.filters.poll'));
  await page.getByRole('button', { name: polls[0].question }).click();
  await expect(page.getByRole('heading', { name: t('board.poll.voters') })).toBeVisible();
  await captureScreen(page, 'board-poll');

  await pressButton(page, t('common.back'));
  await page.getByRole('button', { name: polls[1].question }).click();
  await expect(page.getByRole('heading', { name: polls[1].question })).toBeVisible();
  await captureScreen(page, 'board-poll-closed');
});

test('empty board, forms and pending items', async ({ openPhone, language, t }) => {
  const admin = await createTestUser({ language });
  const group = await createTestGroup({ admin });
  const page = await openPhone(admin);
  await openBoard(page, group.name, t);
  await expect(page.getByText(t('board.empty.all'))).toBeVisible();
  await captureScreen(page, 'board-empty');

  await setOffline(page, true);
  await pressButton(page, t('board.empty.start'));
  await expect(page.getByRole('button', { name: t('board.create.poll') })).toBeVisible();
  await captureScreen(page, 'board-add');

  await page.getByRole('button', { name: t('board.create.poll') }).click();
  await pressButton(page, t('board.pollForm.addOption'));
  const texts = [t('board.pollForm.questionPlaceholder'), '10:00', '14:00', '10:00'];
  for (const [index, text] of texts.entries()) {
    await page.getByRole('textbox').nth(index).fill(text);
  }
  await pressButton(page, t('board.pollForm.submit'));
  await expect(page.getByText(t('board.pollForm.duplicateOption'))).toBeVisible();
  await captureScreen(page, 'board-poll-form');

  await pressButton(page, t('board.pollForm.removeOption', { number: 3 }));
  await pressButton(page, t('board.pollForm.submit'));
  await pressButton(page, t('board.add'));
  await page.getByRole('button', { name: t('board.create.idea') }).click();
  await page
    .getByRole('textbox', { name: t('board.postForm.title') })
    .fill(t('board.empty.description'));
  await captureScreen(page, 'board-post-form');

  await pressButton(page, t('board.postForm.submit'));
  await expect(page.getByTestId('post-card')).toBeVisible();
  await captureScreen(page, 'board-pending');
});
