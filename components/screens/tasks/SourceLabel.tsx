import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { Icon } from '~/components/ui/Icon';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { formatClockTime } from '~/lib/time/clockTime';

interface SourceLabelProps {
  title: string;
  timeMs: number | null;
}

export function SourceLabel({ title, timeMs }: SourceLabelProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View className={joinClassNames('shrink gap-1.5', !isLargeText && 'flex-row items-center')}>
      <View className="shrink flex-row items-center gap-1.5">
        <Icon name="document-text-outline" size={15} color="muted" />
        <AppText variant="caption" color="muted" numberOfLines={1} className="shrink">
          {title}
        </AppText>
      </View>
      {timeMs !== null && <Badge icon="play" label={formatClockTime(timeMs)} />}
    </View>
  );
}
