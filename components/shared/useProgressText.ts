import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '~/hooks/useDateFormatter';
import { getStepStatus, type RecordingProgress } from '~/recording/getRecordingProgress';

interface ProgressText {
  /** The current step, such as "Transcribing". */
  status: string;
  /** The cause of a failure, or what happens next. */
  explanation: string;
  /** Present while this phone is sending the audio. */
  percentage?: string;
}

/** Describes `progress` in the user's language. Returns `null` when nothing is in progress. */
export function useProgressText(progress: RecordingProgress | null): ProgressText | null {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  if (!progress || progress.step === 'done') {
    return null;
  }
  const { step, upload, error } = progress;
  const status = t(`record.progress.steps.${step}.${getStepStatus(progress, step)}`);
  if (error) {
    return { status, explanation: t(`record.progress.errors.${error}`) };
  }

  switch (upload?.kind) {
    case undefined:
      return { status, explanation: t('record.progress.hints.processing') };
    case 'offline':
    case 'remote':
      return { status, explanation: t(`record.progress.hints.${upload.kind}`) };
    case 'retrying': {
      const time = formatDate(upload.retryAt, 'time');
      return { status, explanation: t('record.progress.hints.retrying', { time }) };
    }
    case 'idle':
      return { status, explanation: t('record.progress.hints.uploading') };
    case 'sending': {
      const percentage = t('record.progress.percentage', {
        value: Math.round(upload.fraction * 100),
      });
      return { status, explanation: t('record.progress.hints.uploading'), percentage };
    }
  }
}
