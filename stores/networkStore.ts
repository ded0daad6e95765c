import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkMonitor } from '~/platform/network/types';

export type NetworkStore = StoreApi<{ isOnline: boolean }>;

export function createNetworkStore(networkMonitor: NetworkMonitor): NetworkStore {
  const store = createStore(() => ({ isOnline: true }));
  networkMonitor.subscribe((isOnline) => store.setState({ isOnline }));
  return store;
}

export function subscribeToReconnect(store: NetworkStore, onReconnect: () => void): () => void {
  return store.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) {
      onReconnect();
    }
  });
}
