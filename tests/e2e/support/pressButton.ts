import type { Page } from '@playwright/test';

/** Presses the button whose whole accessible name is `name`. */
export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}
