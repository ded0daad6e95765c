import { getEntityPath } from '~/api/model/paths';

import { setDevSetting } from '../e2e/support/devMenu';
import { pressButton } from '../e2e/support/pressButton';
import {
  installClock,
  openRecordTab,
  startRecording,
  waitForCaptions,
} from '../e2e/support/recorder';
import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { captureScreen, expect, restartApp, setOffline, test } from './support/fixtures';

test('record set-up and the recorder', async ({ openPhone, language, t }) => {
  const admin = await createTestUser({ language });
  const group = await createTestGroup({ admin });
  const page = await openPhone(admin);
  await installClock(page, admin.userId);
  await openRecordTab(page, group.name, t);
  await captureScreen(page, 'record-setup');

  await setDevSetting(page, 'Deny microphone', true);
  await page.getByRole('button', { name: t('record.start') }).click();
  await captureScreen(page, 'record-denied');
  await page.getByRole('button', { name: t('common.openSettings') }).click();

  await page.getByRole('button', { name: t('record.options.translateTo') }).click();
  await captureScreen(page, 'record-translation');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('button', { name: t('record.options.translateTo') })).toContainText(
    'English'
  );
  await startRecording(page, t);
  await waitForCaptions(page, 3);
  await captureScreen(page, 'record-captions');

  await setOffline(page, true);
  await page.getByRole('button', { name: t('record.recorder.bookmark') }).click();
  await captureScreen(page, 'record-offline');

  await setDevSetting(page, 'Phone call', true);
  await captureScreen(page, 'record-call');
  await setDevSetting(page, 'Phone call', false);

  await page.getByRole('button', { name: t('record.discard.action') }).click();
  await captureScreen(page, 'record-discard');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await page
    .getByRole('button', { name: t('common.close'), exact: true })
    .first()
    .click();
  await captureScreen(page, 'record-bar');

  await page.getByRole('button', { name: t('record.returnToRecorder') }).click();
  await page.getByRole('button', { name: t('record.recorder.pause') }).click();
  await captureScreen(page, 'record-paused');

  await page.getByRole('button', { name: t('record.recorder.resume') }).click();
  await expect(page.getByText(t('record.recorder.saving'))).toBeVisible();
  await page.clock.fastForward('02:55:00');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'record-limit');
});

test('unsent recordings and their progress', async ({ openPhone, language, t }) => {
  const admin = await createTestUser({ language });
  const group = await createTestGroup({ admin });
  await createTestGroup({ admin, name: 'Book club', type: 'club' });
  const page = await openPhone(admin);
  await openRecordTab(page, group.name, t);
  await startRecording(page, t);
  await setOffline(page, true);
  await captureScreen(page, 'record-recording');
  await expect(page.getByRole('timer')).not.toHaveText(/00:0[01]/);

  await restartApp(page);
  await expect(page.getByText(t('record.stopped.crash'))).toBeVisible();
  await captureScreen(page, 'record-recovered');

  await page.getByText(t('record.stopped.crash')).click();
  await expect(page.getByText(t('record.progress.hints.offline'))).toBeVisible();
  await captureScreen(page, 'record-waiting');

  await page.route('**/objects/**', (route) => route.fulfill({ status: 403 }));
  await setOffline(page, false);
  await expect(page.getByText(t('record.progress.errors.upload-refused'))).toBeVisible();
  await captureScreen(page, 'record-refused');

  await pressButton(page, t('common.back'));
  await adminFirestore.doc(getEntityPath(group.groupId, 'members', admin.userId)).delete();
  await expect(page.getByText(t('record.unsent.groupUnavailable'))).toBeVisible();
  await captureScreen(page, 'record-unsent');

  await page.getByText(t('record.unsent.groupUnavailable')).click();
  await captureScreen(page, 'record-unsent-actions');
  await page.getByRole('button', { name: t('record.unsent.move') }).click();
  await expect(page.getByRole('radio', { name: 'Book club' })).toBeVisible();
  await captureScreen(page, 'record-unsent-move');
});
