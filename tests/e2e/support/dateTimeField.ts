import type { Page } from '@playwright/test';
import { format } from 'date-fns';
import type { TFunction } from 'i18next';

import { i18n } from '~/locales/i18n';

import { pressButton } from './pressButton';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Picks the date and then the time of the `DateTimeField` with `label`. */
export async function pickDateTime(
  page: Page,
  label: string,
  value: Date,
  t: TFunction = i18n.getFixedT('en')
): Promise<void> {
  for (const mode of ['date', 'time'] as const) {
    await page
      .getByRole('button', { name: t(`common.dateField.${mode}`, { label, text: '' }) })
      .click();
    await page.getByLabel(`${mode} picker`).fill(format(value, INPUT_PATTERNS[mode]));
    await pressButton(page, t('common.confirm'));
  }
}
