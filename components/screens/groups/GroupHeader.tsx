import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '~/components/shared/SyncBanner';
import { IconButton } from '~/components/ui/IconButton';
import { ScreenHeader } from '~/components/ui/ScreenHeader';
import { useGroup } from '~/hooks/useGroups';

import { NotificationBell } from '../notifications/NotificationBell';
import { GroupSheet } from './GroupSheet';

export function GroupHeader({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: group } = useGroup(groupId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ScreenHeader
        title={group?.name}
        onTitlePress={group ? () => setIsSheetVisible(true) : undefined}
        left={
          <IconButton
            icon="grid"
            label={t('groups.allGroups')}
            onPress={() => navigation.navigate('GroupList', undefined, { pop: true })}
          />
        }
        right={
          <>
            <IconButton
              icon="checkbox"
              label={t('groups.tasks')}
              onPress={() => navigation.navigate('Tasks', { groupId })}
            />
            <NotificationBell />
          </>
        }
      />
      <SyncBanner />
      {group && (
        <GroupSheet
          group={group}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
