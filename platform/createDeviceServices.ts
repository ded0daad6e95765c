import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { getReactNativePersistence } from 'firebase/auth';
import { Linking } from 'react-native';

import { connectFirebase } from './connectFirebase';
import { DeviceDateTimePicker } from './dateTimePicker/DeviceDateTimePicker';
import { getFirebaseOptions } from './environment';
import { deviceNetworkMonitor } from './network/deviceNetworkMonitor';
import type { AppServices } from './services';
import { deviceCipher } from './storage/deviceCipher';
import { deviceKeychain } from './storage/deviceKeychain';

export function createDeviceServices(): AppServices {
  return {
    keyValueStore: AsyncStorage,
    keychain: deviceKeychain,
    cipher: deviceCipher,
    networkMonitor: deviceNetworkMonitor,
    DateTimePicker: DeviceDateTimePicker,
    connectBackend: (authStorage) =>
      connectFirebase(getFirebaseOptions(), getReactNativePersistence(authStorage)),
    openSystemSettings: () => Linking.openSettings(),
    reportError: captureException,
  };
}
