import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '~/components/ui/InlineNotice';
import { useActiveRecording } from '~/hooks/useRecorder';
import { useServices } from '~/hooks/useRuntime';
import { getRemainingMinutes, type RecorderStatus } from '~/recording/recorderState';

export function RecorderNotices({ status }: { status: RecorderStatus }): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings, reportError } = useServices();
  const remainingMinutes = useActiveRecording(getRemainingMinutes);
  const isStorageLow = useActiveRecording((recording) => recording.isStorageLow);
  const isForegroundOnly = useActiveRecording((recording) => !recording.continuesInBackground);

  return (
    <>
      {status !== 'recording' && status !== 'paused' && (
        <InlineNotice
          tone={status === 'failed' ? 'error' : 'info'}
          message={t(`record.notices.${status}`)}
        />
      )}
      {remainingMinutes ? (
        <InlineNotice
          tone="error"
          message={t('record.notices.limit', { count: remainingMinutes })}
        />
      ) : null}
      {isStorageLow && <InlineNotice tone="error" message={t('record.notices.storageLow')} />}
      {isForegroundOnly && (
        <InlineNotice
          tone="error"
          message={t('record.notices.foregroundOnly')}
          action={{
            label: t('common.openSettings'),
            onPress: () => void openSystemSettings().catch(reportError),
          }}
        />
      )}
    </>
  );
}
