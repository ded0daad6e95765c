import type { notifications as korean } from '../ko/notifications';

export const notifications: typeof korean = {};
