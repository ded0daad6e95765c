import { DEV_PORTS } from '~/dev/config';

import { pressButton } from '../e2e/support/pressButton';
import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { captureScreen, expect, restartApp, setOffline, test } from './support/fixtures';

const FIRESTORE_URL_PATTERN = new RegExp(`:${DEV_PORTS.firestore}/`);

/** Leaves every later request to `port` unanswered. */
function stallRequests(page, port) {
  return page.route(new RegExp(`:${port}/`), () => {});
}

test('submitting, loading, and offline without a cache', async ({ openPhone, t }) => {
  const admin = await createTestUser();
  const { name } = await createTestGroup({ admin });
  const page = await openPhone(admin);
  const groupButton = page.getByRole('button', { name });
  await expect(groupButton).toBeVisible();

  await stallRequests(page, DEV_PORTS.functions);
  await pressButton(page, t('groups.join.title'));
  await page.getByRole('textbox').fill('ABCD2345');
  await pressButton(page, t('groups.join.submit'));
  await captureScreen(page, 'state-submitting');
  await pressButton(page, t('common.close'));

  await stallRequests(page, DEV_PORTS.firestore);
  await groupButton.click();
  await expect(page.getByRole('progressbar', { name: t('ui.loading') })).toBeVisible();
  await captureScreen(page, 'state-loading');

  await setOffline(page, true);
  await expect(page.getByText(t('sync.notCached.title'))).toBeVisible();
  await captureScreen(page, 'state-not-cached');
});

test('load error and retry', async ({ openPhone, t }) => {
  const admin = await createTestUser();
  const { name } = await createTestGroup({ admin });
  const page = await openPhone(admin);

  // The rules refuse a query on a collection that they do not name.
  await page.route(FIRESTORE_URL_PATTERN, (route) =>
    route.continue({
      postData: route.request().postData()?.replaceAll('%22documents%22%7D', '%22unknown%22%7D'),
    })
  );
  await page.getByRole('button', { name }).click();
  await expect(page.getByText(t('sync.loadFailed'))).toBeVisible();
  await captureScreen(page, 'state-load-failed');

  await page.unroute(FIRESTORE_URL_PATTERN);
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('documents.empty.title'))).toBeVisible();
});

test('removed member, deleted account and root error', async ({ openPhone, t }) => {
  const admin = await createTestUser();
  const { groupId, name } = await createTestGroup({ admin });
  const page = await openPhone(admin);
  await page.getByRole('button', { name }).click();
  await expect(page.getByText(t('documents.empty.title'))).toBeVisible();

  await adminFirestore.doc(`groups/${groupId}/members/${admin.userId}`).delete();
  await expect(page.getByText(t('groups.unavailable.title'))).toBeVisible();
  await captureScreen(page, 'state-group-unavailable');

  await adminFirestore.doc(`users/${admin.userId}`).delete();
  await expect(page.getByText(t('signIn.deleted.title'))).toBeVisible();
  await captureScreen(page, 'state-account-deleted');

  // The text size outlives sign-out, so this is Sign-in with the project's text size.
  await pressButton(page, t('signIn.deleted.action'));
  await expect(page.getByText(t('signIn.privacy'))).toBeVisible();
  await captureScreen(page, 'state-signed-out');

  await page.addInitScript(
    `localStorage.getItem = () => { throw new Error('Storage is unreadable'); };`
  );
  await restartApp(page);
  await expect(page.getByText(t('sync.rootError.title'))).toBeVisible();
  await captureScreen(page, 'state-root-error');
});
