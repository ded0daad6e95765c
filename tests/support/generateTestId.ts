import { randomBytes } from 'node:crypto';

/** Returns a unique id, so that tests can share one database. */
export function generateTestId(prefix: string): string {
  return `${prefix}-${randomBytes(8).toString('hex')}`;
}
