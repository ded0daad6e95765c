import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { generateTestId } from '../support/generateTestId';
import { getSignInCode } from '../support/getSignInCode';
import { expect, restartApp, setOffline, test } from './support/fixtures';
import { pressButton } from './support/pressButton';

async function requestCode(page) {
  const email = `${generateTestId('user').toLowerCase()}@example.com`;
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  return email;
}

async function signUpUser(page) {
  const email = await requestCode(page);
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await getSignInCode(email));
  await page.getByLabel('Name').fill('Hana');
  await page.getByRole('button', { name: 'Get started' }).click();
}

test('a new user signs in with a code and creates a group', async ({ openApp }) => {
  const page = await openApp(null);
  await signUpUser(page);

  await page.getByRole('button', { name: 'Create group' }).click();
  await page.getByLabel('Group name').fill('Book club');
  await pressButton(page, 'Create');

  await expect(page.getByRole('button', { name: 'Book club', exact: true })).toBeVisible();
});

test('a network failure shows inline and keeps the address', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await setOffline(page, true);

  const email = await requestCode(page);

  await expect(page.getByText("Couldn't reach the server")).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveValue(email);
});

test('an invite link opened while signed out applies after sign-in', async ({ openApp }) => {
  const group = await createTestGroup({ admin: await createTestUser() });
  const invite = await adminFirestore.doc(`groups/${group.groupId}/private/invite`).get();
  const page = await openApp(null);

  await page.goto(`/join/${invite.get('inviteCode')}`);
  await signUpUser(page);
  await pressButton(page, 'Join');

  await expect(page.getByRole('button', { name: group.name, exact: true })).toBeVisible();
});

test('a signed-in user reaches cached groups with no network', async ({ openApp }) => {
  const admin = await createTestUser();
  const group = await createTestGroup({ admin });
  const page = await openApp(admin);
  await page.getByRole('button', { name: group.name }).click();
  await expect(page.getByRole('tab', { name: 'Documents' })).toBeVisible();

  await setOffline(page, true);
  await restartApp(page);

  await expect(page.getByRole('button', { name: group.name })).toBeVisible();
});

test('the header switches to another group', async ({ openApp }) => {
  const admin = await createTestUser();
  await createTestGroup({ admin, name: 'Book club' });
  await createTestGroup({ admin, name: 'Riders' });
  const page = await openApp(admin);
  await page.getByRole('button', { name: 'Book club' }).click();

  await pressButton(page, 'Book club');
  await page.getByRole('button', { name: 'Riders' }).click();

  await expect(page.getByRole('button', { name: 'Riders', exact: true })).toBeVisible();
});
