/** @jest-environment ./tests/unit/TimeZoneEnvironment.js */
import { describeInEachTimeZone } from '~/tests/unit/describeInTimeZone';

import { getDefaultDeadline, getDefaultReminder } from './defaultTimes';

describeInEachTimeZone(() => {
  it.each([
    ['today before 18:00', '2027-01-07T08:00', '2027-01-07T18:00'],
    ['tomorrow from 18:00', '2027-01-07T18:00', '2027-01-08T18:00'],
    ['18:00 across a daylight-saving change', '2027-03-13T19:00', '2027-03-14T18:00'],
  ])('the default deadline is %s', (_description, now, expected) => {
    expect(getDefaultDeadline(new Date(now))).toEqual(new Date(expected));
  });

  it.each([
    ['09:00 on the day of the deadline', '2027-01-08T18:00', '2027-01-08T09:00'],
    ['an hour before the deadline once 09:00 has passed', '2027-01-07T18:00', '2027-01-07T17:00'],
    ['an hour before a deadline that precedes 09:00', '2027-01-08T08:00', '2027-01-08T07:00'],
    ['the next full hour for an overdue task', '2027-01-06T18:00', '2027-01-07T11:00'],
    ['the next full hour without a deadline', null, '2027-01-07T11:00'],
  ])('the default reminder is %s', (_description, dueAt, expected) => {
    expect(getDefaultReminder(dueAt && new Date(dueAt), new Date('2027-01-07T10:20'))).toEqual(
      new Date(expected)
    );
  });
});
