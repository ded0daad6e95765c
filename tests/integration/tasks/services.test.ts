import { calendarEventSchema } from '~/api/model/event';
import { taskSchema } from '~/api/model/task';
import {
  createEventMutation,
  deleteEventMutation,
  getEventsQuery,
  updateEventMutation,
} from '~/api/service/events';
import {
  createTaskMutation,
  deleteTaskMutation,
  getDoneTasksQuery,
  getSourcePageQuery,
  updateTaskMutation,
} from '~/api/service/tasks';
import { createFirestoreListener } from '~/database/createFirestoreListener';
import { findEntity } from '~/functions/src/common/entities';
import { createTask } from '~/lib/tasks/createTask';

import { adminFirestore } from '../../support/admin';
import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser } from '../../support/createTestUser';
import { generateTestId } from '../../support/generateTestId';
import { createEventFields } from '../../support/taskFixtures';
import { writeTask } from '../../support/writeTask';

let admin;
let member;
let groupId;

function listEntityIds(definition) {
  return new Promise((resolve, reject) => {
    const listenToQuery = createFirestoreListener(member.backend.firestore, reject);
    const stopListening = listenToQuery(
      definition,
      (rows) => {
        stopListening();
        resolve(rows.map(({ entity }) => entity.id));
      },
      reject
    );
  });
}

beforeAll(async () => {
  [admin, member] = await Promise.all([createTestUser(), createTestUser()]);
  ({ groupId } = await createTestGroup({ admin, members: [member] }));
});

describe('tasks', () => {
  async function sendNewTask(assigneeId) {
    const input = { title: 'Send the report', assigneeId, dueAt: null, remindAt: new Date(0) };
    const task = createTask({ groupId, taskId: generateTestId('task') }, input, member.userId);
    await createTaskMutation.sendMutation(member.backend, task);
    return task;
  }

  function findTask({ id }) {
    return findEntity(`groups/${groupId}/tasks/${id}`, taskSchema);
  }

  it.each([
    ['nobody', () => null],
    ['its creator', () => member.userId],
    ['another member', () => admin.userId],
  ])(
    'stores a new task for %s as it was shown while pending',
    async (_description, getAssigneeId) => {
      const task = await sendNewTask(getAssigneeId());

      expect(await findTask(task)).toEqual({ ...task, createdAt: expect.any(Date) });
    }
  );

  it('accepts a repeated create after the task went to its assignee', async () => {
    const task = await sendNewTask(admin.userId);
    const expected = await findTask(task);

    await createTaskMutation.sendMutation(member.backend, task);

    expect(await findTask(task)).toEqual(expected);
  });

  it('updates only the changed fields', async () => {
    const task = await sendNewTask(null);

    await updateTaskMutation.sendMutation(member.backend, { task, changes: { title: 'Renamed' } });
    await updateTaskMutation.sendMutation(member.backend, { task, changes: { remindAt: null } });

    expect(await findTask(task)).toMatchObject({ title: 'Renamed', remindAt: null });
  });

  it('accepts a repeated delete', async () => {
    const task = await sendNewTask(null);

    await deleteTaskMutation.sendMutation(member.backend, task);
    await deleteTaskMutation.sendMutation(member.backend, task);

    expect(await findTask(task)).toBeNull();
  });

  it("lists an assignee's done tasks newest first", async () => {
    const fields = { groupId, ownerId: admin.userId, done: true };
    const olderTask = await writeTask({ ...fields, createdAt: new Date(1) });
    const newerTask = await writeTask({ ...fields, createdAt: new Date(2) });
    await writeTask({ ...fields, ownerId: member.userId });

    expect(await listEntityIds(getDoneTasksQuery(groupId, admin.userId))).toEqual([
      newerTask.id,
      olderTask.id,
    ]);
  });

  it('reads only the transcript page that holds the source segment', async () => {
    const pages = adminFirestore.collection(`groups/${groupId}/documents/plan/transcriptPages`);
    await Promise.all(
      [0, 200, 400].map((firstSegmentIndex, pageIndex) =>
        pages.doc(String(pageIndex)).set({ firstSegmentIndex, segments: [] })
      )
    );

    expect(await listEntityIds(getSourcePageQuery(groupId, 'plan', 399))).toEqual(['1']);
  });
});

describe('events', () => {
  async function sendNewEvent(startAt = '2020-06-01T10:00Z', endAt = '2020-06-01T11:00Z') {
    const event = createEventFields({
      id: generateTestId('event'),
      groupId,
      createdBy: member.userId,
      startAt,
      endAt,
    });
    await createEventMutation.sendMutation(member.backend, event);
    return event;
  }

  function findEvent({ id }) {
    return findEntity(`groups/${groupId}/events/${id}`, calendarEventSchema);
  }

  it('stores a new event', async () => {
    const event = await sendNewEvent();

    expect(await findEvent(event)).toEqual(event);
  });

  it('updates an event', async () => {
    const event = {
      ...(await sendNewEvent()),
      note: 'Room B',
      endAt: new Date('2020-06-03T11:00Z'),
    };

    await updateEventMutation.sendMutation(member.backend, event);

    expect(await findEvent(event)).toEqual(event);
  });

  it('deletes an event', async () => {
    const event = await sendNewEvent();

    await deleteEventMutation.sendMutation(member.backend, event);

    expect(await findEvent(event)).toBeNull();
  });

  it('lists an event that spans a whole month, and none outside that month', async () => {
    const spanningEvent = await sendNewEvent('2020-01-30T10:00Z', '2020-03-02T10:00Z');
    await sendNewEvent('2020-01-30T10:00Z', '2020-01-30T11:00Z');
    await sendNewEvent('2020-03-01T00:00Z', '2020-03-01T11:00Z');

    const query = getEventsQuery(
      groupId,
      new Date('2020-02-01T00:00Z'),
      new Date('2020-03-01T00:00Z')
    );

    expect(await listEntityIds(query)).toEqual([spanningEvent.id]);
  });
});
