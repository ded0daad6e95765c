import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Icon, type IconName } from '~/components/ui/Icon';
import type { RecorderStatus } from '~/recording/recorderState';

const STATUS_ICONS: Record<RecorderStatus, IconName> = {
  recording: 'ellipse',
  silent: 'mic-off',
  interrupted: 'call',
  paused: 'pause',
  failed: 'alert-circle',
};

export function RecorderStatusLabel({ status }: { status: RecorderStatus }): ReactElement {
  const { t } = useTranslation();
  const isRecording = status === 'recording';
  const color = isRecording ? 'danger' : 'accent-text';
  return (
    <View className="shrink flex-row items-center gap-2">
      <Icon name={STATUS_ICONS[status]} size={isRecording ? 11 : 15} color={color} />
      <AppText weight="semibold" color={color} maxScale={1.4} className="shrink">
        {t(`record.status.${status}`)}
      </AppText>
    </View>
  );
}
