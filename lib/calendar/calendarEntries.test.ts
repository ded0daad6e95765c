/** @jest-environment ./tests/unit/TimeZoneEnvironment.js */
import { createEventFields, createTaskFields } from '~/tests/support/taskFixtures';
import { describeInEachTimeZone } from '~/tests/unit/describeInTimeZone';

import { groupAgendaEntries, groupMonthEntries } from './calendarEntries';

describeInEachTimeZone(() => {
  describe('groupMonthEntries', () => {
    it.each([
      ['at 08:00', '2027-03-08T08:00', '2027-03-08T08:30', ['2027-03-08']],
      ['that ends at midnight', '2027-03-08T22:00', '2027-03-09T00:00', ['2027-03-08']],
      ['without duration at midnight', '2027-03-09T00:00', '2027-03-09T00:00', ['2027-03-09']],
      [
        'across a daylight-saving change',
        '2027-03-13T23:30',
        '2027-03-15T00:15',
        ['2027-03-13', '2027-03-14', '2027-03-15'],
      ],
      [
        'from the previous month',
        '2027-02-27T10:00',
        '2027-03-02T10:00',
        ['2027-03-01', '2027-03-02'],
      ],
      ['that lasts for decades', '2027-03-31T10:00', '2099-01-01T10:00', ['2027-03-31']],
      ['that ends as the month starts', '2027-02-28T22:00', '2027-03-01T00:00', []],
    ])('lists an event %s on its days in March', (_description, startAt, endAt, expected) => {
      const entriesByDay = groupMonthEntries(
        [createEventFields({ startAt, endAt })],
        new Date('2027-03-20T08:00')
      );

      expect(Object.keys(entriesByDay)).toEqual(expected);
    });

    it("orders a day's events and deadlines by time", () => {
      const eveningTask = createTaskFields({ dueAt: new Date('2027-01-08T18:00') });
      const morningTask = createTaskFields({ dueAt: new Date('2027-01-08T08:00') });
      const event = createEventFields({ startAt: '2027-01-08T14:00', endAt: '2027-01-08T15:00' });

      expect(groupMonthEntries([event, eveningTask, morningTask], event.startAt)).toEqual({
        '2027-01-08': [morningTask, event, eveningTask],
      });
    });
  });

  describe('groupAgendaEntries', () => {
    it.each([
      [
        'a future multi-day event on its first day',
        '2027-01-09T10:00',
        '2027-01-11T10:00',
        ['2027-01-09'],
      ],
      ['a running multi-day event today', '2027-01-05T10:00', '2027-01-11T10:00', ['2027-01-08']],
      ['an event that ended earlier today', '2027-01-08T06:00', '2027-01-08T07:00', ['2027-01-08']],
      ['no event that ended last midnight', '2027-01-07T22:00', '2027-01-08T00:00', []],
    ])('lists %s', (_description, startAt, endAt, expected) => {
      const entriesByDay = groupAgendaEntries(
        [createEventFields({ startAt, endAt })],
        new Date('2027-01-08T08:00')
      );

      expect(Object.keys(entriesByDay)).toEqual(expected);
    });

    it('orders the days', () => {
      const event = createEventFields({ startAt: '2027-02-01T14:00', endAt: '2027-02-01T15:00' });
      const task = createTaskFields({ dueAt: new Date('2027-01-20T18:00') });

      expect(Object.keys(groupAgendaEntries([event, task], new Date('2027-01-08T08:00')))).toEqual([
        '2027-01-20',
        '2027-02-01',
      ]);
    });
  });
});
