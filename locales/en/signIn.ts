import type { signIn as korean } from '../ko/signIn';

export const signIn: typeof korean = {};
