import { useTranslation } from 'react-i18next';

import { findRelativeDayName } from '~/lib/calendar/days';
import type { DateStyle } from '~/lib/time/formatDate';

import { useDateFormatter } from './useDateFormatter';

/** Returns a function that gives "Yesterday", "Today" or "Tomorrow", or else the date in `style`. */
export function useDayFormatter(now: Date): (date: Date, style: DateStyle) => string {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  return (date, style) => {
    const dayName = findRelativeDayName(date, now);
    return dayName ? t(`calendar.days.${dayName}`) : formatDate(date, style);
  };
}
