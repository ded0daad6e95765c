import type { classification as korean } from '../ko/classification';

export const classification: typeof korean = {};
