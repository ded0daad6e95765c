import type { Day } from 'date-fns';
import { isEqual } from 'es-toolkit';

/** As `day`, the last day of the month. As `weekOrdinal`, its last week. */
export const LAST_IN_MONTH = -1;

export type DurationUnit =
  'years' | 'months' | 'weeks' | 'days' | 'businessDays' | 'hours' | 'minutes';

export type SpokenDuration = Partial<Record<DurationUnit, number>>;

export type DayPeriod =
  'dawn' | 'earlyMorning' | 'morning' | 'noon' | 'afternoon' | 'evening' | 'night' | 'endOfDay';

export interface ClockTime {
  hour: number;
  minute: number;
  /** `true` when the phrase gives a.m., p.m. or a leading zero, so `hour` needs no guess. */
  is24Hour: boolean;
}

/** What a phrase states, in any language. Offsets count from the meeting date. */
export interface DeadlineParts {
  year?: number;
  /** 1 to 12. */
  month?: number;
  day?: number;
  weekday?: Day;
  /** 2 in "the second Friday of March". */
  weekOrdinal?: number;
  yearOffset?: number;
  quarterOffset?: number;
  monthOffset?: number;
  weekOffset?: number;
  dayOffset?: number;
  /** "This Friday" can be the meeting date, whereas "Friday" cannot. */
  includesMeetingDay?: true;
  /** "End of", 말, 안에: a month or a year stands for its last day. */
  isPeriodEnd?: true;
  duration?: SpokenDuration;
  /** `duration` counts from the date that the other parts name: "a week from Tuesday". */
  hasDurationOrigin?: true;
  clockTime?: ClockTime;
  dayPeriod?: DayPeriod;
}

/** Returns `null` when two elements give one field different values, as in "Thursday, Friday". */
export function mergeParts(partsList: DeadlineParts[]): DeadlineParts | null {
  const mergedParts = partsList.reduce((merged, parts) => ({ ...merged, ...parts }), {});
  const isConsistent = partsList.every((parts) =>
    isEqual({ ...mergedParts, ...parts }, mergedParts)
  );
  return isConsistent ? mergedParts : null;
}
