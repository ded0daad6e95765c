import {
  addDays,
  addMonths,
  addWeeks,
  addYears,
  startOfDay,
  startOfISOWeek,
  startOfMonth,
  startOfYear,
  subMonths,
} from 'date-fns';

import type { DocumentFilter } from '~/api/model/classification';

export const DATE_PRESETS = ['today', 'thisWeek', 'thisMonth', 'lastMonth', 'thisYear'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** Includes the whole of both days. */
export interface DayRange {
  firstDay: Date;
  lastDay: Date;
}

export type DateFilter = DatePreset | DayRange;

/** Returns the bounds of `dateFilter` in the device's time zone. A week starts on Monday. */
export function getDateRange(
  dateFilter: DateFilter,
  now: Date
): NonNullable<DocumentFilter['dateRange']> {
  switch (dateFilter) {
    case 'today':
      return getDateRange({ firstDay: now, lastDay: now }, now);
    case 'thisWeek':
      return { startAt: startOfISOWeek(now), endAt: startOfISOWeek(addWeeks(now, 1)) };
    case 'thisMonth':
      return { startAt: startOfMonth(now), endAt: startOfMonth(addMonths(now, 1)) };
    case 'lastMonth':
      return getDateRange('thisMonth', subMonths(now, 1));
    case 'thisYear':
      return { startAt: startOfYear(now), endAt: startOfYear(addYears(now, 1)) };
    default:
      return {
        startAt: startOfDay(dateFilter.firstDay),
        endAt: startOfDay(addDays(dateFilter.lastDay, 1)),
      };
  }
}
