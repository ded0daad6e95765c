import type { Page } from '@playwright/test';

/** Starts on Group list. */
export async function openGroupTab(page: Page, groupName: string, tabName: string): Promise<void> {
  await page.getByRole('button', { name: groupName }).click();
  await page.getByRole('tab', { name: tabName }).click();
}
