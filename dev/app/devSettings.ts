import { createStore } from 'zustand/vanilla';

import { LOOPBACK_HOST } from '../config';

/** The computer that runs the emulators. `npm run dev:phone` sets the variable. */
export const DEV_HOST: string = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;

/** The faults that the dev menu simulates. */
export interface DevSettings {
  isOffline: boolean;
  isMicrophoneDenied: boolean;
  isCallActive: boolean;
  isStorageLow: boolean;
  areNotificationsDenied: boolean;
}

export const devSettingsStore = createStore<DevSettings>(() => ({
  isOffline: false,
  isMicrophoneDenied: false,
  isCallActive: false,
  isStorageLow: false,
  areNotificationsDenied: false,
}));
