import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '~/components/shared/StackHeader';
import { AppText } from '~/components/ui/AppText';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { Screen } from '~/components/ui/Screen';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { SectionHeader } from '~/components/ui/SectionHeader';
import type { ScreenProps } from '~/navigation/routes';

import { AppearanceCard } from './AppearanceCard';
import { AppLockRow } from './AppLockRow';
import { NotificationPreferencesCard } from './NotificationPreferencesCard';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScreenScrollView>
        <ProfileCard />
        <SectionHeader title={t('settings.appearance')} />
        <AppearanceCard />
        <SectionHeader title={t('settings.notifications.title')} />
        <NotificationPreferencesCard />
        <SectionHeader title={t('settings.privacy')} />
        <ListCard>
          <AppLockRow />
          <ListRow
            icon="shield-checkmark"
            title={t('settings.dataUse.title')}
            onPress={() => navigation.navigate('DataUse')}
          />
          <SignOutRow />
          <ListRow
            icon="trash"
            tone="danger"
            title={t('account.delete.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
        <AppText variant="caption" color="muted" className="pt-2 text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
