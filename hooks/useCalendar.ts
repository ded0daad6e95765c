import { startOfDay } from 'date-fns';
import { useMemo } from 'react';

import type { CalendarEvent } from '~/api/model/event';
import type { Task } from '~/api/model/task';
import {
  createEventMutation,
  deleteEventMutation,
  getEventQuery,
  getEventsQuery,
  updateEventMutation,
} from '~/api/service/events';
import { getDueTasksQuery } from '~/api/service/tasks';
import {
  type CalendarEntry,
  type EntriesByDay,
  groupAgendaEntries,
  groupMonthEntries,
  isCalendarEntry,
} from '~/lib/calendar/calendarEntries';
import { getMonthRange } from '~/lib/calendar/days';
import { findNextEvent } from '~/lib/calendar/eventTimes';

import { useQueryAcrossGroups } from './useGroups';
import { type QueryResult, useEntity, useQueries } from './useQuery';
import { useSession } from './useSession';
import { useStableValue } from './useStableValue';

type EventMutations = Record<
  'createEvent' | 'updateEvent' | 'deleteEvent',
  (event: CalendarEvent) => Promise<void>
>;

function useEntries(groupId: string, startAt: Date, endAt?: Date): QueryResult<CalendarEntry[]> {
  const result = useQueries<CalendarEvent | Task>([
    getEventsQuery(groupId, startAt, endAt),
    getDueTasksQuery(groupId, startAt, endAt),
  ]);
  return useMemo(() => ({ ...result, data: result.data?.filter(isCalendarEntry) }), [result]);
}

/** Returns the events and deadlines of the month that contains `day`. */
export function useMonthEntries(groupId: string, day: Date): QueryResult<EntriesByDay> {
  const { startAt, endAt } = useStableValue(getMonthRange(day));
  const result = useEntries(groupId, startAt, endAt);
  return useMemo(
    () => ({
      ...result,
      data: result.data && groupMonthEntries(result.data, startAt),
    }),
    [result, startAt]
  );
}

/** Returns the events and deadlines from today on. */
export function useAgendaEntries(groupId: string, now: Date): QueryResult<EntriesByDay> {
  const result = useEntries(groupId, startOfDay(now));
  return { ...result, data: result.data && groupAgendaEntries(result.data, now) };
}

/** Returns the event that starts next in any of the user's groups. */
export function useNextEvent(now: Date): CalendarEvent | undefined {
  const { data: events = [] } = useQueryAcrossGroups((groupId) =>
    getEventsQuery(groupId, startOfDay(now))
  );
  return findNextEvent(events, now);
}

export function useCalendarEvent(
  groupId: string,
  eventId: string
): QueryResult<CalendarEvent | null> {
  return useEntity(getEventQuery(groupId, eventId));
}

export function useEventMutations(): EventMutations {
  const { outbox } = useSession();
  return {
    createEvent: (event) => outbox.enqueueMutation(createEventMutation, event),
    updateEvent: (event) => outbox.enqueueMutation(updateEventMutation, event),
    deleteEvent: (event) => outbox.enqueueMutation(deleteEventMutation, event),
  };
}
