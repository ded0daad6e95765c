import { differenceInDays, differenceInMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { formatDate, formatRelativeTime } from '~/lib/time/formatDate';

import { useNow } from './useNow';
import { useLanguage } from './useRuntime';

const MAX_RELATIVE_AGE_DAYS = 6;

/** Returns "just now", a distance such as "2 hours ago", or after a week the date. */
export function useAgeText(date: Date): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();

  if (differenceInMinutes(now, date) < 1) {
    return t('board.justNow');
  }
  return differenceInDays(now, date) > MAX_RELATIVE_AGE_DAYS
    ? formatDate(date, 'date', language)
    : formatRelativeTime(date, now, language);
}
