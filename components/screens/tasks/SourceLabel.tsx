import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { Icon } from '~/components/ui/Icon';
import { formatClockTime } from '~/lib/time/clockTime';

interface SourceLabelProps {
  title: string;
  timeMs: number | null;
}

export function SourceLabel({ title, timeMs }: SourceLabelProps): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name="document-text-outline" size={15} color="muted" />
      <AppText variant="caption" color="muted" numberOfLines={1} className="shrink">
        {title}
      </AppText>
      {timeMs !== null && <Badge icon="play" label={formatClockTime(timeMs)} />}
    </View>
  );
}
