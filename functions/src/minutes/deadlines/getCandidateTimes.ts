import type { ClockTime, DayPeriod, DeadlineParts } from './deadlineParts';

/** An `hour` of 24 or more falls on the following day. */
export interface TimeOfDay {
  hour: number;
  minute: number;
}

const DEFAULT_DUE_HOUR = 18;
const MIDNIGHT_HOUR = 24;

/** Without a.m. or p.m., 8 to 11 are morning hours and 1 to 7 are afternoon hours. */
const EARLIEST_IMPLIED_HOUR = 8;

/** The hours that a clock time in each period can have, and the due hours without a clock time. */
const DAY_PERIODS: Record<DayPeriod, { minHour: number; maxHour: number; dueHours: number[] }> = {
  dawn: { minHour: 0, maxHour: 7, dueHours: [6] },
  earlyMorning: { minHour: 4, maxHour: 11, dueHours: [9] },
  morning: { minHour: 0, maxHour: 12, dueHours: [12] },
  noon: { minHour: 11, maxHour: 14, dueHours: [12] },
  afternoon: { minHour: 12, maxHour: 23, dueHours: [DEFAULT_DUE_HOUR] },
  evening: { minHour: 16, maxHour: 24, dueHours: [21, MIDNIGHT_HOUR] },
  night: { minHour: 17, maxHour: 28, dueHours: [MIDNIGHT_HOUR] },
  endOfDay: { minHour: 13, maxHour: 24, dueHours: [DEFAULT_DUE_HOUR, MIDNIGHT_HOUR] },
};

function getCandidateHours({ hour, is24Hour }: ClockTime, dayPeriod?: DayPeriod): number[] {
  if (is24Hour && !dayPeriod) {
    return [hour];
  }

  const { minHour, maxHour } = dayPeriod
    ? DAY_PERIODS[dayPeriod]
    : { minHour: EARLIEST_IMPLIED_HOUR, maxHour: MIDNIGHT_HOUR };
  return [hour, hour + 12, hour + 24].filter(
    (candidateHour) => candidateHour >= minHour && candidateHour <= maxHour
  );
}

/** Midnight becomes 23:59, so that the deadline is displayed on the day that was named. */
function createTimeOfDay(hour: number, minute: number): TimeOfDay {
  return hour === MIDNIGHT_HOUR && minute === 0 ? { hour: 23, minute: 59 } : { hour, minute };
}

/**
 * Returns the times that `parts` can mean, in ascending order. A later one applies only when the
 * earlier ones precede the meeting: "today by 9", said at 14:00, is 21:00.
 */
export function getCandidateTimes({ clockTime, dayPeriod }: DeadlineParts): TimeOfDay[] {
  if (!clockTime) {
    return DAY_PERIODS[dayPeriod ?? 'endOfDay'].dueHours.map((hour) => createTimeOfDay(hour, 0));
  }
  if (clockTime.minute > 59) {
    return [];
  }
  return getCandidateHours(clockTime, dayPeriod).map((hour) =>
    createTimeOfDay(hour, clockTime.minute)
  );
}
