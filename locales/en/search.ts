import type { search as korean } from '../ko/search';

export const search: typeof korean = {};
