import type { calendar as korean } from '../ko/calendar';

export const calendar: typeof korean = {
  views: {
    month: 'Month',
    agenda: 'Agenda',
  },
  days: {
    yesterday: 'Yesterday',
    today: 'Today',
    tomorrow: 'Tomorrow',
  },
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  eventCount_one: '{{count}} event',
  eventCount_other: '{{count}} events',
  deadlineCount_one: '{{count}} deadline',
  deadlineCount_other: '{{count}} deadlines',
  deadlineAt: 'Deadline {{time}}',
  add: 'Add event',
  record: 'Record',
  recordEvent: 'Record {{title}}',
  emptyDay: 'Nothing planned for this day.',
  addOnDay: 'Plan something',
  emptyAgenda: {
    title: 'Nothing coming up',
    description: "The group's events and task deadlines will appear here.",
  },
  form: {
    newHeader: 'New event',
    editHeader: 'Edit event',
    title: 'Title',
    titlePlaceholder: 'e.g. Weekly sync',
    start: 'Start',
    end: 'End',
    note: 'Note',
    notePlaceholder: 'Place, agenda or what to bring (optional)',
    endBeforeStart: "The end can't be before the start.",
  },
  detail: {
    header: 'Event',
    createdBy: 'Created by',
    record: 'Record this event',
    delete: 'Delete event',
    deleteTitle: 'Delete this event?',
    deleteMessage: "“{{title}}” will be removed from every member's calendar.",
  },
  status: {
    ongoing: 'Happening now',
    ended: 'Ended',
  },
};
