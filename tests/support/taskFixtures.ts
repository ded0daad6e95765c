/** Returns the stored fields of an open task that is assigned to `ownerId`. */
export function createTaskFields({ groupId = 'team', ownerId = 'jiwoo', ...fields } = {}) {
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
