import { createStore } from 'zustand/vanilla';

import type { NotificationTarget } from '~/api/model/notificationTarget';
import type { LocalNotification } from '~/platform/notifications/types';

/** In `localStorage`: the browser's user has answered the permission prompt. */
export const PERMISSION_STORAGE_KEY = 'notifications/isPromptAnswered';

interface NotificationTray {
  /** Newest first. */
  deliveredNotifications: LocalNotification[];
  /** A tap that the app has not handled yet. */
  tappedTarget: NotificationTarget | null;
}

/** The system's state in the browser, which `NotificationBanners` draws. */
export const notificationTrayStore = createStore<NotificationTray>(() => ({
  deliveredNotifications: [],
  tappedTarget: null,
}));

export function dismissNotification(id: string): void {
  notificationTrayStore.setState(({ deliveredNotifications }) => ({
    deliveredNotifications: deliveredNotifications.filter((notification) => notification.id !== id),
  }));
}

export function deliverNotification(notification: LocalNotification): void {
  dismissNotification(notification.id);
  notificationTrayStore.setState(({ deliveredNotifications }) => ({
    deliveredNotifications: [notification, ...deliveredNotifications],
  }));
}

export function tapNotification({ id, target }: LocalNotification): void {
  dismissNotification(id);
  notificationTrayStore.setState({ tappedTarget: target });
}
