import '../../support/admin';

import type { Locator, Page } from '@playwright/test';

import { PERMISSION_STORAGE_KEY } from '~/dev/app/notificationTray';
import { FakePushSender } from '~/dev/functions/clients/FakePushSender';
import { listDevices } from '~/functions/src/notifications/devices';
import { getScheduleCollection } from '~/functions/src/notifications/scheduledNotifications';
import { sendDueNotifications } from '~/functions/src/notifications/sendDueNotifications';

import { waitUntil } from '../../support/waitUntil';
import { restartApp } from './appPage';

/** Locates the system banner of a local notification or push that contains `text`. */
export function getShownNotification(page: Page, text: string | RegExp): Locator {
  return page.getByTestId('system-notification').filter({ hasText: text });
}

export async function tapNotification(page: Page, text: string | RegExp): Promise<void> {
  await getShownNotification(page, text).click();
}

/** Grants the permission, restarts the app on Group list, and waits until the device is registered. */
export async function enablePushes(page: Page, userId: string): Promise<void> {
  await page.evaluate((key) => localStorage.setItem(key, 'true'), PERMISSION_STORAGE_KEY);
  await restartApp(page);
  await waitUntil(async () => (await listDevices([userId])).length > 0);
}

/**
 * Waits until the trigger has scheduled the task or event, then runs the scheduler. It uses the real
 * time, because a later time would also send or discard the entries of other tests.
 */
export async function runScheduler(subjectId: string): Promise<void> {
  const entries = getScheduleCollection().where('subjectId', '==', subjectId);
  await waitUntil(async () => !(await entries.get()).empty);
  await sendDueNotifications(new Date(), new FakePushSender());
}
