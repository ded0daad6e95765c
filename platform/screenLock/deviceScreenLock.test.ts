import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceScreenLock } from './deviceScreenLock';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it('is available with a passcode and no biometric', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);

  expect(await deviceScreenLock.isAvailable()).toBe(true);
});

it('treats a cancelled prompt as a failure', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceScreenLock.authenticateUser('Unlock')).toBe(false);
});

it("hides the app switcher's preview with the platform's API", async () => {
  await deviceScreenLock.setHiddenInAppSwitcher(true);

  const expectedMock = Platform.select({
    ios: enableAppSwitcherProtectionAsync,
    android: preventScreenCaptureAsync,
  });
  expect(expectedMock).toHaveBeenCalledTimes(1);
});
