export interface ScreenLock {
  /** Returns whether the device has a passcode or an enrolled biometric. */
  isAvailable(): Promise<boolean>;
  /** Asks for a biometric or the device passcode, and returns whether the user passed. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  setHiddenInAppSwitcher(isHidden: boolean): Promise<void>;
}
