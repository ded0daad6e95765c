import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';

import { useAction } from './useAction';
import { usePreferences, useServices } from './useRuntime';

interface AppLock {
  isLocked: boolean;
  unlockApp: () => void;
}

/** While the lock is enabled, locks at launch and each time the app enters the background. */
export function useAppLock(): AppLock {
  const { t } = useTranslation();
  const { screenLock, reportError } = useServices();
  const { isAppLockEnabled } = usePreferences().preferences;
  const [isLocked, setIsLocked] = useState(isAppLockEnabled);

  // On Android, the passcode prompt that confirms disabling the lock has itself locked the app.
  if (isLocked && !isAppLockEnabled) {
    setIsLocked(false);
  }

  const unlockAction = useAction(async () => {
    // After the device's passcode has been removed, no prompt could ever succeed.
    const canPrompt = await screenLock.isAvailable();
    if (!canPrompt || (await screenLock.authenticateUser(t('settings.appLock.prompt')))) {
      setIsLocked(false);
    }
  });
  const showPrompt = useEffectEvent(unlockAction.runAction);
  const isPromptVisible = useEffectEvent(() => unlockAction.isRunning);

  useEffect(() => {
    if (!isAppLockEnabled) {
      return;
    }
    let shouldPromptOnReturn = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        // Android's passcode prompt itself sends the app to the background.
        shouldPromptOnReturn = !isPromptVisible();
        Keyboard.dismiss();
        setIsLocked(true);
      } else if (appState === 'active' && shouldPromptOnReturn) {
        shouldPromptOnReturn = false;
        showPrompt();
      }
    });
    screenLock.setHiddenInAppSwitcher(true).catch(reportError);
    return () => {
      subscription.remove();
      screenLock.setHiddenInAppSwitcher(false).catch(reportError);
    };
  }, [isAppLockEnabled, screenLock, reportError]);

  const promptAtLaunch = useEffectEvent(() => {
    if (isLocked) {
      unlockAction.runAction();
    }
  });
  useEffect(() => promptAtLaunch(), []);

  return { isLocked, unlockApp: unlockAction.runAction };
}
