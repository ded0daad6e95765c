import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToastAction } from '~/components/shared/useToastAction';
import { SwitchRow } from '~/components/ui/SwitchRow';
import { useToast } from '~/components/ui/useToast';
import { usePreferences, useServices } from '~/hooks/useRuntime';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { screenLock } = useServices();
  const { preferences, updatePreferences } = usePreferences();
  const showToast = useToast();

  const { runAction: setAppLock } = useToastAction(async (isAppLockEnabled: boolean) => {
    const canPrompt = await screenLock.isAvailable();
    if (isAppLockEnabled && !canPrompt) {
      showToast({ message: t('settings.appLock.unavailable'), tone: 'error' });
    } else if (!canPrompt || (await screenLock.authenticateUser(t('settings.appLock.prompt')))) {
      await updatePreferences({ isAppLockEnabled });
    }
  });

  return (
    <SwitchRow
      icon="finger-print"
      title={t('settings.appLock.title')}
      value={preferences.isAppLockEnabled}
      onValueChange={setAppLock}
    />
  );
}
