import type { chat as korean } from '../ko/chat';

export const chat: typeof korean = {};
