import { type Notification, setNotificationHandler } from 'expo-notifications';

import { notificationTargetSchema } from '~/api/model/notificationTarget';

import type { PushHandler } from './types';

/** expo-notifications has one handler for the process, which serves local notifications too. */
const pushHandlers = new Set<PushHandler>();

export function addPushHandler(handler: PushHandler): () => void {
  pushHandlers.add(handler);
  return () => pushHandlers.delete(handler);
}

function shouldShowNotification({ request: { trigger, content } }: Notification): boolean {
  const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push';
  const target = notificationTargetSchema.safeParse(content.data).data;
  if (!isPush || !target) {
    return true;
  }
  const push = { title: content.title ?? '', body: content.body ?? '', target };
  return [...pushHandlers]
    .map((handler) => handler(push))
    .every((result) => result.shouldShowBanner);
}

/** Without a handler, expo-notifications discards what arrives while the app is in the foreground. */
export function installForegroundHandler(): void {
  setNotificationHandler({
    handleNotification(notification) {
      const shouldShow = shouldShowNotification(notification);
      return Promise.resolve({
        shouldShowBanner: shouldShow,
        shouldShowList: shouldShow,
        // Android shows no banner for a silent notification.
        shouldPlaySound: shouldShow,
        shouldSetBadge: false,
      });
    },
  });
}
