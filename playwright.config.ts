import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './tests/e2e/support/launchOptions';
import type { ScreenshotOptions } from './tests/screenshots/support/fixtures';

// Workers and browsers inherit it. An offset from UTC exposes code that confuses the two days.
process.env.TZ = 'Asia/Seoul';

export default defineConfig<ScreenshotOptions>({
  outputDir: 'out/test-results',
  globalSetup: './tests/e2e/support/waitForSeedTriggers.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  // One step can wait for several function cold starts.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'ko', testDir: 'tests/screenshots', use: { language: 'ko' } },
    { name: 'en', testDir: 'tests/screenshots', use: { language: 'en' } },
    { name: 'small', testDir: 'tests/screenshots', use: { language: 'en', isSmallPhone: true } },
  ],
});
