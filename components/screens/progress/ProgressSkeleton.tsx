import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '~/components/ui/Card';
import { ListSkeleton } from '~/components/ui/ListSkeleton';
import { Skeleton } from '~/components/ui/Skeleton';

export function ProgressSkeleton(): ReactElement {
  return (
    <View className="gap-3 px-4 pt-2">
      <Card className="flex-row items-center gap-5">
        <View className="h-[108px] w-[108px] rounded-full border-[11px] border-surface-raised" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-5 w-2/3" />
          <Skeleton className="h-3.5 w-5/6" />
        </View>
      </Card>
      <ListSkeleton rowCount={3} />
    </View>
  );
}
