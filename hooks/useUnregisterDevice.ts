import { withTimeout } from 'es-toolkit';

import { pushTokenSchema, unregisterDeviceCallable } from '~/api/model/device';

import { useCallable } from './useCallable';
import { PUSH_TOKEN_STORAGE_KEY } from './useDeviceRegistration';
import { useSession } from './useSession';

/** The callable's own timeout would exclude the wait for an ID token. */
const TIMEOUT_MS = 3_000;

/** Returns a function to await before sign-out. It resolves within `TIMEOUT_MS`, and never rejects. */
export function useUnregisterDevice(): () => Promise<void> {
  const { storage } = useSession();
  const unregisterDevice = useCallable(unregisterDeviceCallable);

  return async () => {
    try {
      const token = await storage.readValue(PUSH_TOKEN_STORAGE_KEY, pushTokenSchema);
      if (token) {
        await withTimeout(() => unregisterDevice({ token }), TIMEOUT_MS);
      }
    } catch {
      // subscribeTokenInvalidation stops the pushes, and the server then removes the invalid token.
    }
  };
}
