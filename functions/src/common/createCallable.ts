import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { CallableContract } from '~/api/model/callable';
import { AppError, type ErrorCode } from '~/api/model/errors';

type Callable = CallableFunction<unknown, Promise<unknown>>;

/** The validated request of `Contract`. */
export type RequestOf<Contract extends CallableContract> = z.output<Contract['requestSchema']>;

const STATUS_BY_ERROR_CODE: Record<ErrorCode, FunctionsErrorCode> = {
  network: 'unavailable',
  'service-unavailable': 'unavailable',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'not-member': 'permission-denied',
  'admin-required': 'permission-denied',
  'not-found': 'not-found',
  'already-exists': 'already-exists',
  'invalid-input': 'invalid-argument',
  'invalid-state': 'failed-precondition',
  'limit-exceeded': 'out-of-range',
  'rate-limited': 'resource-exhausted',
  'version-conflict': 'aborted',
  'sign-in-code-incorrect': 'permission-denied',
  'sign-in-code-expired': 'permission-denied',
  'account-disabled': 'permission-denied',
  'invite-code-unknown': 'not-found',
  unknown: 'unknown',
};

/** Creates a callable that validates its request and accepts signed-out callers. */
export function createPublicCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  handleRequest: (data: z.output<Request>, request: CallableRequest) => Promise<z.output<Response>>,
  options: CallableOptions = {}
): Callable {
  return onCall(options, (request) =>
    encodeResponse(() => handleRequest(parseRequest(contract, request.data), request))
  );
}

/** Creates a callable that requires a signed-in caller and validates its request. */
export function createCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  handleRequest: (data: z.output<Request>, userId: string) => Promise<z.output<Response>>,
  options: CallableOptions = {}
): Callable {
  return onCall(options, (request) =>
    encodeResponse(() => {
      if (!request.auth) {
        throw new AppError('unauthenticated', `${contract.name} requires a signed-in user`);
      }
      return handleRequest(parseRequest(contract, request.data), request.auth.uid);
    })
  );
}

function parseRequest<Request extends z.ZodType>(
  contract: CallableContract<Request>,
  data: unknown
): z.output<Request> {
  const result = contract.requestSchema.safeParse(data);
  if (!result.success) {
    throw new AppError('invalid-input', `${contract.name}: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

async function encodeResponse(runHandler: () => Promise<unknown>): Promise<unknown> {
  try {
    // The callable protocol encodes a Date as `{}`; JSON encodes it as an ISO string.
    return JSON.parse(JSON.stringify((await runHandler()) ?? null)) as unknown;
  } catch (error) {
    if (error instanceof AppError) {
      // The framework logs no HttpsError, and only the log can show an outage's `cause`.
      if (error.code === 'service-unavailable') {
        logger.error(error);
      }
      throw new HttpsError(STATUS_BY_ERROR_CODE[error.code], error.message, { code: error.code });
    }
    throw error;
  }
}
