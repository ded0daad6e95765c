import { useEffect, useRef } from 'react';

import { registerDeviceCallable } from '~/api/model/device';
import { isTransientErrorCode } from '~/api/model/errors';
import { toAppError } from '~/platform/toAppError';

import { useCallable } from './useCallable';
import { useForegroundCount } from './useForegroundCount';
import { useNotificationPermission } from './useNotificationPermission';
import { useIsOnline, useServices } from './useRuntime';
import { useSession } from './useSession';

export const PUSH_TOKEN_STORAGE_KEY = 'pushToken';

/**
 * Sends the push token to the server once a launch, as soon as there is permission and a network.
 * Each return to the foreground retries a failure and picks up a rotated token.
 */
export function useDeviceRegistration(): void {
  const { storage } = useSession();
  const { pushGateway, reportError } = useServices();
  const sendRegistration = useCallable(registerDeviceCallable);
  const isGranted = useNotificationPermission() === 'granted';
  const isOnline = useIsOnline();
  const foregroundCount = useForegroundCount();
  const registeredTokenRef = useRef<string>(null);

  useEffect(() => {
    let isCurrent = true;

    async function registerDevice(): Promise<void> {
      const registration = await pushGateway.registerDevice();
      if (!isCurrent || registration.token === registeredTokenRef.current) {
        return;
      }
      // Stored first, so that sign-out also unregisters a token whose reply was lost.
      await storage.writeValue(PUSH_TOKEN_STORAGE_KEY, registration.token);
      await sendRegistration(registration);
      registeredTokenRef.current = registration.token;
    }

    if (isGranted && isOnline) {
      registerDevice().catch((error: unknown) => {
        if (!isTransientErrorCode(toAppError(error).code)) {
          reportError(error);
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [storage, pushGateway, reportError, sendRegistration, isGranted, isOnline, foregroundCount]);
}
