import type { calendar as korean } from '../ko/calendar';

export const calendar: typeof korean = {};
