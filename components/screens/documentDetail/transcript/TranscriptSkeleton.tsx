import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '~/components/ui/Skeleton';

const ROW_COUNT = 6;

export function TranscriptSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('ui.loading')}
      className="flex-1 gap-7 overflow-hidden px-6 pt-5">
      {range(ROW_COUNT).map((index) => (
        <View key={index} className="flex-row gap-3">
          <Skeleton className="h-8 w-8" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3 w-1/4" />
            <Skeleton className="h-3 w-11/12" />
            <Skeleton className="h-3 w-3/5" />
          </View>
        </View>
      ))}
    </View>
  );
}
