import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { useStudyProgress } from '~/hooks/useStudyProgress';

import { formatCardLabel, formatNextStep } from './formatProgress';
import { ProgressRing } from './ProgressRing';

/** The user's progress in compact form. Opens Progress, which also explains a failed load. */
export function ProgressCard({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useStudyProgress(groupId).data?.summary;

  return (
    <Card
      aria-label={formatCardLabel(summary, t)}
      onPress={() => navigation.navigate('Progress', { groupId })}
      className="flex-row items-center gap-3 py-3">
      <View aria-hidden>
        {summary && summary.unitCount > 0 ? (
          <ProgressRing percentage={summary.percentage} size="small" />
        ) : (
          <IconTile icon="school" size={52} />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="rowTitle">{t('progress.title')}</AppText>
        {summary && (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {formatNextStep(summary, t)}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}
