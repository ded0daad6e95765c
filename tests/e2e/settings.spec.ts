import { listDevices } from '~/functions/src/notifications/devices';

import { adminAuth, adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { getSignInCode } from '../support/getSignInCode';
import { NOTE_SUMMARY, NOTE_TITLE } from '../support/noteFixtures';
import { writeNote } from '../support/writeNote';
import { expect, restartApp, test } from './support/fixtures';
import { listStorageKeys } from './support/listStorageKeys';
import { enablePushes } from './support/notifications';
import { pressButton } from './support/pressButton';

const DARK_THEME_TEXT_COLOR = 'rgb(250, 250, 250)';

let user;
let group;
let page;

function readStoredItems() {
  return page.evaluate(() => Object.entries(localStorage));
}

test.beforeEach(async ({ openApp }) => {
  user = await createTestUser();
  group = await createTestGroup({ admin: user });
  page = await openApp(user, { colorScheme: 'light' });
});

test('acceptance 11: Dark switches every screen without a restart', async () => {
  await pressButton(page, 'Settings');

  await page.getByRole('tab', { name: 'Dark' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR
  );
  await pressButton(page, 'Back');
  await expect(page.getByText(group.name)).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  await page.getByText(group.name).click();
  await expect(page.getByText('No documents yet')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('the theme survives a restart', async () => {
  await pressButton(page, 'Settings');
  await page.getByRole('tab', { name: 'Dark' }).click();
  await expect.poll(() => listStorageKeys(page, 'preferences')).toHaveLength(1);

  await restartApp(page);

  await expect(page.getByText(group.name)).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('the language switches without a restart', async () => {
  await pressButton(page, 'Settings');

  await pressButton(page, /Language/);
  await page.getByRole('radio', { name: '한국어' }).click();

  await pressButton(page, '뒤로');
  await expect(page.getByRole('button', { name: '그룹 만들기' })).toBeVisible();
});

test('sign-out unregisters the device and leaves nothing for the next account', async () => {
  const nextUser = await createTestUser();
  await enablePushes(page, user.userId);
  await pressButton(page, 'Settings');

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await pressButton(page, 'Sign in');
  await page.getByLabel('E-mail address').fill(nextUser.email);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await getSignInCode(nextUser.email));

  await expect(page.getByText('No groups yet')).toBeVisible();
  expect(await listStorageKeys(page, user.userId)).toEqual([]);
  await expect.poll(() => listDevices([user.userId])).toEqual([]);
});

test('deleting the account signs out and removes the user', async () => {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await expect(page.getByText('What is deleted')).toBeVisible();

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect
    .poll(async () => (await adminAuth.getUsers([{ uid: user.userId }])).users, {
      timeout: 120_000,
    })
    .toEqual([]);
  expect((await adminFirestore.doc(`groups/${group.groupId}`).get()).exists).toBe(false);
});

test('raw AsyncStorage holds no document text, message text or auth token', async () => {
  const messageText = 'The venue is booked';
  await writeNote(group.groupId, user.userId);
  await adminFirestore
    .collection(`groups/${group.groupId}/messages`)
    .add({ senderId: user.userId, text: messageText, sentAt: new Date() });

  await page.getByRole('button', { name: group.name }).click();
  await page.getByRole('button', { name: NOTE_TITLE }).click();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByText(messageText)).toBeVisible();
  for (const expectedKeyPart of ['/documents/', '/messages/', 'authUser']) {
    await expect.poll(() => listStorageKeys(page, expectedKeyPart)).not.toEqual([]);
  }

  const storedText = (await readStoredItems())
    .flatMap(([key, value]) => [key, value, Buffer.from(value, 'base64').toString()])
    .join('\n');
  for (const secret of [
    NOTE_TITLE,
    NOTE_SUMMARY,
    messageText,
    user.email,
    'refreshToken',
    'eyJhbGci',
  ]) {
    expect(storedText).not.toContain(secret);
  }
});
