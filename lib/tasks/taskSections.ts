import { addDays, addWeeks, startOfDay, startOfISOWeek } from 'date-fns';
import { groupBy, sortBy } from 'es-toolkit';

import type { Task } from '~/api/model/task';

const SECTION_NAMES = ['overdue', 'today', 'thisWeek', 'later', 'noDeadline', 'done'] as const;
export type TaskSectionName = (typeof SECTION_NAMES)[number];

export interface TaskSection {
  name: TaskSectionName;
  tasks: Task[];
}

interface TaskCounts {
  /** Includes the tasks that are due later today. */
  dueThisWeekCount: number;
  overdueCount: number;
}

export function isTaskOverdue({ done, dueAt }: Task, now: Date): boolean {
  return !done && dueAt !== null && dueAt < now;
}

/** A week runs from Monday to Sunday, as it does for spoken deadlines. */
export function getSectionName(task: Task, now: Date): TaskSectionName {
  if (task.done) {
    return 'done';
  }
  if (task.dueAt === null) {
    return 'noDeadline';
  }
  if (isTaskOverdue(task, now)) {
    return 'overdue';
  }
  if (task.dueAt < startOfDay(addDays(now, 1))) {
    return 'today';
  }
  return task.dueAt < startOfISOWeek(addWeeks(now, 1)) ? 'thisWeek' : 'later';
}

/** Returns the sections that have tasks. Open tasks are ordered by deadline, the rest newest first. */
export function createTaskSections(tasks: Task[], now: Date): TaskSection[] {
  const sortedTasks = sortBy(tasks, [
    ({ done, dueAt }) => (done || dueAt === null ? 0 : dueAt.getTime()),
    ({ createdAt }) => -createdAt.getTime(),
  ]);
  const tasksBySection = groupBy(sortedTasks, (task) => getSectionName(task, now));
  return SECTION_NAMES.filter((name) => name in tasksBySection).map((name) => ({
    name,
    tasks: tasksBySection[name],
  }));
}

export function countDueTasks(tasks: Task[], now: Date): TaskCounts {
  const sectionNames = tasks.map((task) => getSectionName(task, now));
  return {
    dueThisWeekCount: sectionNames.filter((name) => name === 'today' || name === 'thisWeek').length,
    overdueCount: sectionNames.filter((name) => name === 'overdue').length,
  };
}
