import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '~/components/ui/Skeleton';

export function ChatSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end gap-3 overflow-hidden px-4 pb-8">
      <Skeleton className="ml-10 h-11 w-1/2" />
      <Skeleton className="h-11 w-2/5 self-end" />
      <Skeleton className="ml-10 h-16 w-2/3" />
      <Skeleton className="ml-10 h-11 w-1/3" />
      <Skeleton className="h-11 w-1/2 self-end" />
    </View>
  );
}
