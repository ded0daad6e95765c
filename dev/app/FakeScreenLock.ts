import type { ScreenLock } from '~/platform/screenLock/types';

/** A browser dialog stands in for the biometric prompt: OK passes and Cancel fails. */
export class FakeScreenLock implements ScreenLock {
  isAvailable(): Promise<boolean> {
    return Promise.resolve(true);
  }

  authenticateUser(promptMessage: string): Promise<boolean> {
    return Promise.resolve(window.confirm(promptMessage));
  }

  /** A browser has no app switcher. */
  setHiddenInAppSwitcher(): Promise<void> {
    return Promise.resolve();
  }
}
