import type { Page } from '@playwright/test';

import { pressButton } from './pressButton';

/** Starts on any tab of the group. */
export async function openGroupMenuItem(
  page: Page,
  groupName: string,
  itemName: string
): Promise<void> {
  await pressButton(page, groupName);
  await pressButton(page, itemName);
}
