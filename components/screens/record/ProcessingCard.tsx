import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MediaKey } from '~/api/model/recording';
import { useProgressText } from '~/components/shared/useProgressText';
import { useToastAction } from '~/components/shared/useToastAction';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { Icon, type IconName } from '~/components/ui/Icon';
import { InlineNotice } from '~/components/ui/InlineNotice';
import type { ColorToken } from '~/components/ui/theme/tokens';
import { useAnnouncement } from '~/components/ui/useAnnouncement';
import { useExportAudio } from '~/hooks/useLocalRecordings';
import { useRecordingProgress, useRetryRecording } from '~/hooks/useRecordingProgress';
import { getStepStatus, type StepStatus } from '~/recording/getRecordingProgress';

const STATUS_ICONS: Record<StepStatus, { name: IconName; color: ColorToken }> = {
  complete: { name: 'checkmark-circle', color: 'success' },
  running: { name: 'sync-circle', color: 'accent-text' },
  pending: { name: 'ellipse-outline', color: 'muted' },
  failed: { name: 'alert-circle', color: 'danger' },
};

interface StepRowProps {
  status: StepStatus;
  label: string;
  detail?: string;
}

function StepRow({ status, label, detail }: StepRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <Icon size={24} {...STATUS_ICONS[status]} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText color={status === 'pending' ? 'muted' : 'foreground'} className="shrink">
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

function formatMegabytes(byteCount: number): string {
  return Math.max(byteCount / 1_000_000, 0.1).toFixed(1);
}

/** The checklist from saved audio to finished minutes. It renders nothing once they are done. */
export function ProcessingCard({ groupId, recordingId }: MediaKey): ReactElement | null {
  const { t } = useTranslation();
  const progress = useRecordingProgress(groupId, recordingId);
  const text = useProgressText(progress);
  const retryAction = useToastAction(useRetryRecording(groupId, recordingId));
  const exportAction = useToastAction(useExportAudio());
  useAnnouncement(text?.status);
  if (!progress || !text) {
    return null;
  }
  const { steps, error, retryTarget, localRecording } = progress;

  return (
    <Card className="gap-3.5">
      {localRecording && (
        <StepRow
          status="complete"
          label={t('record.progress.saved')}
          detail={t('record.progress.megabytes', {
            size: formatMegabytes(localRecording.byteCount),
          })}
        />
      )}
      {steps.map((step) => {
        const status = getStepStatus(progress, step);
        const label = t(`record.progress.steps.${step}.${status}`);
        const detail = step === 'upload' ? text.percentage : undefined;
        return <StepRow key={step} status={status} label={label} detail={detail} />;
      })}
      {error ? (
        <InlineNotice tone="error" message={text.explanation} />
      ) : (
        <AppText variant="caption" color="muted">
          {text.explanation}
        </AppText>
      )}
      {retryTarget && (
        <Button
          isCompact
          variant="tinted"
          icon="refresh"
          label={t('common.retry')}
          isLoading={retryAction.isRunning}
          onPress={() => retryAction.runAction(progress)}
        />
      )}
      {error && localRecording && (
        <Button
          isCompact
          variant="secondary"
          icon="share-outline"
          label={t('record.exportAudio')}
          isLoading={exportAction.isRunning}
          onPress={() => exportAction.runAction(localRecording)}
        />
      )}
    </Card>
  );
}
