import type { Locator, Page } from '@playwright/test';

/** Presses the button in `scope` whose whole accessible name is `name`, or matches it. */
export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}
