import { compact, omit } from 'es-toolkit';
import { deleteDoc, doc, updateDoc } from 'firebase/firestore';

import { type CalendarEvent, calendarEventSchema } from '~/api/model/event';
import { getCollectionPath, getEntityPath } from '~/api/model/paths';
import { defineMutation, type MutationDefinition } from '~/database/mutation';
import type { QueryDefinition, QueryFilter } from '~/database/query';

import { createEntityOnce } from './createEntityOnce';

function getEventPath({ groupId, id }: CalendarEvent): string {
  return getEntityPath(groupId, 'events', id);
}

function getEventText({ title, note }: CalendarEvent): string {
  return compact([title, note]).join('\n\n');
}

export function getEventQuery(groupId: string, eventId: string): QueryDefinition<CalendarEvent> {
  return { documentPath: getEntityPath(groupId, 'events', eventId), schema: calendarEventSchema };
}

/** Events that overlap the time from `startAt` until before `endAt`. */
export function getEventsQuery(
  groupId: string,
  startAt: Date,
  endAt?: Date
): QueryDefinition<CalendarEvent> {
  const filters: QueryFilter[] = [['endAt', '>=', startAt]];
  if (endAt) {
    filters.push(['startAt', '<', endAt]);
  }
  return {
    collectionPath: getCollectionPath(groupId, 'events'),
    filters,
    schema: calendarEventSchema,
  };
}

export const createEventMutation = defineMutation({
  name: 'createEvent',
  payloadSchema: calendarEventSchema,
  getOrderingKey: getEventPath,
  getLocalChanges: (event) => [{ kind: 'set', path: getEventPath(event), entity: event }],
  getUserText: getEventText,
  sendMutation: (backend, event) =>
    createEntityOnce(backend, getEventPath(event), omit(event, ['id'])),
});

export const updateEventMutation = defineMutation({
  name: 'updateEvent',
  payloadSchema: calendarEventSchema,
  getOrderingKey: getEventPath,
  // Unlike `update`, `set` also adds the event to the query of the month that it moves to.
  getLocalChanges: (event) => [{ kind: 'set', path: getEventPath(event), entity: event }],
  getUserText: getEventText,
  sendMutation({ firestore }, event) {
    const { title, startAt, endAt, note } = event;
    return updateDoc(doc(firestore, getEventPath(event)), { title, startAt, endAt, note });
  },
});

export const deleteEventMutation = defineMutation({
  name: 'deleteEvent',
  payloadSchema: calendarEventSchema,
  getOrderingKey: getEventPath,
  getLocalChanges: (event) => [{ kind: 'delete', path: getEventPath(event) }],
  getUserText: ({ title }) => title,
  sendMutation: ({ firestore }, event) => deleteDoc(doc(firestore, getEventPath(event))),
});

export const EVENT_MUTATIONS: MutationDefinition[] = [
  createEventMutation,
  updateEventMutation,
  deleteEventMutation,
];
