import type { members as korean } from '../ko/members';

export const members: typeof korean = {};
