import { pressButton } from '../e2e/support/pressButton';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { captureScreen, expect, setOffline, test } from './support/fixtures';

test('group list and switcher', async ({ openPhone, seed, t }) => {
  const page = await openPhone(seed.admin);
  const groupButton = page.getByRole('button', { name: seed.group.name });
  await expect(groupButton).toBeVisible();
  await captureScreen(page, 'groups-list');

  await groupButton.click();
  await pressButton(page, seed.group.name);
  await expect(page.getByText(t('groups.menu.Members'))).toBeVisible();
  await captureScreen(page, 'groups-switcher');
});

test('empty group list and its forms', async ({ openPhone, t }) => {
  const page = await openPhone(await createTestUser());
  await expect(page.getByText(t('groups.empty.title'))).toBeVisible();
  await captureScreen(page, 'groups-empty');

  await page.getByRole('button', { name: t('groups.create.title') }).click();
  await pressButton(page, t('groups.create.submit'));
  await expect(page.getByText(t('validation.required'))).toBeVisible();
  await captureScreen(page, 'groups-create-invalid');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('groups.join.title') }).click();
  await page.getByRole('textbox').fill('00000000');
  await pressButton(page, t('groups.join.submit'));
  await expect(page.getByText(t('errors.invite-code-unknown'))).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'groups-join-error');
});

test('long group name, offline', async ({ openPhone, t }) => {
  const admin = await createTestUser();
  const name = '2027 한강 주말 자전거 동호회 Weekend Riders Organising Committee 운영진';
  await createTestGroup({ admin, name, type: 'club' });
  const page = await openPhone(admin);
  await expect(page.getByText(name)).toBeVisible();

  await setOffline(page, true);
  await expect(page.getByText(t('sync.offline'))).toBeVisible();
  await captureScreen(page, 'groups-offline');

  await setOffline(page, false);
  await page.getByRole('button', { name }).click();
  await expect(page.getByText(t('documents.empty.title'))).toBeVisible();
  await captureScreen(page, 'groups-long-header');

  await pressButton(page, t('documents.ask'));
  await expect(page.getByText(t('search.ask.empty.noDocuments'))).toBeVisible();
  await captureScreen(page, 'ask-long-group-name');
});
