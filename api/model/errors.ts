import { z } from 'zod';

/** Each code has a message under `errors` in both locales. */
export const errorCodeSchema = z.enum([
  'network',
  'service-unavailable',
  'unauthenticated',
  'permission-denied',
  'not-member',
  'admin-required',
  'not-found',
  'already-exists',
  'invalid-input',
  'invalid-state',
  'limit-exceeded',
  'rate-limited',
  'version-conflict',
  'sign-in-code-incorrect',
  'sign-in-code-expired',
  'account-disabled',
  'invite-code-unknown',
  'unknown',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** An error that the app can explain. `message` is for logs: it names ids, never user content. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'network',
  'service-unavailable',
  'unauthenticated',
  'rate-limited',
];

/** Returns whether the same request can succeed later without a change by the user. */
export function isTransientErrorCode(code: ErrorCode): boolean {
  return TRANSIENT_ERROR_CODES.includes(code);
}
