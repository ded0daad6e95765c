import { Platform } from 'react-native';

import { createDeviceServices } from '~/platform/createDeviceServices';
import type { AppServices } from '~/platform/services';

import { connectEmulators } from './connectEmulators';
import { devSettingsStore } from './devSettings';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileStore } from './FakeFileStore';
import { FakeKeychain } from './FakeKeychain';
import { FakeLocalNotifications } from './FakeLocalNotifications';
import { FakeMicrophone } from './FakeMicrophone';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePdfExporter } from './FakePdfExporter';
import { FakePushGateway } from './FakePushGateway';
import { FakeScreenLock } from './FakeScreenLock';
import { FakeSharing } from './FakeSharing';

/** Replaces the device modules that do not work in a browser. */
function createBrowserStandIns(): Partial<AppServices> {
  const fileStore = new FakeFileStore();
  return {
    keychain: new FakeKeychain(),
    fileStore,
    sharing: new FakeSharing(),
    microphone: new FakeMicrophone(fileStore),
    screenLock: new FakeScreenLock(),
    localNotifications: new FakeLocalNotifications(),
    filePicker: new FakeFilePicker(),
    pdfExporter: new FakePdfExporter(),
    DateTimePicker: FakeDateTimePicker,
    setNativeTheme: (theme) => {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    // Acts as a user who grants every permission in the system settings.
    openSystemSettings: () => {
      devSettingsStore.setState({ isMicrophoneDenied: false, areNotificationsDenied: false });
      return Promise.resolve();
    },
  };
}

export function createDevServices(): AppServices {
  const deviceServices = {
    ...createDeviceServices(),
    ...(Platform.OS === 'web' ? createBrowserStandIns() : {}),
  };
  return {
    ...deviceServices,
    networkMonitor: new FakeNetworkMonitor(),
    pushGateway: new FakePushGateway(deviceServices.localNotifications),
    connectBackend: connectEmulators,
    reportError: (error) => console.error(error),
  };
}
