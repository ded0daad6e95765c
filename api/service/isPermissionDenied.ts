import { toAppError } from '~/platform/toAppError';

export function isPermissionDenied(error: unknown): boolean {
  return toAppError(error).code === 'permission-denied';
}
