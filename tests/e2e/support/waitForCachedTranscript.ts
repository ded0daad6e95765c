import type { Page } from '@playwright/test';

/** The cache stores a query's key after its rows, so the key means that every page is stored. */
export async function waitForCachedTranscript(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('transcriptPages?'))
  );
}
