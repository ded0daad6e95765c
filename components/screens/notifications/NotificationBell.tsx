import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/ui/IconButton';
import { useUnreadNotifications } from '~/hooks/useNotifications';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotifications().length;
  return (
    <IconButton
      icon="notifications"
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
