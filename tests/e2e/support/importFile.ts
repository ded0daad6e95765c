import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '~/locales/i18n';

const ENGLISH = i18n.getFixedT('en');

interface TestFile {
  name: string;
  buffer: Buffer;
}

/** Starts on any tab of a group. */
export async function openImportScreen(page: Page, t: TFunction = ENGLISH): Promise<void> {
  await page.getByRole('tab', { name: t('groups.tabs.Record') }).click();
  await page.getByRole('button', { name: t('record.importLink') }).click();
}

/** Starts on the Import screen. The MIME type says nothing about the content. */
export async function chooseFile(
  page: Page,
  file: TestFile,
  t: TFunction = ENGLISH
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: t('transfer.import.choose') })
    .or(page.getByRole('button', { name: t('transfer.import.chooseAnother') }))
    .click();
  await (await fileChooser).setFiles({ ...file, mimeType: 'application/octet-stream' });
}

export async function submitImport(page: Page, t: TFunction = ENGLISH): Promise<void> {
  const submitButton = page.getByRole('button', { name: t('transfer.import.submit'), exact: true });
  await submitButton.click();
  await expect(submitButton).toBeHidden();
}

/** Starts on any tab of a group, and ends on Document detail, which may still be processing. */
export async function importFile(
  page: Page,
  file: TestFile,
  t: TFunction = ENGLISH
): Promise<void> {
  await openImportScreen(page, t);
  await chooseFile(page, file, t);
  await submitImport(page, t);
}
