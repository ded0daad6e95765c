import type { Page } from '@playwright/test';

export function listStorageKeys(page: Page, substring: string): Promise<string[]> {
  return page.evaluate(
    (text) => Object.keys(localStorage).filter((key) => key.includes(text)),
    substring
  );
}
