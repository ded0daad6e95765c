import type { Page } from '@playwright/test';

import { expect, test } from '../../e2e/support/fixtures';
import { findAccessibilityFaults } from './findAccessibilityFaults';

const HIDE_DEV_MENU_CSS = '[role="button"][aria-label="Dev menu"] { display: none; }';

/** The app animates from JavaScript, which Playwright's `animations` option cannot finish. */
const TRANSITION_FRAME_COUNT = 20;

function waitForFrames(page: Page, frameCount: number): Promise<void> {
  return page.evaluate(async (count) => {
    for (let frameIndex = 0; frameIndex < count; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, frameCount);
}

/** Saves the screen in both themes to `out/screenshots/<project>/`, and checks its accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitForFrames(page, TRANSITION_FRAME_COUNT);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForFrames(page, 3);
    const path = `out/screenshots/${test.info().project.name}/${name}-${colorScheme}.png`;
    await page.screenshot({ path, style: HIDE_DEV_MENU_CSS });
  }
  expect.soft(await findAccessibilityFaults(page), `accessibility of ${name}`).toEqual([]);
}
