import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppError } from '~/api/model/errors';
import { toAppError } from '~/platform/toAppError';

import { useServices } from './useRuntime';

export interface Action<Arguments extends unknown[]> {
  /** Starts the operation, unless it is already running. */
  runAction: (...args: Arguments) => void;
  isRunning: boolean;
  error: AppError | null;
  /** `error` in the user's language. */
  errorMessage: string | undefined;
}

/** Tracks the progress and the error of an operation that the user starts. */
export function useAction<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>,
  onError?: (errorMessage: string) => void
): Action<Arguments> {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<AppError | null>(null);
  // A second tap can arrive before `isRunning` has rendered.
  const isRunningRef = useRef(false);

  async function runOperation(args: Arguments): Promise<void> {
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await operation(...args);
    } catch (cause) {
      const appError = toAppError(cause);
      if (appError.code === 'unknown') {
        reportError(cause);
      }
      setError(appError);
      onError?.(t(`errors.${appError.code}`));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    runAction(...args) {
      if (!isRunningRef.current) {
        void runOperation(args);
      }
    },
    isRunning,
    error,
    errorMessage: error ? t(`errors.${error.code}`) : undefined,
  };
}
