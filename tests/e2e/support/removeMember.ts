import { expect, type Page } from '@playwright/test';

import { openGroupMenuItem } from './openGroupMenuItem';
import { pressButton } from './pressButton';

/** Starts on any tab of the group, as an admin, in English. Ends on Members. */
export async function removeMember(
  page: Page,
  groupName: string,
  displayName: string
): Promise<void> {
  await openGroupMenuItem(page, groupName, 'Members and invite');
  await page.getByRole('button', { name: displayName }).click();
  await pressButton(page, 'Remove from group');
  await pressButton(page, 'Remove');
  await expect(page.getByText(`${displayName} was removed`)).toBeVisible();
}
