import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import type { ProgressSummary } from '~/lib/study/completion';

import { formatCompletedCount, formatNextStep } from './formatProgress';
import { ProgressRing } from './ProgressRing';

export function SummaryCard({ summary }: { summary: ProgressSummary }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const textClassName = isLargeText ? 'text-center' : undefined;

  return (
    <Card className={isLargeText ? 'items-center gap-3' : 'flex-row items-center gap-5'}>
      <ProgressRing percentage={summary.percentage} size="large" />
      <View className={isLargeText ? 'gap-0.5 self-stretch' : 'flex-1 gap-0.5'}>
        <AppText variant="header" weight="semibold" className={textClassName}>
          {formatCompletedCount(summary, t)}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={2} className={textClassName}>
          {formatNextStep(summary, t)}
        </AppText>
      </View>
    </Card>
  );
}
