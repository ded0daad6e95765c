import type { Page } from '@playwright/test';
import { addHours, subSeconds } from 'date-fns';

import { getCollectionPath, getEntityPath } from '~/api/model/paths';
import { addMessage, MESSAGE_PAGE_SIZE } from '~/api/service/chat';
import { DEV_PORTS } from '~/dev/config';

import { adminFirestore } from '../support/admin';
import { writeMessages } from '../support/writeMessages';
import { createTeam } from './support/createTeam';
import { expect, restartApp, setOffline, test } from './support/fixtures';
import { listStorageKeys } from './support/listStorageKeys';
import { pressButton } from './support/pressButton';
import { trackQueryLimits } from './support/trackQueryLimits';

async function createChatTeam() {
  const { groupId, emma, minsu } = await createTeam();
  function sendAsMinsu(text: string) {
    return addMessage(minsu.backend, { groupId, userId: minsu.userId }, text);
  }
  return { emma, minsu, groupId, sendAsMinsu };
}

/** Returns a member who joined just before the newest `unreadCount` of `messageCount` messages. */
async function createUserWithUnreadMessages(unreadCount: number, messageCount: number) {
  const { emma, minsu, groupId } = await createChatTeam();
  await writeMessages(groupId, minsu.userId, messageCount);
  const { docs } = await adminFirestore
    .collection(getCollectionPath(groupId, 'messages'))
    .orderBy('sentAt')
    .limitToLast(unreadCount)
    .get();
  await adminFirestore
    .doc(getEntityPath(groupId, 'members', emma.userId))
    .update({ joinedAt: subSeconds(docs[0].get('sentAt').toDate(), 1) });
  return emma;
}

async function openChat(page: Page) {
  await page.getByRole('button', { name: /^Launch team/ }).click();
  await page.getByRole('tab', { name: /^Chat/ }).click();
  return page;
}

/** A query is stored once its listener has received the server's rows. */
async function waitForMessageListeners(pages: Page[], listenerCount: number) {
  for (const page of pages) {
    await expect.poll(() => listStorageKeys(page, '/messages?')).toHaveLength(listenerCount);
  }
}

function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

function getMessage(page: Page, text: string) {
  return page.getByTestId('message-list').getByText(text, { exact: true });
}

/** Measures from the list's bottom edge, which the composer's offline notice moves. */
async function getOffsetInList(page: Page, text: string) {
  const listBox = await page.getByTestId('message-list').boundingBox();
  const messageBox = await getMessage(page, text).boundingBox();
  return listBox!.y + listBox!.height - messageBox!.y;
}

/** The list renders its rows in batches, so one scroll does not reach its oldest row. */
function scrollUpUntilVisible(page: Page, text: string) {
  return expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop += 200));
    await expect(getMessage(page, text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('older history loads on scroll without moving the visible messages', async ({ openApp }) => {
  const { emma, minsu, groupId } = await createChatTeam();
  await writeMessages(groupId, minsu.userId, 60);
  const page = await openChat(await openApp(emma));
  await expect(getMessage(page, 'Message 60')).toBeInViewport();
  // The cached newest message can render before the first page has arrived.
  await expect
    .poll(async () => (await listStorageKeys(page, '/messages/')).length)
    .toBeGreaterThanOrEqual(50);
  // Going offline delays the older page until the position has been measured.
  await setOffline(page, true);
  await scrollUpUntilVisible(page, 'Message 11');
  const expectedOffset = await getOffsetInList(page, 'Message 11');

  await setOffline(page, false);

  await expect(getMessage(page, 'Message 1')).toBeAttached();
  expect(await getOffsetInList(page, 'Message 11')).toBe(expectedOffset);
});

test('opening at an unread marker near the end of the page requests no older page', async ({
  openApp,
}) => {
  const page = await openApp(await createUserWithUnreadMessages(49, 60));
  const queryLimits = trackQueryLimits(page, 'messages');
  // The unread badge starts the first page's listener at launch.
  await restartApp(page);

  await openChat(page);
  await expect(page.getByText('New messages')).toBeInViewport();
  await pressButton(page, 'Jump to latest');
  await expect(getMessage(page, 'Message 60')).toBeInViewport();

  expect(Math.max(...queryLimits)).toBe(MESSAGE_PAGE_SIZE);
});

test('scrolling past an unread marker near the end of the page loads older history', async ({
  openApp,
}) => {
  const page = await openChat(await openApp(await createUserWithUnreadMessages(49, 60)));
  await expect(page.getByText('New messages')).toBeInViewport();

  await scrollUpUntilVisible(page, 'Message 1');

  await expect(getMessage(page, 'Message 1')).toBeVisible();
});

test('the chat opens at the unread marker, and jumps to the latest message', async ({
  openApp,
}) => {
  const page = await openChat(await openApp(await createUserWithUnreadMessages(30, 30)));
  await expect(page.getByText('New messages')).toBeInViewport();

  await pressButton(page, 'Jump to latest');
  await expect(getMessage(page, 'Message 30')).toBeInViewport();
});

test('the typing indicator appears and expires on a phone whose clock is ahead', async ({
  openApp,
}) => {
  const { emma, minsu } = await createChatTeam();
  const reader = await openChat(await openApp(emma));
  await reader.clock.setSystemTime(addHours(new Date(), 0.5));
  const writer = await openChat(await openApp(minsu));

  await getComposer(writer).fill('One moment');

  await expect(reader.getByText('Minsu is typing')).toBeVisible();
  await expect(reader.getByText('Minsu is typing')).toBeHidden();
});

test('reading on one device clears the unread count on the other', async ({ openApp }) => {
  const { emma, sendAsMinsu } = await createChatTeam();
  const phone = await openApp(emma);
  const tablet = await openApp(emma);
  await waitForMessageListeners([phone, tablet], 1);
  await sendAsMinsu('First');
  // The first unread message starts the listener of the first page.
  await waitForMessageListeners([phone, tablet], 2);
  await sendAsMinsu('Second');
  const groupCard = tablet.getByRole('button', { name: /^Launch team,/ });
  await expect(groupCard).toHaveAccessibleName(/2 unread/);

  await openChat(phone);

  await expect(groupCard).not.toHaveAccessibleName(/unread/);
});

test('offline after a restart, history and the draft remain and Send is disabled', async ({
  openApp,
}) => {
  const { emma, sendAsMinsu } = await createChatTeam();
  await sendAsMinsu('See you at ten');
  const page = await openChat(await openApp(emma));
  await expect(getMessage(page, 'See you at ten')).toBeVisible();
  await getComposer(page).fill('네, 좋아요');

  await setOffline(page, true);
  await restartApp(page);
  await openChat(page);

  await expect(getMessage(page, 'See you at ten')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('네, 좋아요');
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a message sent on a stalled network outlives its screen and arrives once', async ({
  openApp,
}) => {
  const { emma, groupId } = await createChatTeam();
  const page = await openChat(await openApp(emma));
  await expect(page.getByText('No messages yet')).toBeVisible();
  const firestoreUrlPattern = new RegExp(`:${DEV_PORTS.firestore}/`);
  await page.route(firestoreUrlPattern, (route) => route.abort());

  await getComposer(page).fill('In a tunnel');
  await pressButton(page, 'Send');
  await pressButton(page, 'All groups');
  await openChat(page);
  await expect(page.getByText('Sending')).toBeVisible();
  await page.unroute(firestoreUrlPattern);

  await expect(page.getByText('Sending')).toBeHidden();
  await expect(getMessage(page, 'In a tunnel')).toHaveCount(1);
  const stored = await adminFirestore.collection(getCollectionPath(groupId, 'messages')).get();
  expect(stored.size).toBe(1);
});

test('sending during Hangul composition keeps the last syllable', async ({ openApp }) => {
  const { emma } = await createChatTeam();
  const page = await openChat(await openApp(emma));
  await getComposer(page).fill('안녕하세');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.imeSetComposition', {
    text: '요',
    selectionStart: 1,
    selectionEnd: 1,
  });

  await pressButton(page, 'Send');

  await expect(getMessage(page, '안녕하세요')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('');
});
