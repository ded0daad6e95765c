import { add, isValid } from 'date-fns';

import type { DeadlineParts } from './deadlines/deadlineParts';
import { getCandidateTimes } from './deadlines/getCandidateTimes';
import { parseDeadlinePhrase } from './deadlines/parseDeadlinePhrase';
import { resolveDay } from './deadlines/resolveDay';
import { getCalendarDay, getInstant } from './deadlines/zonedTime';

export interface DeadlineContext {
  meetingStartedAt: Date;
  /** An IANA time zone name, such as `Asia/Seoul`. */
  timeZone: string;
}

/** "In two hours" is elapsed time, which combines with no date other than "today". */
function resolveElapsedTime(parts: DeadlineParts, meetingStartedAt: Date): Date | null {
  const { duration = {}, dayOffset = 0, ...otherParts } = parts;
  const { hours, minutes, ...otherUnits } = duration;
  const isElapsedTimeOnly =
    dayOffset === 0 && Object.keys({ ...otherParts, ...otherUnits }).length === 0;
  return isElapsedTimeOnly ? add(meetingStartedAt, { hours, minutes }) : null;
}

/**
 * Resolves a deadline as spoken in Korean or English ("금요일까지", "by the 20th").
 * Returns `null` when `phrase` is vague, contradictory, only partly understood or not later than
 * `meetingStartedAt`, and when `timeZone` is unknown.
 */
export function resolveDeadline(
  phrase: string,
  { meetingStartedAt, timeZone }: DeadlineContext
): Date | null {
  const parts = parseDeadlinePhrase(phrase);
  const meetingDay = getCalendarDay(meetingStartedAt, timeZone);
  if (!parts || !isValid(meetingDay)) {
    return null;
  }
  if (parts.duration?.hours || parts.duration?.minutes) {
    return resolveElapsedTime(parts, meetingStartedAt);
  }

  const dueDay = resolveDay(parts, meetingDay);
  if (!dueDay) {
    return null;
  }

  const candidates = getCandidateTimes(parts).map((time) => getInstant(dueDay, time, timeZone));
  return candidates.find((candidate) => candidate > meetingStartedAt) ?? null;
}
