import { type Task, type TaskInput, type TaskKey, taskSchema } from '~/api/model/task';

/** Returns the task as it will be stored after its creation and assignment. */
export function createTask(
  { groupId, taskId }: TaskKey,
  input: TaskInput,
  creatorId: string
): Task {
  const ownerId = input.assigneeId ?? creatorId;
  return taskSchema.parse({
    ...input,
    id: taskId,
    groupId,
    remindAt: ownerId === creatorId ? input.remindAt : null,
    done: false,
    ownerId,
    createdBy: creatorId,
    createdAt: new Date(),
    assignedBy: input.assigneeId === null ? null : creatorId,
  });
}
