import {
  add,
  addBusinessDays,
  addDays,
  addMonths,
  addQuarters,
  addWeeks,
  type Day,
  differenceInCalendarDays,
  differenceInCalendarISOWeeks,
  eachDayOfInterval,
  endOfMonth,
  endOfQuarter,
  nextDay,
  setDay,
} from 'date-fns';
import { range } from 'es-toolkit';

import { type DeadlineParts, LAST_IN_MONTH, mergeParts } from './deadlineParts';

// Every `Date` in this module is a calendar day: only its local year, month and day are read.

const SUNDAY = 0;
const THURSDAY = 4;
const FRIDAY = 5;

/** Four years, so that the search reaches the next February 29. */
const SEARCH_MONTH_COUNT = 49;

function getMonthParts(date: Date): DeadlineParts {
  return { year: date.getFullYear(), month: date.getMonth() + 1 };
}

function getDayParts(date: Date): DeadlineParts {
  return { ...getMonthParts(date), day: date.getDate() };
}

function addDuration(origin: Date, { duration = {} }: DeadlineParts): Date {
  const date = add(origin, duration);
  return duration.businessDays ? addBusinessDays(date, duration.businessDays) : date;
}

/** "Friday in two weeks" names a week. Any other duration from the meeting date names a day. */
function getDurationParts(parts: DeadlineParts, meetingDay: Date): DeadlineParts {
  const { weeks, ...otherUnits } = parts.duration ?? {};
  return parts.weekday !== undefined && Object.keys(otherUnits).length === 0
    ? { weekOffset: weeks }
    : getDayParts(addDuration(meetingDay, parts));
}

/** Adds the year, month and day that the offsets imply. Returns `null` when they contradict. */
function expandOffsets(parts: DeadlineParts, meetingDay: Date): DeadlineParts | null {
  const { yearOffset, quarterOffset, monthOffset, dayOffset } = parts;
  const partsList = [parts];

  if (yearOffset !== undefined) {
    partsList.push({ year: meetingDay.getFullYear() + yearOffset });
  }
  if (quarterOffset !== undefined) {
    partsList.push(getMonthParts(endOfQuarter(addQuarters(meetingDay, quarterOffset))));
  }
  if (monthOffset !== undefined) {
    partsList.push(getMonthParts(addMonths(meetingDay, monthOffset)));
  }
  if (dayOffset !== undefined) {
    partsList.push(getDayParts(addDays(meetingDay, dayOffset)));
  }
  if (parts.duration && !parts.hasDurationOrigin) {
    partsList.push(getDurationParts(parts, meetingDay));
  }
  return mergeParts(partsList);
}

/** `ordinal` starts at 1, or is `LAST_IN_MONTH`. */
function selectByOrdinal(days: Date[], ordinal: number): Date | undefined {
  return ordinal === LAST_IN_MONTH ? days.at(-1) : days[ordinal - 1];
}

/** Returns the first day from `meetingDay` on that `selectDay` picks in a month matching `parts`. */
function findDayInMonths(
  { year, month }: DeadlineParts,
  meetingDay: Date,
  selectDay: (daysOfMonth: Date[]) => Date | undefined
): Date | null {
  if (year !== undefined && month === undefined) {
    return null;
  }

  const monthStarts =
    year === undefined
      ? range(SEARCH_MONTH_COUNT).map(
          (offset) => new Date(meetingDay.getFullYear(), meetingDay.getMonth() + offset)
        )
      : range(12).map((monthIndex) => new Date(year, monthIndex));

  for (const start of monthStarts) {
    if (month !== undefined && start.getMonth() + 1 !== month) {
      continue;
    }
    const date = selectDay(eachDayOfInterval({ start, end: endOfMonth(start) }));
    if (date && differenceInCalendarDays(date, meetingDay) >= 0) {
      return date;
    }
  }
  return null;
}

function resolveDayOfMonth(day: number, parts: DeadlineParts, meetingDay: Date): Date | null {
  const date = findDayInMonths(parts, meetingDay, (days) => selectByOrdinal(days, day));
  if (!date || parts.year !== undefined) {
    return date;
  }

  // "January 12", said on January 13, refers to the past rather than to next year.
  const isEarlierThisMonth =
    date.getMonth() === meetingDay.getMonth() && date.getFullYear() > meetingDay.getFullYear();
  return isEarlierThisMonth ? null : date;
}

/** A week without a weekday is its Friday, and belongs to the month of its Thursday (ISO 8601). */
function resolveWeekOfMonth(ordinal: number, parts: DeadlineParts, meetingDay: Date): Date | null {
  if (parts.month === undefined) {
    return null;
  }

  return findDayInMonths(parts, meetingDay, (days) => {
    const candidates = days.filter((day) => day.getDay() === (parts.weekday ?? THURSDAY));
    const date = selectByOrdinal(candidates, ordinal);
    return date && parts.weekday === undefined ? addDays(date, 1) : date;
  });
}

/** A week without a weekday is its Friday, or its Sunday once that Friday has passed. */
function resolveDayOfWeek(weekOffset: number, weekday: Day | undefined, meetingDay: Date): Date {
  const dayInWeek = addWeeks(meetingDay, weekOffset);
  const date = setDay(dayInWeek, weekday ?? FRIDAY, { weekStartsOn: 1 });
  const hasPassed = differenceInCalendarDays(date, meetingDay) < 0;
  return weekday === undefined && hasPassed ? nextDay(date, SUNDAY) : date;
}

/** Resolves the most specific part. `isConsistent` checks the result against the others. */
function resolveNamedDay(parts: DeadlineParts, meetingDay: Date): Date | null {
  const { year, month, day, weekday, weekOrdinal, weekOffset } = parts;

  if (day !== undefined) {
    return resolveDayOfMonth(day, parts, meetingDay);
  }
  if (weekOrdinal !== undefined) {
    return resolveWeekOfMonth(weekOrdinal, parts, meetingDay);
  }
  if (year !== undefined || month !== undefined) {
    // "By March" can mean its first day or its last.
    if (!parts.isPeriodEnd) {
      return null;
    }
    return findDayInMonths({ year, month: month ?? 12 }, meetingDay, (days) => days.at(-1));
  }
  if (weekOffset !== undefined) {
    return resolveDayOfWeek(weekOffset, weekday, meetingDay);
  }
  if (weekday !== undefined) {
    const isMeetingDay = parts.includesMeetingDay && meetingDay.getDay() === weekday;
    return isMeetingDay ? meetingDay : nextDay(meetingDay, weekday);
  }
  return parts.clockTime || parts.dayPeriod ? meetingDay : null;
}

function isConsistent(
  date: Date,
  { weekday, weekOffset }: DeadlineParts,
  meetingDay: Date
): boolean {
  return (
    (weekday === undefined || weekday === date.getDay()) &&
    (weekOffset === undefined || weekOffset === differenceInCalendarISOWeeks(date, meetingDay))
  );
}

/** Returns the calendar day that `spokenParts` name, or `null` when they name no single day. */
export function resolveDay(spokenParts: DeadlineParts, meetingDay: Date): Date | null {
  const parts = expandOffsets(spokenParts, meetingDay);
  if (!parts) {
    return null;
  }

  const date = resolveNamedDay(parts, meetingDay);
  if (!date || !isConsistent(date, parts, meetingDay)) {
    return null;
  }
  return parts.hasDurationOrigin ? addDuration(date, parts) : date;
}
