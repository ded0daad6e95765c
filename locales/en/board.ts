import type { board as korean } from '../ko/board';

export const board: typeof korean = {};
