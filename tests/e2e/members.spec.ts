import { deleteGroupCallable } from '~/api/model/membership';
import { getGroupPath } from '~/api/model/paths';
import { invokeCallable } from '~/platform/backend';

import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { waitUntil } from '../support/waitUntil';
import { expect, restartApp, setOffline, test } from './support/fixtures';
import { openGroupMenuItem } from './support/openGroupMenuItem';
import { pressButton } from './support/pressButton';
import { openRecordTab, startRecording } from './support/recorder';
import { removeMember } from './support/removeMember';

const GROUP_NAME = 'Launch team';
const UNSENT_RECORDING_TEXT = 'Its group is no longer available';

let admin, member, groupId;

test.beforeEach(async () => {
  admin = await createTestUser({ displayName: 'Jiwoo' });
  member = await createTestUser({ displayName: 'Minsu' });
  ({ groupId } = await createTestGroup({ admin, members: [member], name: GROUP_NAME }));
});

async function openGroupScreen(page, itemName) {
  await page.getByRole('button', { name: GROUP_NAME }).click();
  await openGroupMenuItem(page, GROUP_NAME, itemName);
}

async function recordOffline(page) {
  await openRecordTab(page, GROUP_NAME);
  await setOffline(page, true);
  await startRecording(page);
  await expect(page.getByRole('timer')).not.toHaveText(/00:0[01]/);
  await page.getByRole('button', { name: 'Stop' }).click();
  await expect(page.getByRole('timer')).toBeHidden();
}

test('a new user joins with the code that the admin has just rotated', async ({ openApp }) => {
  const adminPage = await openApp(admin);
  await openGroupScreen(adminPage, 'Members and invite');
  const inviteCode = adminPage.getByTestId('invite-code');
  const oldCode = await inviteCode.innerText();
  await pressButton(adminPage, 'Get a new code');
  await pressButton(adminPage, 'Replace');
  await expect(inviteCode).not.toHaveText(oldCode);

  const newUserPage = await openApp(await createTestUser({ displayName: 'Seoyeon' }));
  await pressButton(newUserPage, 'Join by invite code');
  await newUserPage.getByRole('textbox').fill(await inviteCode.innerText());
  await pressButton(newUserPage, 'Join');

  await expect(adminPage.getByRole('button', { name: 'Seoyeon' })).toBeVisible();
});

test('the last admin leaves, and the successor gets the invite code', async ({ openApp }) => {
  const memberPage = await openApp(member);
  await openGroupScreen(memberPage, 'Members and invite');
  const adminPage = await openApp(admin);
  await openGroupScreen(adminPage, 'Group settings');

  await pressButton(adminPage, 'Leave group');
  await pressButton(adminPage, 'Leave');

  await expect(adminPage.getByText('No groups yet')).toBeVisible();
  await expect(memberPage.getByTestId('invite-code')).toBeVisible();
});

test('an admin deletes the group', async ({ openApp }) => {
  const page = await openApp(admin);
  await openGroupScreen(page, 'Group settings');

  await page.getByRole('button', { name: 'Delete group' }).click();
  await pressButton(page, 'Delete');

  await expect(page.getByText('No groups yet')).toBeVisible();
});

test('a removed member exports their unsent recording', async ({ openApp }) => {
  const memberPage = await openApp(member);
  await recordOffline(memberPage);
  const adminPage = await openApp(admin);
  await adminPage.getByRole('button', { name: GROUP_NAME }).click();
  await removeMember(adminPage, GROUP_NAME, 'Minsu');
  await setOffline(memberPage, false);

  await pressButton(memberPage, 'See your groups');
  await memberPage.getByRole('button', { name: UNSENT_RECORDING_TEXT }).click();
  const download = memberPage.waitForEvent('download');
  await memberPage.getByRole('dialog').getByRole('button', { name: 'Export' }).click();

  expect((await download).suggestedFilename()).toMatch(/\.aac$/);
});

test('an unsent recording outlives its deleted group', async ({ openApp }) => {
  const page = await openApp(member);
  await recordOffline(page);
  await invokeCallable(admin.backend, deleteGroupCallable, { groupId });
  await waitUntil(async () => !(await adminFirestore.doc(getGroupPath(groupId)).get()).exists);

  await setOffline(page, false);
  await pressButton(page, 'See your groups');
  await restartApp(page);

  await expect(page.getByText(UNSENT_RECORDING_TEXT)).toBeVisible();
});
