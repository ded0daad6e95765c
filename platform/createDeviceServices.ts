import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { getReactNativePersistence } from 'firebase/auth';
import { Appearance, Linking } from 'react-native';

import { deviceAudioOutput } from './audioOutput/deviceAudioOutput';
import { connectFirebase } from './connectFirebase';
import { DeviceDateTimePicker } from './dateTimePicker/DeviceDateTimePicker';
import { getFirebaseOptions } from './environment';
import { deviceFilePicker } from './filePicker/deviceFilePicker';
import { deviceFileStore } from './files/deviceFileStore';
import { deviceMicrophone } from './microphone/deviceMicrophone';
import { deviceNetworkMonitor } from './network/deviceNetworkMonitor';
import { deviceLocalNotifications } from './notifications/deviceLocalNotifications';
import { devicePushGateway } from './notifications/devicePushGateway';
import { devicePdfExporter } from './pdf/devicePdfExporter';
import { deviceScreenLock } from './screenLock/deviceScreenLock';
import type { AppServices } from './services';
import { deviceSharing } from './sharing/deviceSharing';
import { deviceCipher } from './storage/deviceCipher';
import { deviceKeychain } from './storage/deviceKeychain';

export function createDeviceServices(): AppServices {
  return {
    keyValueStore: AsyncStorage,
    keychain: deviceKeychain,
    cipher: deviceCipher,
    networkMonitor: deviceNetworkMonitor,
    fileStore: deviceFileStore,
    sharing: deviceSharing,
    microphone: deviceMicrophone,
    screenLock: deviceScreenLock,
    localNotifications: deviceLocalNotifications,
    audioOutput: deviceAudioOutput,
    pushGateway: devicePushGateway,
    filePicker: deviceFilePicker,
    pdfExporter: devicePdfExporter,
    DateTimePicker: DeviceDateTimePicker,
    connectBackend: (authStorage) =>
      connectFirebase(getFirebaseOptions(), getReactNativePersistence(authStorage)),
    openSystemSettings: () => Linking.openSettings(),
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    // captureException returns an event id, which `.catch(reportError)` would pass on as a result.
    reportError: (error) => {
      captureException(error);
    },
  };
}
