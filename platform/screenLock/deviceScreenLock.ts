import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenLock } from './types';

const MAX_BLUR_INTENSITY = 1;

export const deviceScreenLock: ScreenLock = {
  async isAvailable() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticateUser(promptMessage) {
    return (await authenticateAsync({ promptMessage })).success;
  },

  setHiddenInAppSwitcher(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Android's FLAG_SECURE hides the preview, and also blocks screenshots.
    return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
