import { test as baseTest, expect, type Page } from '@playwright/test';

import type { TestLogin } from '~/dev/testLogins';

import { closeTestBackends } from '../../support/createTestBackend';
import { createPhonePage, launchApp, type PhoneOptions } from './appPage';

export { expect } from '@playwright/test';
export { restartApp } from './appPage';
export { setOffline } from './network';

/** Opens the app on a new phone: signed in as `user` in their language, or signed out for `null`. */
export type OpenApp = (user: TestLogin | null, options?: PhoneOptions) => Promise<Page>;

export const test = baseTest.extend<{ openApp: OpenApp }, { backendTeardown: void }>({
  openApp: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const pageErrors: string[] = [];

    await provideFixture(async (user, options) => {
      const page = await createPhonePage(browser, { language: user?.language, ...options });
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await launchApp(page, user?.userId);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  backendTeardown: [
    async ({}, provideFixture) => {
      await provideFixture();
      await closeTestBackends();
    },
    { scope: 'worker', auto: true },
  ],
});
