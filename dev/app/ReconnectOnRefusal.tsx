import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { QueryState } from '~/database/QueryCache';
import { useRuntime } from '~/hooks/useRuntime';
import { reconnectFirestore } from '~/platform/backend';

type QueryStates = Record<string, QueryState>;

function hasNewRefusal(states: QueryStates, previousStates: QueryStates): boolean {
  return Object.entries(states).some(
    ([queryKey, { error }]) =>
      error?.code === 'permission-denied' && error !== previousStates[queryKey]?.error
  );
}

/**
 * When a commit revokes access to one listener, the Firestore emulator omits the snapshot marker
 * that ends that commit's changes, and the SDK withholds them from the client's other listeners.
 * Reconnecting makes the emulator send the marker.
 */
export function ReconnectOnRefusal(): null {
  const { backend, services, sessionStore } = useRuntime();
  const queryCache = useStore(sessionStore, ({ session }) => session?.queryCache);

  useEffect(
    () =>
      queryCache?.store.subscribe((states, previousStates) => {
        if (hasNewRefusal(states, previousStates)) {
          reconnectFirestore(backend).catch(services.reportError);
        }
      }),
    [backend, services, queryCache]
  );

  return null;
}
