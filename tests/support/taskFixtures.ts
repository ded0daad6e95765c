import { range } from 'es-toolkit';

interface TaskFields extends Record<string, unknown> {
  groupId?: string;
  ownerId?: string;
}

/** Returns the stored fields of an open task that is assigned to `ownerId`. */
export function createTaskFields({
  groupId = 'team',
  ownerId = 'jiwoo',
  ...fields
}: TaskFields = {}) {
  return {
    groupId,
    title: 'Send the report',
    dueAt: null,
    remindAt: null,
    done: false,
    ownerId,
    assigneeId: ownerId,
    createdBy: ownerId,
    createdAt: new Date(0),
    ...fields,
  };
}

/** Returns fields by path. `Task 0` is the oldest. */
export function createDoneTasks(taskCount: number) {
  return Object.fromEntries(
    range(taskCount).map((index) => [
      `groups/team/tasks/done-${index}`,
      createTaskFields({ title: `Task ${index}`, done: true, createdAt: new Date(index) }),
    ])
  );
}

interface EventFields extends Record<string, unknown> {
  startAt: Date | string | number;
  endAt: Date | string | number;
}

export function createEventFields({ startAt, endAt, ...fields }: EventFields) {
  return {
    groupId: 'team',
    title: 'Design review',
    startAt: new Date(startAt),
    endAt: new Date(endAt),
    note: null,
    createdBy: 'jiwoo',
    ...fields,
  };
}
