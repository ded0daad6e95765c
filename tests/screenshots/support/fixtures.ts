import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { InterfaceLanguage } from '~/api/model/language';
import { SEED_GROUPS, type SeedGroup } from '~/dev/seed/groups';
import { TEST_LOGINS, type TestLogin } from '~/dev/testLogins';
import { i18n } from '~/locales/i18n';

import { test as baseTest } from '../../e2e/support/fixtures';
import { pressButton } from '../../e2e/support/pressButton';

export { expect, restartApp, setOffline } from '../../e2e/support/fixtures';
export { captureScreen } from './captureScreen';

export interface ScreenshotOptions {
  language: InterfaceLanguage;
  /** A screen 320 points wide, with the largest text. */
  isSmallPhone: boolean;
}

interface ScreenshotFixtures {
  t: TFunction;
  /** The seeded team that writes in `language`, and its admin. Tests do not change its data. */
  seed: { group: SeedGroup; admin: TestLogin };
  /** Opens the app on Group list, or on Sign-in for `null`, as the project's options describe. */
  openPhone: (user: TestLogin | null) => Promise<Page>;
}

export const test = baseTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  language: ['ko', { option: true }],
  isSmallPhone: [false, { option: true }],

  t: ({ language }, provideFixture) => provideFixture(i18n.getFixedT(language)),

  seed: ({ language }, provideFixture) => {
    const group = language === 'ko' ? SEED_GROUPS.koreanTeam : SEED_GROUPS.englishTeam;
    return provideFixture({
      group,
      admin: TEST_LOGINS.find(({ userId }) => userId === group.adminId)!,
    });
  },

  openPhone: ({ openApp, language, isSmallPhone, t }, provideFixture) =>
    provideFixture(async (user) => {
      const viewport = isSmallPhone ? { width: 320, height: 640 } : undefined;
      const page = await openApp(user, { language, viewport });
      if (user && isSmallPhone) {
        await pressButton(page, t('settings.title'));
        await page.getByRole('button', { name: t('settings.textSize.title') }).click();
        await page.getByRole('radio', { name: t('settings.textSize.largest') }).click();
        await pressButton(page, t('common.back'));
      }
      return page;
    }),
});
