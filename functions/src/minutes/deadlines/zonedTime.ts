import { tzOffset } from '@date-fns/tz';
import { addHours, addMinutes, subMinutes } from 'date-fns';

import type { TimeOfDay } from './getCandidateTimes';

// `TZDate` is not used: near an offset change, its result depends on the process's time zone.

/** Returns a `Date` whose local year, month and day are those of `instant` in `timeZone`. */
export function getCalendarDay(instant: Date, timeZone: string): Date {
  const wallClock = addMinutes(instant, tzOffset(timeZone, instant));
  return new Date(wallClock.getUTCFullYear(), wallClock.getUTCMonth(), wallClock.getUTCDate());
}

/**
 * Returns the instant at which clocks in `timeZone` show `hour` and `minute` on `day`. At an offset
 * change, a repeated time is its first occurrence, and a skipped time moves forward.
 */
export function getInstant(day: Date, { hour, minute }: TimeOfDay, timeZone: string): Date {
  const wallClockMs = Date.UTC(day.getFullYear(), day.getMonth(), day.getDate(), hour, minute);
  const offsetBefore = tzOffset(timeZone, addHours(wallClockMs, -24));
  const offsetAfter = tzOffset(timeZone, addHours(wallClockMs, 24));

  const offsetInEffect = [offsetBefore, offsetAfter].find(
    (offset) => tzOffset(timeZone, subMinutes(wallClockMs, offset)) === offset
  );
  return subMinutes(wallClockMs, offsetInEffect ?? offsetBefore);
}
