import { setMemberAliases } from '~/functions/src/groups/updateMember';

import { openGroupMenuItem } from '../e2e/support/openGroupMenuItem';
import { pressButton } from '../e2e/support/pressButton';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { captureScreen, expect, setOffline, test } from './support/fixtures';

test('members and group settings as an admin', async ({ openPhone, seed, t }) => {
  const page = await openPhone(seed.admin);
  await page.getByRole('button', { name: seed.group.name }).click();
  await openGroupMenuItem(page, seed.group.name, t('groups.menu.GroupSettings'));
  await expect(page.getByText(t('members.delete.title'))).toBeVisible();
  await captureScreen(page, 'group-settings');

  await pressButton(page, t('members.leave.title'));
  await expect(page.getByText(t('members.leave.question'))).toBeVisible();
  await captureScreen(page, 'group-settings-leave');

  await pressButton(page, t('common.cancel'));
  await page.getByRole('button', { name: t('groups.menu.Members') }).click();
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await captureScreen(page, 'members');

  await page.getByTestId('member-row').nth(1).click();
  await expect(page.getByText(t('members.remove.title'))).toBeVisible();
  await captureScreen(page, 'members-menu');

  await page.getByRole('button', { name: t('members.aliases.title') }).click();
  await expect(page.getByText(t('members.aliases.hint'))).toBeVisible();
  await captureScreen(page, 'members-aliases');
});

test('long names as a member, offline', async ({ openPhone, t }) => {
  const admin = await createTestUser({
    displayName: 'Alexandria Catherine Montgomery-Featherstonehaugh 운영위원장',
  });
  const member = await createTestUser({ displayName: '김민수' });
  const name = '2027 한강 주말 자전거 동호회 Weekend Riders Organising Committee 운영진';
  const { groupId } = await createTestGroup({ admin, members: [member], name, type: 'club' });
  await setMemberAliases(
    { groupId, memberId: member.userId, aliases: ['Minsu', '김 팀장'] },
    admin.userId
  );
  const page = await openPhone(member);
  await page.getByRole('button', { name }).click();
  await openGroupMenuItem(page, name, t('groups.menu.GroupSettings'));
  await page.getByRole('button', { name: t('groups.menu.Members') }).click();
  await expect(page.getByText('Minsu, 김 팀장')).toBeVisible();
  await captureScreen(page, 'members-as-member');

  await pressButton(page, t('common.back'));
  await setOffline(page, true);
  await expect(page.getByText(t('common.needsNetwork'))).toBeVisible();
  await captureScreen(page, 'group-settings-offline');
});
