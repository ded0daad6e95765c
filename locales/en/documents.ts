import type { documents as korean } from '../ko/documents';

export const documents: typeof korean = {};
