import type { Page } from '@playwright/test';

import { adminFirestore } from '../support/admin';
import { createPostFields } from '../support/boardFixtures';
import { createTeam, GROUP_NAME } from './support/createTeam';
import { expect, restartApp, setOffline, test } from './support/fixtures';
import { listStorageKeys } from './support/listStorageKeys';
import { openGroupTab } from './support/openGroupTab';
import { pressButton } from './support/pressButton';
import { removeMember } from './support/removeMember';

const POLL_QUESTION = 'Where is the party?';

async function openTab(page: Page, tabName: string) {
  await openGroupTab(page, GROUP_NAME, tabName);
  return page;
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name }).fill(text);
}

async function createPoll(page: Page) {
  await pressButton(page, 'Polls');
  await pressButton(page, 'Create a poll');
  await fillField(page, 'Question', POLL_QUESTION);
  await fillField(page, 'Option 1', 'Rooftop');
  await fillField(page, 'Option 2', 'Office');
  await pressButton(page, 'Add option');
  await fillField(page, 'Option 3', 'Park');
  await pressButton(page, 'Start poll');
}

function getOption(page: Page, name: string) {
  return page.getByRole('radio', { name });
}

test('acceptance 7: a closed poll shows the final votes and disables voting', async ({
  openApp,
}) => {
  const { emma, minsu } = await createTeam();
  const adminPage = await openTab(await openApp(emma), 'Board');
  const memberPage = await openTab(await openApp(minsu), 'Board');
  await createPoll(memberPage);

  await getOption(adminPage, 'Rooftop').click();
  await getOption(memberPage, 'Park').click();
  await expect(getOption(adminPage, 'Park, 1 vote, 50%')).toBeVisible();
  await getOption(memberPage, 'Rooftop').click();
  await expect(getOption(adminPage, 'Rooftop, 2 votes, 100%')).toBeVisible();
  await adminPage.getByRole('button', { name: POLL_QUESTION }).click();
  await pressButton(adminPage, 'Close poll now');
  await pressButton(adminPage, 'Close poll');

  for (const page of [adminPage, memberPage]) {
    await expect(getOption(page, 'Rooftop, 2 votes, 100%')).toBeDisabled();
    await expect(getOption(page, 'Office, 0 votes, 0%')).toBeDisabled();
    await expect(getOption(page, 'Park, 0 votes, 0%')).toBeDisabled();
  }
  await expect(memberPage.getByText('Winner: Rooftop')).toBeVisible();
});

test('acceptance 8: a chat message appears on the other device', async ({ openApp }) => {
  const { emma, minsu } = await createTeam();
  const senderPage = await openTab(await openApp(emma), 'Chat');
  const receiverPage = await openTab(await openApp(minsu), 'Chat');

  await fillField(senderPage, 'Message', '회의록 올렸어요');
  await pressButton(senderPage, 'Send');

  await expect(receiverPage.getByText('회의록 올렸어요', { exact: true })).toBeVisible();
});

test('acceptance 12: one of four units done shows 25%', async ({ openApp }) => {
  const { emma, minsu } = await createTeam('study');
  const emmaPage = await openTab(await openApp(emma), 'Documents');
  const minsuPage = await openTab(await openApp(minsu), 'Documents');
  for (const page of [emmaPage, minsuPage]) {
    await page.getByRole('button', { name: /^Progress, / }).click();
  }
  await pressButton(emmaPage, 'Add units');
  await fillField(emmaPage, 'Unit names', 'Sorting\nBinary search\nGraphs\nHashing');
  await pressButton(emmaPage, 'Add');
  await expect(minsuPage.getByRole('checkbox')).toHaveCount(4);

  await minsuPage.getByRole('checkbox', { name: 'Sorting' }).click();

  await expect(minsuPage.getByRole('progressbar', { name: 'Your progress' })).toHaveText('25%');
  await expect(emmaPage.getByRole('progressbar', { name: 'Progress of Minsu' })).toHaveAttribute(
    'aria-valuenow',
    '25'
  );
  await expect(emmaPage.getByRole('progressbar', { name: 'Your progress' })).toHaveText('0%');
});

test('a removed member who has the group open loses its screens and its cache', async ({
  openApp,
}) => {
  const { groupId, emma, minsu } = await createTeam();
  const postsPath = `groups/${groupId}/posts`;
  await adminFirestore
    .collection(postsPath)
    .add(createPostFields({ groupId, authorId: emma.userId }));
  const adminPage = await openTab(await openApp(emma), 'Board');
  const memberPage = await openTab(await openApp(minsu), 'Board');
  await expect(memberPage.getByTestId('post-card')).toBeVisible();
  await expect.poll(() => listStorageKeys(memberPage, postsPath)).not.toEqual([]);

  await removeMember(adminPage, GROUP_NAME, 'Minsu');

  await expect(memberPage.getByText('This group is no longer available')).toBeVisible();
  await expect(memberPage.getByTestId('post-card')).toHaveCount(0);
  await expect.poll(() => listStorageKeys(memberPage, `groups/${groupId}`)).toEqual([]);
});

test('a post and a comment written offline are sent after a restart', async ({ openApp }) => {
  const { emma, minsu } = await createTeam();
  const authorPage = await openTab(await openApp(minsu), 'Board');
  await pressButton(authorPage, 'Add the first post');
  await setOffline(authorPage, true);
  await authorPage.getByRole('button', { name: 'Share an idea' }).click();
  await fillField(authorPage, 'Title', 'Lunch talks');
  await pressButton(authorPage, 'Post');
  await authorPage.getByTestId('post-card').click();
  await fillField(authorPage, 'Write a comment', 'I can go first');
  await pressButton(authorPage, 'Send');
  await expect(authorPage.getByTestId('comment-row')).toBeVisible();

  await restartApp(authorPage);
  await openTab(authorPage, 'Board');
  await expect(authorPage.getByTestId('post-card')).toContainText('Pending');
  await authorPage.getByTestId('post-card').click();
  await expect(authorPage.getByTestId('comment-row')).toContainText('Pending');
  await setOffline(authorPage, false);

  await expect(authorPage.getByText('Pending')).toHaveCount(0);
  const readerPage = await openTab(await openApp(emma), 'Board');
  await readerPage.getByRole('button', { name: /Lunch talks.*1 comment/ }).click();
  await expect(readerPage.getByTestId('comment-row')).toContainText('I can go first');
});
