import type { tasks as korean } from '../ko/tasks';

export const tasks: typeof korean = {};
