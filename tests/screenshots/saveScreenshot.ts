import path from 'node:path';

import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'out/screenshots';

/** Writes `out/screenshots/<name>.png`. `name` may contain directories. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    animations: 'disabled',
  });
}
