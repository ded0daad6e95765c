import type { record as korean } from '../ko/record';

export const record: typeof korean = {};
