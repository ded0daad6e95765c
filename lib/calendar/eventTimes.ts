import {
  addHours,
  addMilliseconds,
  differenceInMilliseconds,
  isSameDay,
  max,
  setHours,
  startOfDay,
  subMilliseconds,
} from 'date-fns';
import { minBy } from 'es-toolkit';

import type { CalendarEvent, EventTimes } from '~/api/model/event';

import { getNextFullHour } from './days';

type EventStatus = 'upcoming' | 'ongoing' | 'ended';

const DEFAULT_START_HOUR = 10;

/** Returns the start of the event's last day. An event that ends at 00:00 excludes that day. */
export function getLastDay({ startAt, endAt }: EventTimes): Date {
  return startOfDay(max([startAt, subMilliseconds(endAt, 1)]));
}

export function isMultiDayEvent(event: EventTimes): boolean {
  return !isSameDay(event.startAt, getLastDay(event));
}

export function getEventStatus({ startAt, endAt }: EventTimes, now: Date): EventStatus {
  if (now < startAt) {
    return 'upcoming';
  }
  return now < endAt ? 'ongoing' : 'ended';
}

export function findNextEvent(events: CalendarEvent[], now: Date): CalendarEvent | undefined {
  const upcomingEvents = events.filter((event) => getEventStatus(event, now) === 'upcoming');
  return minBy(upcomingEvents, ({ startAt }) => startAt.getTime());
}

/** Returns one hour from the next full hour when `day` is today, and from 10:00 otherwise. */
export function getDefaultEventTimes(day: Date, now: Date): EventTimes {
  const startAt = isSameDay(day, now)
    ? getNextFullHour(now)
    : setHours(startOfDay(day), DEFAULT_START_HOUR);
  return { startAt, endAt: addHours(startAt, 1) };
}

/** Returns the end that keeps the duration from `nextStartAt`. An invalid end stays as entered. */
export function getShiftedEnd({ startAt, endAt }: EventTimes, nextStartAt: Date): Date {
  return endAt < startAt
    ? endAt
    : addMilliseconds(nextStartAt, differenceInMilliseconds(endAt, startAt));
}
