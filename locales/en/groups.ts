import type { groups as korean } from '../ko/groups';

export const groups: typeof korean = {};
