import { format, formatDistanceStrict, isSameYear } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import type { InterfaceLanguage } from '~/api/model/language';

const DATE_LOCALES = { ko, en: enUS };

/** The part in brackets is used only for a date outside the current year. */
const DATE_PATTERNS = {
  time: { ko: 'HH:mm', en: 'HH:mm' },
  date: { ko: '[y년 ]M월 d일', en: 'MMM d[, y]' },
  weekdayDate: { ko: '[y년 ]M월 d일 (EEE)', en: 'EEE, MMM d[, y]' },
  weekdayDateTime: { ko: '[y년 ]M월 d일 (EEE) HH:mm', en: 'EEE, MMM d[, y], HH:mm' },
  longDate: { ko: '[y년 ]M월 d일 EEEE', en: 'EEEE, MMM d[, y]' },
  fullDateTime: { ko: 'y년 M월 d일 (EEE) HH:mm', en: 'EEE, MMM d, y, HH:mm' },
  month: { ko: 'y년 M월', en: 'MMMM y' },
  narrowWeekday: { ko: 'EEEEE', en: 'EEEEE' },
};
export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats `date` in the device's time zone. */
export function formatDate(date: Date, style: DateStyle, language: InterfaceLanguage): string {
  const yearReplacement = isSameYear(date, new Date()) ? '' : '$1';
  const pattern = DATE_PATTERNS[style][language].replace(/\[(.*)\]/, yearReplacement);
  return format(date, pattern, { locale: DATE_LOCALES[language] });
}

/** Formats the distance from `now` to `date`, such as "2 hours ago". */
export function formatRelativeTime(date: Date, now: Date, language: InterfaceLanguage): string {
  return formatDistanceStrict(date, now, { addSuffix: true, locale: DATE_LOCALES[language] });
}
