/** @jest-environment ./tests/unit/TimeZoneEnvironment.js */
import { createTaskFields } from '~/tests/support/taskFixtures';
import { describeInEachTimeZone, describeInTimeZone } from '~/tests/unit/describeInTimeZone';

import { countDueTasks, createTaskSections, getSectionName } from './taskSections';

const THURSDAY_MORNING = '2027-01-07T08:00';

function createDueTask(dueAt, fields) {
  return createTaskFields({ dueAt: new Date(dueAt), ...fields });
}

describeInEachTimeZone(() => {
  it.each([
    ['2027-01-07T07:59', 'overdue'],
    ['2027-01-07T08:00', 'today'],
    ['2027-01-07T23:59', 'today'],
    ['2027-01-08T00:00', 'thisWeek'],
    ['2027-01-10T23:59', 'thisWeek'],
    ['2027-01-11T00:00', 'later'],
  ])('on Thursday at 08:00, puts dueAt=%s in %s', (dueAt, expected) => {
    expect(getSectionName(createDueTask(dueAt), new Date(THURSDAY_MORNING))).toBe(expected);
  });

  it('on Sunday, puts Monday in later', () => {
    expect(getSectionName(createDueTask('2027-01-11T09:00'), new Date('2027-01-10T08:00'))).toBe(
      'later'
    );
  });
});

describeInTimeZone('Asia/Seoul', () => {
  it('at 08:00, puts the evening in today although their UTC dates differ', () => {
    expect(getSectionName(createDueTask('2027-01-07T09:00Z'), new Date('2027-01-06T23:00Z'))).toBe(
      'today'
    );
  });
});

describeInTimeZone('America/Los_Angeles', () => {
  it('ends today after 23 hours when daylight saving starts', () => {
    expect(
      getSectionName(createDueTask('2027-03-15T00:30-07:00'), new Date('2027-03-14T00:00-08:00'))
    ).toBe('later');
  });

  it('ends today after 25 hours when daylight saving ends', () => {
    expect(
      getSectionName(createDueTask('2027-11-07T23:30-08:00'), new Date('2027-11-07T00:00-07:00'))
    ).toBe('today');
  });
});

describe('createTaskSections', () => {
  it('returns only the sections that have tasks, most urgent first', () => {
    const tasks = [
      createDueTask('2027-01-01T18:00', { done: true }),
      createTaskFields(),
      createDueTask('2027-01-06T18:00'),
    ];

    const sections = createTaskSections(tasks, new Date(THURSDAY_MORNING));

    expect(sections.map(({ name }) => name)).toEqual(['overdue', 'noDeadline', 'done']);
  });

  it('orders open tasks by deadline', () => {
    const saturdayTask = createDueTask('2027-01-09T18:00');
    const fridayTask = createDueTask('2027-01-08T18:00');

    const [section] = createTaskSections([saturdayTask, fridayTask], new Date(THURSDAY_MORNING));

    expect(section.tasks).toEqual([fridayTask, saturdayTask]);
  });

  it('orders done tasks newest first', () => {
    const olderTask = createDueTask('2027-01-01T18:00', { done: true, createdAt: new Date(1) });
    const newerTask = createDueTask('2027-01-02T18:00', { done: true, createdAt: new Date(2) });

    const [section] = createTaskSections([olderTask, newerTask], new Date(THURSDAY_MORNING));

    expect(section.tasks).toEqual([newerTask, olderTask]);
  });
});

describe('countDueTasks', () => {
  it('counts today as part of this week, and overdue tasks separately', () => {
    const tasks = [
      '2027-01-06T18:00',
      '2027-01-07T18:00',
      '2027-01-08T18:00',
      '2027-02-01T18:00',
    ].map((dueAt) => createDueTask(dueAt));

    expect(countDueTasks(tasks, new Date(THURSDAY_MORNING))).toEqual({
      dueThisWeekCount: 2,
      overdueCount: 1,
    });
  });
});
