import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToastAction } from '~/components/shared/useToastAction';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { useNotificationPermission } from '~/hooks/useNotificationPermission';
import { useServices } from '~/hooks/useRuntime';

interface PermissionNoticeProps {
  purpose: 'pushes' | 'reminders';
  className?: string;
}

/** Offers the system's prompt, or explains a denial. Draws nothing while notifications are allowed. */
export function PermissionNotice({
  purpose,
  className,
}: PermissionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { localNotifications, openSystemSettings } = useServices();
  const permission = useNotificationPermission();
  const requestPermissionAction = useToastAction(() => localNotifications.requestPermission());
  const openSettingsAction = useToastAction(openSystemSettings);

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: openSettingsAction.runAction }
      : { label: t('notifications.permission.turnOn'), onPress: requestPermissionAction.runAction };
  return (
    <InlineNotice
      tone="info"
      message={t(`notifications.permission.${purpose}.${permission}`)}
      action={action}
      className={className}
    />
  );
}
