import { useCallback } from 'react';
import type { z } from 'zod';

import type { CallableContract } from '~/api/model/callable';
import { AppError } from '~/api/model/errors';
import { invokeCallable } from '~/platform/backend';

import { useRuntime } from './useRuntime';

/** Returns a function that calls `contract`. Offline, it rejects at once with `network`. */
export function useCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  timeoutMs?: number
): (request: z.input<Request>) => Promise<z.output<Response>> {
  const { backend, networkStore } = useRuntime();
  return useCallback(
    async (request) => {
      if (!networkStore.getState().isOnline) {
        throw new AppError('network', `${contract.name} was called while offline`);
      }
      return invokeCallable(backend, contract, request, { timeout: timeoutMs });
    },
    [backend, networkStore, contract, timeoutMs]
  );
}
