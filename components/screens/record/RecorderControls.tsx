import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToastAction } from '~/components/shared/useToastAction';
import { AppText } from '~/components/ui/AppText';
import { triggerHaptic } from '~/components/ui/haptics';
import { RoundButton } from '~/components/ui/RoundButton';
import { useToast } from '~/components/ui/useToast';
import { useRecorder } from '~/hooks/useRecorder';

function LabeledButton(buttonProps: ComponentProps<typeof RoundButton>): ReactElement {
  return (
    <View className="flex-1 items-center gap-1.5">
      <RoundButton variant="secondary" size={60} {...buttonProps} />
      <AppText aria-hidden variant="caption" color="muted" maxScale={1.3} className="text-center">
        {buttonProps.label}
      </AppText>
    </View>
  );
}

export function RecorderControls({ isCapturing }: { isCapturing: boolean }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const recorder = useRecorder();

  const bookmarkAction = useToastAction(async () => {
    triggerHaptic('selection');
    await recorder.addBookmark();
  });
  const stopAction = useToastAction(async () => {
    if (await recorder.stopRecording()) {
      triggerHaptic('success');
    } else {
      showToast({ message: t('record.recorder.empty') });
    }
  });
  const togglePauseAction = useToastAction(async () => {
    if (isCapturing) {
      await recorder.pauseRecording();
    } else if (!(await recorder.resumeRecording())) {
      showToast({ message: t('record.startFailures.microphone-unavailable'), tone: 'error' });
    }
  });

  return (
    <View className="flex-row items-center px-3 pb-4 pt-3">
      <LabeledButton
        icon="bookmark"
        label={t('record.recorder.bookmark')}
        onPress={bookmarkAction.runAction}
      />
      <LabeledButton
        icon="stop"
        label={t('record.recorder.stop')}
        variant="primary"
        size={84}
        isLoading={stopAction.isRunning}
        onPress={stopAction.runAction}
      />
      <LabeledButton
        icon={isCapturing ? 'pause' : 'mic'}
        label={t(isCapturing ? 'record.recorder.pause' : 'record.recorder.resume')}
        onPress={togglePauseAction.runAction}
      />
    </View>
  );
}
