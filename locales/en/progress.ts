import type { progress as korean } from '../ko/progress';

export const progress: typeof korean = {};
