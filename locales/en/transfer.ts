import type { transfer as korean } from '../ko/transfer';

export const transfer: typeof korean = {};
