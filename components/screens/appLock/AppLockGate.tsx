import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { Screen } from '~/components/ui/Screen';
import { StateView } from '~/components/ui/StateView';
import { WindowOverlay } from '~/components/ui/WindowOverlay';
import { useAppLock } from '~/hooks/useAppLock';
import { IsAppLockedContext } from '~/hooks/useIsScreenVisible';

/** Covers `children` while the app is locked. They stay mounted, so typed text is kept. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { isLocked, unlockApp } = useAppLock();

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={{ flex: 1, opacity: isLocked ? 0 : 1 }}>
        <IsAppLockedContext value={isLocked}>{children}</IsAppLockedContext>
      </View>
      {isLocked && (
        <WindowOverlay
          label={t('settings.appLock.locked')}
          onRequestClose={() => BackHandler.exitApp()}>
          <Screen>
            <StateView
              illustration="lock"
              title={t('settings.appLock.locked')}
              description={t('settings.appLock.description')}
              primaryAction={{
                label: t('settings.appLock.unlock'),
                icon: 'finger-print',
                onPress: unlockApp,
              }}
            />
          </Screen>
        </WindowOverlay>
      )}
    </>
  );
}
