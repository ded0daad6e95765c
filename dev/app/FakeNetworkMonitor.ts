import { deviceNetworkMonitor } from '~/platform/network/deviceNetworkMonitor';
import type { NetworkMonitor } from '~/platform/network/types';

import { devSettingsStore } from './devSettings';

/** Reports the device's state, or offline while the dev menu simulates it. */
export class FakeNetworkMonitor implements NetworkMonitor {
  subscribe(onChange: (isOnline: boolean) => void): () => void {
    let isDeviceOnline = true;
    function reportState(): void {
      onChange(isDeviceOnline && !devSettingsStore.getState().isOffline);
    }

    const unsubscribeFromSettings = devSettingsStore.subscribe(reportState);
    const unsubscribeFromDevice = deviceNetworkMonitor.subscribe((isOnline) => {
      isDeviceOnline = isOnline;
      reportState();
    });
    return () => {
      unsubscribeFromSettings();
      unsubscribeFromDevice();
    };
  }
}
