import type { ui as korean } from '../ko/ui';

export const ui: typeof korean = {};
