import { useEffect, useState } from 'react';

import type { NotificationPermission } from '~/platform/notifications/types';

import { useServices } from './useRuntime';

/** Returns `undefined` until the system has answered. Never shows the prompt. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { localNotifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => localNotifications.subscribeToPermission(setPermission), [localNotifications]);
  return permission;
}
