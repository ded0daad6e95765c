import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { formatBadgeCount } from './formatBadgeCount';

interface CountBadgeProps {
  count: number;
  /** Limits enlargement where the badge overlaps an icon. */
  maxScale?: number;
}

export function CountBadge({ count, maxScale }: CountBadgeProps): ReactElement | null {
  if (count <= 0) {
    return null;
  }
  return (
    <View className="min-w-6 items-center rounded-full bg-accent px-2 py-0.5">
      <AppText variant="label" weight="semibold" color="on-accent" maxScale={maxScale}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}
