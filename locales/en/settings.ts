import type { settings as korean } from '../ko/settings';

export const settings: typeof korean = {};
