import {
  addHours,
  addMonths,
  differenceInCalendarDays,
  eachDayOfInterval,
  endOfMonth,
  isSameMonth,
  lightFormat,
  parseISO,
  startOfDay,
  startOfHour,
  startOfMonth,
} from 'date-fns';

type RelativeDayName = 'yesterday' | 'today' | 'tomorrow';
type DayPeriod = 'morning' | 'afternoon' | 'evening';

const RELATIVE_DAY_NAMES = new Map<number, RelativeDayName>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Returns the calendar day of `date` in the device's time zone, as `2027-01-08`. */
export function getDayKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of the day in the device's time zone. `new Date(dayKey)` would use UTC. */
export function parseDayKey(dayKey: string): Date {
  return parseISO(dayKey);
}

export function findRelativeDayName(date: Date, now: Date): RelativeDayName | undefined {
  return RELATIVE_DAY_NAMES.get(differenceInCalendarDays(date, now));
}

export function getDayPeriod(now: Date): DayPeriod {
  const hour = now.getHours();
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function getNextFullHour(now: Date): Date {
  const nextHour = addHours(startOfHour(now), 1);
  // In the hour that repeats when daylight saving ends, startOfHour returns its first occurrence.
  return nextHour > now ? nextHour : addHours(nextHour, 1);
}

/** `endAt` is the start of the next month. */
export function getMonthRange(day: Date): { startAt: Date; endAt: Date } {
  return { startAt: startOfMonth(day), endAt: startOfMonth(addMonths(day, 1)) };
}

export function listMonthDays(day: Date): Date[] {
  return eachDayOfInterval({ start: startOfMonth(day), end: endOfMonth(day) });
}

/** Returns the day to select `monthOffset` months from `day`: today in its month, else the 1st. */
export function getDayInOtherMonth(day: Date, monthOffset: number, now: Date): Date {
  const firstDay = startOfMonth(addMonths(day, monthOffset));
  return isSameMonth(firstDay, now) ? startOfDay(now) : firstDay;
}
