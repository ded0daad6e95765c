import { z } from 'zod';

import { AppError, type ErrorCode, errorCodeSchema } from '~/api/model/errors';

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z.object({ code: errorCodeSchema }).optional().catch(undefined),
});

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  unavailable: 'network',
  'deadline-exceeded': 'network',
  cancelled: 'network',
  aborted: 'service-unavailable',
  internal: 'service-unavailable',
  'resource-exhausted': 'service-unavailable',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'not-found': 'not-found',
  'already-exists': 'already-exists',
  'invalid-argument': 'invalid-input',
  'auth/network-request-failed': 'network',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'permission-denied',
  // The Functions SDK reports a network failure as `internal`.
  'functions/internal': 'network',
  'functions/deadline-exceeded': 'network',
  'functions/unavailable': 'service-unavailable',
  'functions/resource-exhausted': 'service-unavailable',
  'functions/unauthenticated': 'unauthenticated',
};

/** Converts any thrown value, including each Firebase SDK's errors, to an `AppError`. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  const code =
    firebaseError &&
    (firebaseError.details?.code ?? ERROR_CODE_BY_FIREBASE_CODE[firebaseError.code]);
  const message = error instanceof Error ? error.message : String(error);
  return new AppError(code ?? 'unknown', message, { cause: error });
}
