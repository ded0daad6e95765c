import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '~/components/ui/AppText';
import { IconButton } from '~/components/ui/IconButton';
import { Mascot } from '~/components/ui/Mascot';
import { PressableBox } from '~/components/ui/PressableBox';
import { FLOATING_SHADOW } from '~/components/ui/theme/tokens';

import { dismissNotification, notificationTrayStore, tapNotification } from './notificationTray';

const MAX_BANNER_COUNT = 3;

/** The browser's version of the system's banners. Each stays until it is tapped or dismissed. */
export function NotificationBanners(): ReactElement {
  const { deliveredNotifications } = useStore(notificationTrayStore);

  return (
    <View className="absolute left-2 right-2 top-2 gap-2">
      {deliveredNotifications.slice(0, MAX_BANNER_COUNT).map((notification) => (
        <View
          key={notification.id}
          className="flex-row items-center rounded-3xl border border-border bg-toolbar"
          style={FLOATING_SHADOW}>
          <PressableBox
            testID="system-notification"
            onPress={() => tapNotification(notification)}
            className="flex-1 flex-row items-center gap-3 py-3 pl-3.5">
            <Mascot size={36} />
            <View className="flex-1">
              <AppText weight="semibold" numberOfLines={1}>
                {notification.title}
              </AppText>
              <AppText variant="caption" numberOfLines={4}>
                {notification.body}
              </AppText>
            </View>
          </PressableBox>
          <IconButton
            icon="close"
            iconSize={18}
            color="muted"
            label="Dismiss banner"
            onPress={() => dismissNotification(notification.id)}
          />
        </View>
      ))}
    </View>
  );
}
