import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { RecordingOptions } from '~/api/model/recording';
import { useToastAction } from '~/components/shared/useToastAction';
import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { Screen } from '~/components/ui/Screen';
import { ScreenHeader } from '~/components/ui/ScreenHeader';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useConfirm } from '~/components/ui/useConfirm';
import { useActiveRecording, useRecorder, useStoppedRecording } from '~/hooks/useRecorder';
import { useIsOnline } from '~/hooks/useRuntime';
import type { ScreenProps } from '~/navigation/routes';
import { isCapturingStatus, type RecorderStatus } from '~/recording/recorderState';

import { LiveCaptions } from './LiveCaptions';
import { RecorderBookmarks } from './RecorderBookmarks';
import { RecorderClock } from './RecorderClock';
import { RecorderControls } from './RecorderControls';
import { RecorderNotices } from './RecorderNotices';
import { RecorderStatusLabel } from './RecorderStatusLabel';
import { Waveform } from './Waveform';

interface RecorderContentProps {
  status: RecorderStatus;
  options: RecordingOptions;
}

function RecorderContent({ status, options }: RecorderContentProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const waveformHeight = useIsLargeText() ? 36 : 88;
  const isAudioParsable = useActiveRecording((recording) => recording.isAudioParsable);
  const isCapturing = isCapturingStatus(status);
  const { language, translateTo } = options;
  const hasCaptions = translateTo !== null && isOnline && isAudioParsable === true;

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-3 px-4 py-2">
      <View className={hasCaptions ? 'gap-2' : 'grow justify-center gap-6'}>
        <View className="items-center gap-1">
          <RecorderStatusLabel status={status} />
          <RecorderClock />
          <View className="max-w-full flex-row items-center gap-1.5">
            <Icon name="shield-checkmark" size={15} color="success" />
            <AppText variant="caption" color="muted" maxScale={1.4} className="shrink">
              {t(isCapturing ? 'record.recorder.saving' : 'record.recorder.saved')}
            </AppText>
          </View>
        </View>
        <RecorderNotices status={status} />
        <Waveform
          height={hasCaptions ? waveformHeight : 2 * waveformHeight}
          isActive={isCapturing}
        />
        <RecorderBookmarks
          emptyText={hasCaptions ? undefined : t('record.recorder.bookmarkHint')}
        />
      </View>
      {hasCaptions && <LiveCaptions language={language} translateTo={translateTo} />}
      {!hasCaptions && translateTo !== null && isCapturing && (
        <InlineNotice
          tone="info"
          message={t(isOnline ? 'record.captions.unavailable' : 'record.captions.offline')}
        />
      )}
    </ScrollView>
  );
}

export function RecorderScreen({ navigation }: ScreenProps<'Recorder'>): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const recorder = useRecorder();
  const status = useActiveRecording((recording) => recording.status);
  const options = useActiveRecording((recording) => recording.options);
  const title = useActiveRecording((recording) => recording.title);
  const stoppedRecording = useStoppedRecording();
  const shouldLeave = useIsFocused() && status === undefined;

  // The recording also ends without a tap: at the time limit, or from Android's notification.
  useEffect(() => {
    if (shouldLeave && stoppedRecording) {
      const { groupId, recordingId } = stoppedRecording;
      navigation.replace('DocumentDetail', { groupId, documentId: recordingId });
    } else if (shouldLeave) {
      navigation.goBack();
    }
  }, [navigation, shouldLeave, stoppedRecording]);

  const discardAction = useToastAction(async () => {
    const isConfirmed = await confirm({
      title: t('record.discard.title'),
      message: t('record.discard.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await recorder.discardRecording();
    }
  });

  if (!status || !options) {
    return null;
  }
  return (
    <Screen>
      <ScreenHeader
        title={title ?? t(`common.templates.${options.template}`)}
        backIcon="chevron-down"
        onBack={() => navigation.goBack()}
        right={
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('record.discard.action')}
            onPress={discardAction.runAction}
          />
        }
      />
      <RecorderContent status={status} options={options} />
      <RecorderControls isCapturing={isCapturingStatus(status)} />
    </Screen>
  );
}
