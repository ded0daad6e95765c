import { max, startOfDay } from 'date-fns';
import { groupBy, sortBy } from 'es-toolkit';

import type { CalendarEvent, EventTimes } from '~/api/model/event';
import type { Task } from '~/api/model/task';

import { getDayKey, listMonthDays } from './days';
import { getLastDay } from './eventTimes';

export type DueTask = Task & { dueAt: Date };
export type CalendarEntry = CalendarEvent | DueTask;

/** Entries in order of their start, by day key. A day without entries has no key. */
export type EntriesByDay = Record<string, CalendarEntry[]>;

export function isEvent(entity: CalendarEvent | Task): entity is CalendarEvent {
  return 'startAt' in entity;
}

export function isCalendarEntry(entity: CalendarEvent | Task): entity is CalendarEntry {
  return isEvent(entity) || entity.dueAt !== null;
}

function getEntryTimes(entry: CalendarEntry): EventTimes {
  return isEvent(entry) ? entry : { startAt: entry.dueAt, endAt: entry.dueAt };
}

function sortEntries(entries: CalendarEntry[]): CalendarEntry[] {
  return sortBy(entries, [(entry) => getEntryTimes(entry).startAt.getTime(), 'id']);
}

/** Lists a multi-day event on each of its days in the month that contains `month`. */
export function groupMonthEntries(entries: CalendarEntry[], month: Date): EntriesByDay {
  const days = listMonthDays(month).map((day) => ({ key: getDayKey(day), startMs: day.getTime() }));
  const entriesByDay: EntriesByDay = {};
  for (const entry of sortEntries(entries)) {
    const times = getEntryTimes(entry);
    const firstDayMs = startOfDay(times.startAt).getTime();
    const lastDayMs = getLastDay(times).getTime();
    const coveredDays = days.filter(({ startMs }) => firstDayMs <= startMs && startMs <= lastDayMs);
    for (const { key } of coveredDays) {
      entriesByDay[key] ??= [];
      entriesByDay[key].push(entry);
    }
  }
  return entriesByDay;
}

/** Lists each entry from today on once: on its first day, or today if it started earlier. */
export function groupAgendaEntries(entries: CalendarEntry[], now: Date): EntriesByDay {
  const today = startOfDay(now);
  const currentEntries = entries.filter((entry) => getLastDay(getEntryTimes(entry)) >= today);
  return groupBy(sortEntries(currentEntries), (entry) =>
    getDayKey(max([getEntryTimes(entry).startAt, today]))
  );
}
