import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MediaKey } from '~/api/model/recording';
import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { useRecordingProgress } from '~/hooks/useRecordingProgress';

import { useProgressText } from './useProgressText';

/** The upload and processing of a recording, for a list row. */
export function ProcessingProgress({ groupId, recordingId }: MediaKey): ReactElement | null {
  const { t } = useTranslation();
  const progress = useRecordingProgress(groupId, recordingId);
  const text = useProgressText(progress);
  if (!progress || !text) {
    return null;
  }
  if (progress.error) {
    return <Badge tone="danger" icon="alert-circle" label={text.status} />;
  }
  return (
    <View className="gap-1.5">
      <AppText variant="label" color="accent-text">
        {compact([text.status, text.percentage]).join(' · ')}
      </AppText>
      <ProgressBar progress={progress.fraction} label={t('record.progress.label')} />
    </View>
  );
}
