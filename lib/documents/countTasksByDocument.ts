import type { Task } from '~/api/model/task';

export interface TaskTally {
  taskCount: number;
  doneCount: number;
}

export function countTasksByDocument(
  tasks: Pick<Task, 'documentId' | 'done'>[]
): Map<string, TaskTally> {
  const tallies = new Map<string, TaskTally>();
  for (const { documentId, done } of tasks) {
    if (documentId !== null) {
      const { taskCount = 0, doneCount = 0 } = tallies.get(documentId) ?? {};
      tallies.set(documentId, { taskCount: taskCount + 1, doneCount: doneCount + (done ? 1 : 0) });
    }
  }
  return tallies;
}
