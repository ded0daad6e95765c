import { addDays, setHours, startOfDay, subHours } from 'date-fns';

import { getNextFullHour } from '../calendar/days';

const DEADLINE_HOUR = 18;
const REMINDER_HOUR = 9;

/** Returns the next 18:00. */
export function getDefaultDeadline(now: Date): Date {
  const deadlineToday = setHours(startOfDay(now), DEADLINE_HOUR);
  return deadlineToday > now ? deadlineToday : addDays(deadlineToday, 1);
}

/** Prefers 09:00 on the day of `dueAt`, then one hour before `dueAt`, then the next full hour. */
export function getDefaultReminder(dueAt: Date | null, now: Date): Date {
  if (dueAt === null) {
    return getNextFullHour(now);
  }
  const candidates = [setHours(startOfDay(dueAt), REMINDER_HOUR), subHours(dueAt, 1)];
  return candidates.find((remindAt) => remindAt > now && remindAt < dueAt) ?? getNextFullHour(now);
}
