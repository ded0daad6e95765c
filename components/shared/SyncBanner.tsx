import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { useRefusedEntries } from '~/hooks/useOutbox';
import { useIsOnline } from '~/hooks/useRuntime';

/** The one banner under a header: offline, or else the writes that the server refused. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const refusedCount = useRefusedEntries().length;

  if (!isOnline) {
    return <Banner icon="cloud-offline-outline" message={t('sync.offline')} />;
  }
  if (refusedCount > 0) {
    return (
      <Banner
        icon="alert-circle-outline"
        message={t('sync.refused.banner', { count: refusedCount })}
        onPress={() => navigation.navigate('RefusedChanges')}
      />
    );
  }
  return null;
}
