import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '~/locales/i18n';

import { launchApp } from './appPage';
import { openGroupTab } from './openGroupTab';

const ENGLISH = i18n.getFixedT('en');

/** Relaunches the app on a clock that runs normally, and that `page.clock.fastForward` advances. */
export async function installClock(page: Page, userId: string): Promise<void> {
  await page.clock.install();
  await launchApp(page, userId);
}

/** Starts on Group list. */
export async function openRecordTab(
  page: Page,
  groupName: string,
  t: TFunction = ENGLISH
): Promise<void> {
  await openGroupTab(page, groupName, t('groups.tabs.Record'));
}

export async function selectRecordingOption(
  page: Page,
  fieldName: string,
  optionName: string
): Promise<void> {
  const field = page.getByRole('button', { name: fieldName });
  await field.click();
  await page.getByRole('radio', { name: optionName }).click();
  await expect(field).toContainText(optionName);
}

/** Starts on the Record tab. */
export async function startRecording(page: Page, t: TFunction = ENGLISH): Promise<void> {
  await page.getByRole('button', { name: t('record.start') }).click();
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Advances the clock by one chunk at a time until `captionCount` captions are visible. */
export async function waitForCaptions(page: Page, captionCount: number): Promise<void> {
  const captions = page.getByTestId('caption');
  for (let index = await captions.count(); index < captionCount; index += 1) {
    await page.clock.fastForward(10_000);
    await expect(captions.nth(index)).toBeVisible({ timeout: 60_000 });
  }
}
