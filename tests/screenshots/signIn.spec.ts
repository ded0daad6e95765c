import { generateTestId } from '../support/generateTestId';
import { getSignInCode } from '../support/getSignInCode';
import { captureScreen, expect, test } from './support/fixtures';

test('sign-in flow', async ({ openPhone, t }) => {
  const email = `${generateTestId('user').toLowerCase()}@example.com`;
  const page = await openPhone(null);
  await expect(page.getByText(t('signIn.privacy'))).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: t('signIn.signIn') }).click();
  await page.getByLabel(t('signIn.email.label')).fill('hana@');
  await page.getByRole('button', { name: t('signIn.email.submit') }).click();
  await expect(page.getByText(t('validation.email'))).toBeVisible();
  await captureScreen(page, 'sign-in-email-invalid');

  await page.getByLabel(t('signIn.email.label')).fill(email);
  await page.getByRole('button', { name: t('signIn.email.submit') }).click();
  await page.getByLabel(t('signIn.code.label')).fill('204');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel(t('signIn.code.label')).fill(await getSignInCode(email));
  await expect(page.getByText(t('signIn.name.title'))).toBeVisible();
  await captureScreen(page, 'sign-in-name');
});
