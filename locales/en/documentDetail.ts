import type { documentDetail as korean } from '../ko/documentDetail';

export const documentDetail: typeof korean = {};
