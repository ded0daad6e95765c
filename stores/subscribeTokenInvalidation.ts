import type { StoreApi } from 'zustand/vanilla';

import { subscribeToReconnect } from './networkStore';
import type { SessionDependencies } from './openSession';
import type { SessionState } from './sessionStore';

/**
 * Invalidates the push token whenever no user is signed in, because an offline sign-out or an
 * expired sign-in leaves the token registered on the server. Android needs the network for this,
 * so it is repeated at each launch and reconnect.
 */
export function subscribeTokenInvalidation(
  sessionStore: StoreApi<SessionState>,
  { services, networkStore }: SessionDependencies
): void {
  function invalidateTokenIfSignedOut(): void {
    if (sessionStore.getState().session) {
      return;
    }
    services.pushGateway.invalidateToken().catch((error: unknown) => {
      if (networkStore.getState().isOnline) {
        services.reportError(error);
      }
    });
  }

  invalidateTokenIfSignedOut();
  subscribeToReconnect(networkStore, invalidateTokenIfSignedOut);
  sessionStore.subscribe((_state, previousState) => {
    if (previousState.session) {
      invalidateTokenIfSignedOut();
    }
  });
}
