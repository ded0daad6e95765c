import type { editor as korean } from '../ko/editor';

export const editor: typeof korean = {};
