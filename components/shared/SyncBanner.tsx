import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { useAnnouncement } from '~/components/ui/useAnnouncement';
import { useRefusedEntries } from '~/hooks/useOutbox';
import { useIsOnline } from '~/hooks/useRuntime';

/** The one banner under a header: offline, or else the writes that the server refused. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const refusedCount = useRefusedEntries().length;
  const message = isOnline ? t('sync.refused.banner', { count: refusedCount }) : t('sync.offline');
  const isVisible = !isOnline || refusedCount > 0;
  // Every screen in the stack has its own banner.
  useAnnouncement(useIsFocused() && isVisible ? message : null);

  if (!isOnline) {
    return <Banner icon="cloud-offline-outline" message={message} />;
  }
  if (refusedCount > 0) {
    return (
      <Banner
        icon="alert-circle-outline"
        message={message}
        onPress={() => navigation.navigate('RefusedChanges')}
      />
    );
  }
  return null;
}
