import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from './types';

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(onChange) {
    function reportState({ isConnected }: NetworkState): void {
      onChange(isConnected !== false);
    }
    function refreshState(): void {
      void getNetworkStateAsync().then(reportState);
    }

    const networkSubscription = addNetworkStateListener(reportState);
    // A suspended app receives no network events.
    const appStateSubscription = AppState.addEventListener('change', refreshState);
    refreshState();

    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
