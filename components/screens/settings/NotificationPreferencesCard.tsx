import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type NotificationPreferences, notificationPreferencesSchema } from '~/api/model/user';
import { useToastAction } from '~/components/shared/useToastAction';
import type { IconName } from '~/components/ui/Icon';
import { ListCard } from '~/components/ui/ListCard';
import { SwitchRow } from '~/components/ui/SwitchRow';
import { useProfile, useUpdateProfile } from '~/hooks/useProfile';

const PREFERENCE_ICONS: Record<keyof NotificationPreferences, IconName> = {
  taskDeadlines: 'alarm',
  taskAssignments: 'checkbox',
  events: 'calendar',
  minutes: 'document-text',
  board: 'megaphone',
  comments: 'chatbox',
  chat: 'chatbubble-ellipses',
};
const PREFERENCE_NAMES = notificationPreferencesSchema.keyof().options;

export function NotificationPreferencesCard(): ReactElement | null {
  const { t } = useTranslation();
  const preferences = useProfile().data?.notificationPreferences;
  const { runAction: updateProfile } = useToastAction(useUpdateProfile());

  if (!preferences) {
    return null;
  }
  return (
    <ListCard>
      {PREFERENCE_NAMES.map((name) => (
        <SwitchRow
          key={name}
          icon={PREFERENCE_ICONS[name]}
          title={t(`settings.notifications.${name}`)}
          value={preferences[name]}
          onValueChange={(isEnabled) =>
            updateProfile({ notificationPreferences: { ...preferences, [name]: isEnabled } })
          }
        />
      ))}
    </ListCard>
  );
}
