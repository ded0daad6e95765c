import type { sync as korean } from '../ko/sync';

export const sync: typeof korean = {};
