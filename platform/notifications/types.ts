import type { NotificationTarget } from '~/api/model/notificationTarget';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
  target: NotificationTarget;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses every delivered one. */
  clearNotifications(): Promise<void>;
  listScheduledNotifications(): Promise<LocalNotification[]>;
  /** Reports each tapped local or push notification, including one that launched the app. */
  onTap(handler: (target: NotificationTarget) => void): () => void;
}

export interface DeviceRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface ReceivedPush {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface PushGateway {
  /** Returns this device's push token, or `null` when the device cannot receive pushes. */
  registerDevice(): Promise<DeviceRegistration | null>;
  /** Reports each push that arrives while the app is in the foreground. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
}
