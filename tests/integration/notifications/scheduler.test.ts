import {
  addDays,
  addHours,
  addMinutes,
  addSeconds,
  subHours,
  subMinutes,
  subSeconds,
} from 'date-fns';
import { error as logError } from 'firebase-functions/logger';

import { getEntityPath } from '~/api/model/paths';
import { runScheduledFunctions } from '~/dev/functions/runScheduledFunctions';
import { handleEventChange, handleTaskChange } from '~/functions/src/notifications/changeHandlers';
import { createNotificationFunctions } from '~/functions/src/notifications/createNotificationFunctions';
import { getScheduleCollection } from '~/functions/src/notifications/scheduledNotifications';
import { sendDueNotifications } from '~/functions/src/notifications/sendDueNotifications';

import { adminFirestore } from '../../support/admin';
import { countDocumentReads } from '../../support/search/countDocumentReads';
import { selectDatabaseWithoutTriggers } from '../../support/search/selectDatabaseWithoutTriggers';
import { createEventFields, createTaskFields, createTeam, writeChange } from './support';

selectDatabaseWithoutTriggers();

let team;

beforeEach(async () => {
  team = await createTeam();
  await adminFirestore.recursiveDelete(getScheduleCollection());
});

function runScheduler(now) {
  return sendDueNotifications(now, team.pushSender);
}

describe("the deadline of Daniel's task", () => {
  const DUE_AT = addDays(new Date(), 7);
  const SEND_AT = subHours(DUE_AT, 24);

  async function writeTask(fields, taskId = 'task-1') {
    const change = await writeChange(getEntityPath(team.groupId, 'tasks', taskId), fields);
    await handleTaskChange(change, team.pushSender);
  }

  /** Daniel takes the task himself, so that no assignment is pushed. */
  function createTask(taskId) {
    return writeTask(
      { ...createTaskFields(team), assignedBy: team.daniel.userId, dueAt: DUE_AT },
      taskId
    );
  }

  beforeEach(() => createTask('task-1'));

  it('is not sent more than 24 hours ahead', async () => {
    await runScheduler(subSeconds(SEND_AT, 1));

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });

  it('is sent to the assignee 24 hours ahead', async () => {
    await runScheduler(SEND_AT);

    expect(team.pushSender.sendPushes).toHaveBeenCalledWith([
      {
        token: team.daniel.token,
        platform: 'ios',
        title: 'Launch team',
        body: 'You have a task due within 24 hours\nSend the report',
        target: { subjectType: 'task', groupId: team.groupId, subjectId: 'task-1' },
      },
    ]);
  });

  it('is sent once by overlapping and repeated runs', async () => {
    await Promise.all([runScheduler(SEND_AT), runScheduler(SEND_AT)]);
    await runScheduler(addMinutes(SEND_AT, 1));

    expect(team.countPushes()).toEqual([0, 1, 0]);
  });

  it('is not read again after it has been sent', async () => {
    await runScheduler(SEND_AT);

    expect(await countDocumentReads(() => runScheduler(addMinutes(SEND_AT, 1)))).toBe(1);
  });

  it('is sent after missed runs', async () => {
    await runScheduler(addHours(SEND_AT, 20));

    expect(team.countPushes()).toEqual([0, 1, 0]);
  });

  it('is skipped once it has passed', async () => {
    await runScheduler(DUE_AT);

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });

  it.each([
    ['done', { done: true }],
    ['unassigned', { assigneeId: null }],
    ['without a deadline', { dueAt: null }],
    ['postponed', { dueAt: addDays(DUE_AT, 1) }],
  ])('is skipped when the task is %s', async (_description, fields) => {
    await writeTask(fields);

    await runScheduler(SEND_AT);

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });

  it('is skipped when the task is deleted', async () => {
    await adminFirestore.doc(getEntityPath(team.groupId, 'tasks', 'task-1')).delete();

    await runScheduler(SEND_AT);

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });

  it('follows an earlier time', async () => {
    await writeTask({ dueAt: subHours(DUE_AT, 48) });

    await runScheduler(subHours(SEND_AT, 48));

    expect(team.countPushes()).toEqual([0, 1, 0]);
  });

  it('is sent again for a time that changes after the first push', async () => {
    await runScheduler(SEND_AT);
    await writeTask({ dueAt: addHours(DUE_AT, 48) });

    await runScheduler(addHours(SEND_AT, 48));

    expect(team.countPushes()).toEqual([0, 2, 0]);
  });

  it('is sent to a member who takes the task after the first push', async () => {
    await runScheduler(SEND_AT);
    await writeTask({ assigneeId: team.minsu.userId, assignedBy: team.minsu.userId });

    await runScheduler(addMinutes(SEND_AT, 1));

    expect(team.countPushes()).toEqual([0, 1, 1]);
  });

  it('is sent when the task is reopened after being skipped', async () => {
    await writeTask({ done: true });
    await runScheduler(SEND_AT);
    await writeTask({ done: false });

    await runScheduler(addMinutes(SEND_AT, 1));

    expect(team.countPushes()).toEqual([0, 1, 0]);
  });

  it('is not repeated when the task is reopened after the push', async () => {
    await runScheduler(SEND_AT);
    await writeTask({ done: true });
    await writeTask({ done: false });

    await runScheduler(addMinutes(SEND_AT, 1));

    expect(team.countPushes()).toEqual([0, 1, 0]);
  });

  it('is retried by the next run after the push server has failed', async () => {
    team.pushSender.sendPushes.mockRejectedValueOnce(new Error('status 503'));
    await runScheduler(SEND_AT);

    await runScheduler(addMinutes(SEND_AT, 1));

    expect(team.countPushes()).toEqual([0, 1, 0]);
  });

  it('does not stop the run when it fails', async () => {
    const error = new Error('status 502');
    await createTask('task-2');
    team.pushSender.sendPushes.mockRejectedValueOnce(error);

    await runScheduler(SEND_AT);

    expect(team.countPushes()).toEqual([0, 1, 0]);
    expect(logError).toHaveBeenCalledWith(expect.stringContaining('kind=taskDue'), error);
  });
});

describe("the start of Emma's event", () => {
  const START_AT = addDays(new Date(), 2);
  const SEND_AT = subMinutes(START_AT, 30);

  function getEventPath() {
    return getEntityPath(team.groupId, 'events', 'event-1');
  }

  async function writeEvent(startAt) {
    await handleEventChange(await writeChange(getEventPath(), createEventFields(team, startAt)));
  }

  beforeEach(() => writeEvent(START_AT));

  it('is not sent more than 30 minutes ahead', async () => {
    await runScheduler(subSeconds(SEND_AT, 1));

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });

  it('is sent to every member, including its creator, 30 minutes ahead', async () => {
    await runScheduler(SEND_AT);

    expect(team.countPushes()).toEqual([1, 1, 1]);
  });

  it.each([
    [5, 'An event starts in 30 min\nWeekly sync'],
    [1_200, 'An event starts in 10 min\nWeekly sync'],
  ])('states the remaining minutes when the run is %i s late', async (delaySec, expectedBody) => {
    await runScheduler(addSeconds(SEND_AT, delaySec));

    expect(team.getPushes(team.daniel)).toMatchObject([{ body: expectedBody }]);
  });

  it('is sent by the scheduled function, at the real time', async () => {
    await writeEvent(addMinutes(new Date(), 20));

    await runScheduledFunctions(
      createNotificationFunctions({ getPushSender: () => team.pushSender })
    );

    expect(team.countPushes()).toEqual([1, 1, 1]);
  });

  it('is not sent at the old time when it is moved', async () => {
    await writeEvent(addHours(START_AT, 1));

    await runScheduler(SEND_AT);

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });

  it('is sent at the new time when it is moved', async () => {
    await writeEvent(addHours(START_AT, 1));
    await runScheduler(SEND_AT);

    await runScheduler(addHours(SEND_AT, 1));

    expect(team.countPushes()).toEqual([1, 1, 1]);
  });

  it('is skipped when the event is deleted', async () => {
    await adminFirestore.doc(getEventPath()).delete();

    await runScheduler(SEND_AT);

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });

  it('is skipped once it has passed', async () => {
    await runScheduler(START_AT);

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });
});
