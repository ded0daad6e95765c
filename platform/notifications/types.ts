import type { DeviceRegistration } from '~/api/model/device';
import type { NotificationTarget } from '~/api/model/notificationTarget';

/** `undetermined` means that `requestPermission` shows the system's prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationContent {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface LocalNotification extends NotificationContent {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  /** A date that has passed delivers the notification at once. */
  triggerAt: Date;
}

export interface LocalNotifications {
  /** Enables banners in the foreground, and creates or renames the Android channel. */
  configureNotifications(channelName: string): Promise<void>;
  /** Reports the current permission and each change, until the returned function is called. */
  subscribeToPermission(onChange: (permission: NotificationPermission) => void): () => void;
  requestPermission(): Promise<NotificationPermission>;
  /** Defined on systems that delay a scheduled notification until the user allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
  /** Has no effect without permission. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses every delivered one. */
  clearNotifications(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Reports each tapped local or push notification, including one that launched the app. */
  onTap(handler: (target: NotificationTarget) => void): () => void;
}

export type PushHandler = (push: NotificationContent) => { shouldShowBanner: boolean };

export interface PushGateway {
  /** Registers with APNs or FCM, and returns this device's push token. */
  registerDevice(): Promise<DeviceRegistration>;
  /** Stops pushes to the current token. On Android it rejects without a network. */
  invalidateToken(): Promise<void>;
  /** Reports each push that arrives while the app is in the foreground. */
  onReceive(handler: PushHandler): () => void;
}
