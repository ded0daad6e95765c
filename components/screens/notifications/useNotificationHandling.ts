import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceRegistration } from '~/hooks/useDeviceRegistration';
import { useReminderScheduling } from '~/hooks/useReminders';
import { useServices } from '~/hooks/useRuntime';

import { isTargetVisible, useNavigationContainer } from './targetNavigation';
import { useOpenNotification } from './useOpenNotification';

/** Connects the session to the device's notifications. Call it once navigation is ready. */
export function useNotificationHandling(): void {
  const { t } = useTranslation();
  const { localNotifications, pushGateway, reportError } = useServices();
  const container = useNavigationContainer();
  const handleTap = useEffectEvent(useOpenNotification());
  const channelName = t('notifications.title');

  useEffect(() => {
    localNotifications.configureNotifications(channelName).catch(reportError);
  }, [localNotifications, channelName, reportError]);

  useEffect(() => localNotifications.onTap((target) => handleTap(target)), [localNotifications]);

  useEffect(
    () =>
      pushGateway.onReceive(({ target }) => ({
        shouldShowBanner: !(target.subjectType === 'chat' && isTargetVisible(container, target)),
      })),
    [pushGateway, container]
  );

  useDeviceRegistration();
  useReminderScheduling();
}
