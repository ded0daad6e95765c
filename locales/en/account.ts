import type { account as korean } from '../ko/account';

export const account: typeof korean = {};
