import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { useToastAction } from '~/components/shared/useToastAction';
import { IconButton } from '~/components/ui/IconButton';
import { Screen } from '~/components/ui/Screen';
import { StateView } from '~/components/ui/StateView';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotifications,
} from '~/hooks/useNotifications';
import type { ScreenProps } from '~/navigation/routes';

import { NotificationList } from './NotificationList';
import { PermissionNotice } from './PermissionNotice';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const result = useNotifications();
  const hasUnread = useUnreadNotifications().length > 0;
  const markReadAction = useToastAction(useMarkNotificationsRead());

  return (
    <Screen>
      <StackHeader
        title={t('notifications.title')}
        right={
          hasUnread && (
            <IconButton
              icon="checkmark-done"
              label={t('notifications.markAllRead')}
              onPress={() => markReadAction.runAction(null)}
            />
          )
        }
      />
      <QueryView result={result}>
        {(records) =>
          records.length > 0 ? (
            <NotificationList result={result} />
          ) : (
            <>
              <PermissionNotice purpose="pushes" className="mx-4 mt-2" />
              <StateView
                illustration="notifications"
                title={t('notifications.empty.title')}
                description={t('notifications.empty.description')}
                secondaryAction={{
                  label: t('notifications.empty.action'),
                  onPress: () => navigation.navigate('Settings'),
                }}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
