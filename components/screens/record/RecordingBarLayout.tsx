import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MediaKey } from '~/api/model/recording';
import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { PressableBox } from '~/components/ui/PressableBox';
import { TABULAR_DIGITS } from '~/components/ui/theme/typography';
import { useAnnouncement } from '~/components/ui/useAnnouncement';
import { useActiveRecording, useRecorder, useStoppedRecording } from '~/hooks/useRecorder';
import { formatClockTime } from '~/lib/time/clockTime';
import { getRemainingMinutes, type RecorderStatus } from '~/recording/recorderState';

import { RecorderStatusLabel } from './RecorderStatusLabel';

const MAX_TEXT_SCALE = 1.4;

/** The layout is outside the navigator, where `useRoute` and `useNavigationState` do not work. */
function useIsRecorderOpen(): boolean {
  const container = use(NavigationContainerRefContext);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(
    () =>
      container?.addListener('state', () =>
        setIsOpen(container.getCurrentRoute()?.name === 'Recorder')
      ),
    [container]
  );
  return isOpen;
}

function ActiveRecordingBar({ status }: { status: RecorderStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useActiveRecording(({ elapsedMs }) => formatClockTime(elapsedMs));
  const remainingMinutes = useActiveRecording(getRemainingMinutes);

  return (
    <PressableBox
      accessibilityHint={t('record.returnToRecorder')}
      onPress={() => navigation.navigate('Recorder', undefined, { pop: true })}
      className="justify-center px-4 py-1.5">
      <View className="flex-row items-center gap-2">
        <RecorderStatusLabel status={status} />
        <AppText
          weight="semibold"
          maxScale={MAX_TEXT_SCALE}
          className="ml-auto"
          style={TABULAR_DIGITS}>
          {time}
        </AppText>
        <Icon name="chevron-forward" size={16} color="muted" />
      </View>
      {remainingMinutes ? (
        <AppText variant="caption" maxScale={MAX_TEXT_SCALE}>
          {t('record.notices.limit', { count: remainingMinutes })}
        </AppText>
      ) : null}
    </PressableBox>
  );
}

/** Stays until the user dismisses it, because the phone may have been locked at the time. */
function StoppedRecordingBar({
  groupId,
  recordingId,
  message,
}: MediaKey & { message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recorder = useRecorder();

  function openDocument(): void {
    recorder.dismissStoppedRecording();
    navigation.navigate('DocumentDetail', { groupId, documentId: recordingId });
  }

  return (
    <View className="flex-row items-center pl-4 pr-1.5">
      <PressableBox onPress={openDocument} className="flex-1 flex-row items-center gap-2 py-1.5">
        <Icon name="shield-checkmark" size={18} color="success" />
        <AppText variant="caption" weight="medium" maxScale={MAX_TEXT_SCALE} className="flex-1">
          {message}
        </AppText>
      </PressableBox>
      <IconButton
        icon="close"
        iconSize={20}
        color="muted"
        label={t('record.stopped.dismiss')}
        onPress={() => recorder.dismissStoppedRecording()}
      />
    </View>
  );
}

/** Shows the running recording above every screen but the Recorder, and takes the top inset. */
export function RecordingBarLayout({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const status = useActiveRecording((recording) => recording.status);
  const stopped = useStoppedRecording();
  const stopMessage =
    stopped && stopped.reason !== 'user' ? t(`record.stopped.${stopped.reason}`) : null;
  const isBarVisible = !useIsRecorderOpen() && (status !== undefined || stopMessage !== null);
  const contentInsets = useMemo(
    () => (isBarVisible ? { ...insets, top: 0 } : insets),
    [insets, isBarVisible]
  );
  useAnnouncement(status ? t(`record.status.${status}`) : stopMessage);

  return (
    <View className="flex-1">
      {isBarVisible && (
        <View
          className="border-b border-border bg-toolbar"
          style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
          {status && <ActiveRecordingBar status={status} />}
          {stopped && stopMessage !== null && (
            <StoppedRecordingBar
              groupId={stopped.groupId}
              recordingId={stopped.recordingId}
              message={stopMessage}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
