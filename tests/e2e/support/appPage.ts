import type { Browser, Page, ViewportSize } from '@playwright/test';

import type { InterfaceLanguage } from '~/api/model/language';
import { getDevOrigin } from '~/dev/config';

import { overrideOnlineStatus } from './network';

const LOCALE_BY_LANGUAGE = { ko: 'ko-KR', en: 'en-US' };
const GROUP_LIST_TITLE_PATTERN = /^(Groups|그룹)$/;
const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

export interface PhoneOptions {
  colorScheme?: 'light' | 'dark';
  language?: InterfaceLanguage;
  viewport?: ViewportSize;
}

/** Returns a blank page at phone size, in a browser context of its own. */
export async function createPhonePage(
  browser: Browser,
  {
    colorScheme = 'light',
    language = 'en',
    viewport = { width: 390, height: 844 },
  }: PhoneOptions = {}
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: process.env.E2E_BASE_URL ?? getDevOrigin('webExport'),
    colorScheme,
    locale: LOCALE_BY_LANGUAGE[language],
    viewport,
    hasTouch: true,
    isMobile: true,
    // A closing sheet unmounts at once, so a locator cannot match its rows.
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await overrideOnlineStatus(context);
  // When E2E_BASE_URL is Metro, saving a file must not reload a page under test.
  await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
  return context.newPage();
}

/** Loads the app: on Group list as `userId`, or signed out when `userId` is omitted. */
export async function launchApp(page: Page, userId?: string): Promise<void> {
  if (userId === undefined) {
    await page.goto('/');
    return;
  }
  await page.goto(`/?testLogin=${userId}`);
  await page.getByRole('heading', { name: GROUP_LIST_TITLE_PATTERN }).waitFor();
}

/** Kills and relaunches the app: memory is lost, and storage and the network state are kept. */
export async function restartApp(page: Page): Promise<void> {
  await page.goto('/');
}
