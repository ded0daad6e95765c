import { assignTaskCallable, taskSchema } from '~/api/model/task';
import { requireEntity } from '~/functions/src/common/entities';
import { invokeCallable } from '~/platform/backend';

import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser } from '../../support/createTestUser';
import { describeCallableGuards } from '../../support/describeCallableGuards';
import { writeTask } from '../../support/writeTask';

const REMIND_AT = new Date('2099-01-08T00:00Z');

let admin;
let creator;
let member;
let groupId;

function readTask(taskId) {
  return requireEntity(`groups/${groupId}/tasks/${taskId}`, taskSchema);
}

async function createTask(assignee, fields) {
  const { id } = await writeTask({
    groupId,
    createdBy: creator.userId,
    ownerId: (assignee ?? creator).userId,
    assigneeId: assignee?.userId ?? null,
    ...fields,
  });
  return readTask(id);
}

function createRequest(task, assignee) {
  return {
    groupId,
    taskId: task.id,
    assigneeId: assignee?.userId ?? null,
    expectedAssigneeId: task.assigneeId,
  };
}

/** Returns the task after the call. */
async function assignTask(caller, task, assignee, options) {
  await invokeCallable(caller.backend, assignTaskCallable, {
    ...createRequest(task, assignee),
    ...options,
  });
  return readTask(task.id);
}

beforeAll(async () => {
  [admin, creator, member] = await Promise.all([
    createTestUser(),
    createTestUser(),
    createTestUser(),
  ]);
  ({ groupId } = await createTestGroup({ admin, members: [creator, member] }));
});

describeCallableGuards(assignTaskCallable, {
  getRequest: async () => createRequest(await createTask(creator), member),
  getUnauthorizedMember: () => member,
  roleErrorCode: 'permission-denied',
});

describe('an unassigned task', () => {
  it('can be taken by any member', async () => {
    const task = await assignTask(member, await createTask(null), member);

    expect(task).toMatchObject({
      assigneeId: member.userId,
      ownerId: member.userId,
      assignedBy: member.userId,
      done: false,
    });
  });

  it('can be taken and completed in one call', async () => {
    const task = await assignTask(member, await createTask(null), member, { shouldComplete: true });

    expect(task).toMatchObject({ assigneeId: member.userId, done: true });
  });

  it('cannot be given away by a member who does not own it', async () => {
    await expect(assignTask(member, await createTask(null), admin)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('cannot be taken, even by an admin, after another member took it', async () => {
    const staleTask = await createTask(null);
    await assignTask(member, staleTask, member);

    await expect(assignTask(admin, staleTask, admin)).rejects.toMatchObject({
      code: 'invalid-state',
    });
  });

  it('keeps remindAt when its owner takes it', async () => {
    const task = await assignTask(
      creator,
      await createTask(null, { remindAt: REMIND_AT }),
      creator
    );

    expect(task.remindAt).toEqual(REMIND_AT);
  });

  it('no longer follows its speaker once it is taken', async () => {
    const task = await assignTask(
      member,
      await createTask(null, { assigneeSpeakerLabel: 'SPK1' }),
      member
    );

    expect(task.assigneeSpeakerLabel).toBeNull();
  });
});

describe('an assigned task', () => {
  it('can be reassigned by its owner', async () => {
    const task = await assignTask(member, await createTask(member), admin);

    expect(task).toMatchObject({
      assigneeId: admin.userId,
      ownerId: admin.userId,
      assignedBy: member.userId,
    });
  });

  it('can be reassigned by an admin', async () => {
    const task = await assignTask(admin, await createTask(member), creator);

    expect(task).toMatchObject({ assigneeId: creator.userId, assignedBy: admin.userId });
  });

  it('loses remindAt when its owner changes', async () => {
    const task = await assignTask(member, await createTask(member, { remindAt: REMIND_AT }), admin);

    expect(task.remindAt).toBeNull();
  });

  it('returns to its creator when it is unassigned', async () => {
    const task = await assignTask(member, await createTask(member), null);

    expect(task).toMatchObject({ assigneeId: null, assignedBy: null, ownerId: creator.userId });
  });

  it.each(['former-member', null])(
    'goes to an admin when it is unassigned and createdBy=%s',
    async (createdBy) => {
      const task = await assignTask(member, await createTask(member, { createdBy }), null);

      expect(task.ownerId).toBe(admin.userId);
    }
  );

  it('accepts a repeated call from its former owner', async () => {
    const task = await createTask(member);
    const expected = await assignTask(member, task, creator);

    expect(await assignTask(member, task, creator)).toEqual(expected);
  });

  it('cannot be assigned to a non-member', async () => {
    await expect(
      assignTask(member, await createTask(member), { userId: 'former-member' })
    ).rejects.toMatchObject({ code: 'invalid-state' });
  });

  it('cannot be completed for another member', async () => {
    await expect(
      assignTask(admin, await createTask(member), member, { shouldComplete: true })
    ).rejects.toMatchObject({ code: 'invalid-input' });
  });
});

it('rejects a task that does not exist', async () => {
  const request = createRequest({ id: 'deleted', assigneeId: null }, member);

  await expect(invokeCallable(member.backend, assignTaskCallable, request)).rejects.toMatchObject({
    code: 'not-found',
  });
});
