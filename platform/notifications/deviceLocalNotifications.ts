import { addSeconds, max } from 'date-fns';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { ANDROID_CHANNEL_ID } from '~/api/model/device';
import { notificationTargetSchema } from '~/api/model/notificationTarget';

import { getPermission, requestPermission, subscribeToPermission } from './devicePermission';
import { installForegroundHandler } from './foregroundHandler';
import type { LocalNotifications } from './types';

/** On iOS the date is truncated to whole seconds, and is rejected unless it is in the future. */
const MIN_DELAY_SEC = 2;

/** Android 14 denies exact alarms by default, and expo-notifications cannot read that setting. */
const NEEDS_EXACT_ALARM_SETTING = Platform.OS === 'android' && Platform.Version >= 34;

function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}

export const deviceLocalNotifications: LocalNotifications = {
  subscribeToPermission,
  requestPermission,
  openExactAlarmSettings: NEEDS_EXACT_ALARM_SETTING ? openExactAlarmSettings : undefined,

  async configureNotifications(channelName) {
    installForegroundHandler();
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  async scheduleNotification({ id, title, body, triggerAt, target }) {
    if ((await getPermission()) !== 'granted') {
      return;
    }
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: target },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: max([triggerAt, addSeconds(new Date(), MIN_DELAY_SEC)]),
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  onTap(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // The module keeps its last response, which the next subscriber would otherwise open again.
      Notifications.clearLastNotificationResponse();
      const target = notificationTargetSchema.safeParse(notification.request.content.data).data;
      if (target) {
        handler(target);
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  },
};
