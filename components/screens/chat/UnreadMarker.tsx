import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';

export function UnreadMarker(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 pb-1 pt-4">
      <View className="h-px grow bg-border" />
      <AppText variant="label" weight="medium" color="accent-text" className="shrink text-center">
        {t('chat.unreadMarker')}
      </AppText>
      <View className="h-px grow bg-border" />
    </View>
  );
}
