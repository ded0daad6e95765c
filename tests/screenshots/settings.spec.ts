import { pressButton } from '../e2e/support/pressButton';
import { createTestUser } from '../support/createTestUser';
import { captureScreen, expect, restartApp, test } from './support/fixtures';

test('settings, sign-out, account deletion and app lock', async ({ openPhone, seed, t }) => {
  const page = await openPhone(await createTestUser({ displayName: seed.admin.displayName }));
  await pressButton(page, t('settings.title'));
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: t('account.signOut.title') }).click();
  await captureScreen(page, 'settings-sign-out');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  for (const [title, name] of [
    [t('settings.dataUse.title'), 'settings-data-use'],
    [t('account.delete.title'), 'settings-delete-account'],
  ]) {
    await page.getByRole('button', { name: title }).click();
    await captureScreen(page, name);
    await pressButton(page, t('common.back'));
  }

  page.once('dialog', (dialog) => dialog.accept());
  const lockSwitch = page.getByRole('switch', { name: t('settings.appLock.title') });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await captureScreen(page, 'settings-privacy');
  await restartApp(page);
  await expect(page.getByText(t('settings.appLock.locked'))).toBeVisible();
  await captureScreen(page, 'app-lock');
});
