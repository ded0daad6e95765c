/** @jest-environment ./tests/unit/TimeZoneEnvironment.js */
import { describeInEachTimeZone } from '~/tests/unit/describeInTimeZone';

import {
  findNextEvent,
  getDefaultEventTimes,
  getEventStatus,
  getShiftedEnd,
  isMultiDayEvent,
} from './eventTimes';

function createTimes(startAt, endAt) {
  return { startAt: new Date(startAt), endAt: new Date(endAt) };
}

describeInEachTimeZone(() => {
  it.each([
    ['2027-01-08T20:00', false],
    ['2027-01-09T00:00', false],
    ['2027-01-09T00:01', true],
  ])('from January 8 at 08:00 until %s, isMultiDayEvent is %s', (endAt, expected) => {
    expect(isMultiDayEvent(createTimes('2027-01-08T08:00', endAt))).toBe(expected);
  });

  it.each([
    ['07:59', 'upcoming'],
    ['08:00', 'ongoing'],
    ['09:00', 'ended'],
  ])('at %s, an event from 08:00 to 09:00 is %s', (time, expected) => {
    const event = createTimes('2027-01-08T08:00', '2027-01-08T09:00');

    expect(getEventStatus(event, new Date(`2027-01-08T${time}`))).toBe(expected);
  });

  it('finds the earliest event that has not started', () => {
    const ongoingEvent = createTimes('2027-01-08T07:00', '2027-01-08T09:00');
    const laterEvent = createTimes('2027-01-09T10:00', '2027-01-09T11:00');
    const nextEvent = createTimes('2027-01-08T14:00', '2027-01-10T15:00');

    expect(findNextEvent([ongoingEvent, laterEvent, nextEvent], new Date('2027-01-08T08:00'))).toBe(
      nextEvent
    );
  });

  it('starts a new event today at the next full hour', () => {
    const now = new Date('2027-01-08T08:00');

    expect(getDefaultEventTimes(now, now)).toEqual(
      createTimes('2027-01-08T09:00', '2027-01-08T10:00')
    );
  });

  it('starts a new event on another day at 10:00, also when daylight saving starts', () => {
    const times = getDefaultEventTimes(new Date('2027-03-14T00:00'), new Date('2027-01-08T08:00'));

    expect(times).toEqual(createTimes('2027-03-14T10:00', '2027-03-14T11:00'));
  });

  it('keeps the duration when the start moves', () => {
    const event = createTimes('2027-03-13T08:00', '2027-03-13T09:30');

    expect(getShiftedEnd(event, new Date('2027-03-15T14:00'))).toEqual(
      new Date('2027-03-15T15:30')
    );
  });

  it('keeps an end that precedes the start, so that an earlier start corrects it', () => {
    const event = createTimes('2027-01-08T14:00', '2027-01-08T11:00');

    expect(getShiftedEnd(event, new Date('2027-01-08T10:00'))).toEqual(event.endAt);
  });
});
