import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './tests/e2e/support/launchOptions';

// Workers and browsers inherit it. An offset from UTC exposes code that confuses the two days.
process.env.TZ = 'Asia/Seoul';

export default defineConfig({
  outputDir: 'out/test-results',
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
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
