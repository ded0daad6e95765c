import type { NotificationTarget } from '~/api/model/notificationTarget';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
} from '~/platform/notifications/types';

import { devSettingsStore } from './devSettings';
import {
  deliverNotification,
  notificationTrayStore,
  PERMISSION_STORAGE_KEY,
} from './notificationTray';

/** Polling follows a changed clock, and has no upper limit on the delay as `setTimeout` has. */
const POLL_INTERVAL_MS = 500;

/** Delivers to the notification tray while the page is open. Its prompt is always accepted. */
export class FakeLocalNotifications implements LocalNotifications {
  private readonly notificationsById = new Map<string, LocalNotification>();
  private readonly permissionListeners = new Set<(permission: NotificationPermission) => void>();

  constructor() {
    setInterval(() => this.deliverDueNotifications(), POLL_INTERVAL_MS);
    devSettingsStore.subscribe((settings, previousSettings) => {
      if (settings.areNotificationsDenied !== previousSettings.areNotificationsDenied) {
        void this.requestPermission();
      }
    });
  }

  configureNotifications(): Promise<void> {
    return Promise.resolve();
  }

  subscribeToPermission(onChange: (permission: NotificationPermission) => void): () => void {
    this.permissionListeners.add(onChange);
    onChange(this.getPermission());
    return () => this.permissionListeners.delete(onChange);
  }

  requestPermission(): Promise<NotificationPermission> {
    localStorage.setItem(PERMISSION_STORAGE_KEY, 'true');
    const permission = this.getPermission();
    this.permissionListeners.forEach((onChange) => onChange(permission));
    return Promise.resolve(permission);
  }

  scheduleNotification(notification: LocalNotification): Promise<void> {
    if (this.getPermission() === 'granted') {
      this.notificationsById.set(notification.id, notification);
    }
    return Promise.resolve();
  }

  cancelNotification(id: string): Promise<void> {
    this.notificationsById.delete(id);
    return Promise.resolve();
  }

  clearNotifications(): Promise<void> {
    this.notificationsById.clear();
    notificationTrayStore.setState({ deliveredNotifications: [] });
    return Promise.resolve();
  }

  listScheduledIds(): Promise<string[]> {
    return Promise.resolve([...this.notificationsById.keys()]);
  }

  onTap(handler: (target: NotificationTarget) => void): () => void {
    function reportTap(): void {
      const { tappedTarget } = notificationTrayStore.getState();
      if (tappedTarget) {
        notificationTrayStore.setState({ tappedTarget: null });
        handler(tappedTarget);
      }
    }
    reportTap();
    return notificationTrayStore.subscribe(reportTap);
  }

  private getPermission(): NotificationPermission {
    if (devSettingsStore.getState().areNotificationsDenied) {
      return 'denied';
    }
    return localStorage.getItem(PERMISSION_STORAGE_KEY) ? 'granted' : 'undetermined';
  }

  private deliverDueNotifications(): void {
    const dueNotifications = [...this.notificationsById.values()].filter(
      ({ triggerAt }) => triggerAt.getTime() <= Date.now()
    );
    for (const notification of dueNotifications) {
      this.notificationsById.delete(notification.id);
      if (this.getPermission() === 'granted') {
        deliverNotification(notification);
      }
    }
  }
}
