import { addDays, setHours, startOfToday } from 'date-fns';

/** A time relative to today, so that the sample data is current on any date. */
export type SeedTime = [dayOffset: number, hour: number];

export function getSeedTime([dayOffset, hour]: SeedTime): Date {
  return setHours(addDays(startOfToday(), dayOffset), hour);
}
