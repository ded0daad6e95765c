import { getCollectionPath } from '~/api/model/paths';
import { getDevOrigin } from '~/dev/config';
import { fetchPushes } from '~/dev/mediaServer/deliveries';
import { listDevices } from '~/functions/src/notifications/devices';

import { createTaskFields } from '../integration/notifications/support';
import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { expect, test } from './support/fixtures';
import { enablePushes, getShownNotification, tapNotification } from './support/notifications';
import { pressButton } from './support/pressButton';

async function createTeam() {
  const emma = await createTestUser({ displayName: 'Emma' });
  const daniel = await createTestUser({ displayName: 'Daniel' });
  const { groupId } = await createTestGroup({ admin: emma, members: [daniel] });
  return { groupId, emma, daniel };
}

function assignTask(team) {
  return adminFirestore
    .collection(getCollectionPath(team.groupId, 'tasks'))
    .add(createTaskFields(team));
}

function sendMessage({ groupId, emma }, text) {
  return adminFirestore
    .collection(getCollectionPath(groupId, 'messages'))
    .add({ senderId: emma.userId, text, sentAt: new Date() });
}

test('a pushed assignment opens its task and clears the bell', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.daniel);
  await page.getByRole('button', { name: 'Launch team' }).click();
  await page.getByRole('button', { name: 'Notifications' }).click();
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await pressButton(page, 'Back');
  await expect.poll(() => listDevices([team.daniel.userId])).toHaveLength(1);

  await assignTask(team);
  await expect(page.getByRole('button', { name: 'Notifications, 1' })).toBeVisible();
  await tapNotification(page, 'Emma assigned you a task');

  await expect(page.getByRole('heading', { name: 'Send the report' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a chat message shows a banner only while its chat is not on screen', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.daniel);
  await enablePushes(page, team.daniel.userId);

  await sendMessage(team, 'Lunch?');
  await tapNotification(page, 'Lunch?');
  await expect(page.getByRole('tab', { name: 'Chat', selected: true })).toBeVisible();

  const [{ token }] = await listDevices([team.daniel.userId]);
  await sendMessage(team, 'Noodles');
  await expect.poll(() => fetchPushes(getDevOrigin('media'), token)).toHaveLength(2);
  // Pushes are presented in order, so this banner shows that the message's push has been handled.
  await assignTask(team);
  await expect(getShownNotification(page, 'Send the report')).toBeVisible();
  await expect(getShownNotification(page, 'Noodles')).toBeHidden();
});
