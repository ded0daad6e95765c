import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { joinClassNames } from './joinClassNames';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  className?: string;
}

export function ListSkeleton({ rowCount = 4, className }: ListSkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('ui.loading')}
      className={joinClassNames('gap-3', className)}>
      {range(rowCount).map((rowIndex) => (
        <Card key={rowIndex} className="flex-row items-center gap-3">
          <Skeleton className="h-[46px] w-[46px]" />
          <View className="flex-1 gap-2.5">
            <Skeleton className={rowIndex % 2 === 0 ? 'h-3.5 w-3/5' : 'h-3.5 w-4/5'} />
            <Skeleton className="w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
