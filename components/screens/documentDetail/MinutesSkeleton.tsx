import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/ui/Card';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Skeleton } from '~/components/ui/Skeleton';

export function MinutesSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="gap-3">
      <SectionHeader title={t('documentDetail.sections.summary')} />
      <Card className="gap-2.5">
        <Skeleton className="h-3 w-11/12" />
        <Skeleton className="h-3 w-5/6" />
        <Skeleton className="h-3 w-1/2" />
      </Card>
      <SectionHeader title={t('documentDetail.sections.actionItems')} />
      <Card className="gap-2.5">
        <Skeleton className="h-3 w-2/3" />
        <Skeleton className="h-3 w-2/5" />
        <Skeleton className="h-3 w-3/4" />
        <Skeleton className="h-3 w-1/3" />
      </Card>
    </View>
  );
}
