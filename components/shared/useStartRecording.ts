import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RecordingOptions } from '~/api/model/recording';
import { triggerHaptic } from '~/components/ui/haptics';
import { useConfirm } from '~/components/ui/useConfirm';
import { useToast } from '~/components/ui/useToast';
import { useRecorder } from '~/hooks/useRecorder';
import { useRecordingOptions } from '~/hooks/useRecordingOptions';
import { useServices } from '~/hooks/useRuntime';

import { useToastAction } from './useToastAction';

interface RecordingStarter {
  /** Without `options`, the recording uses those that the user last chose in the group. */
  startRecording: (title?: string, options?: RecordingOptions) => void;
  isStarting: boolean;
}

/** Starts a recording and opens the Recorder, or explains why it cannot start. */
export function useStartRecording(groupId: string): RecordingStarter {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const recorder = useRecorder();
  const { openSystemSettings } = useServices();
  const { readOptions } = useRecordingOptions(groupId);

  const explainDenialAction = useToastAction(async () => {
    const isConfirmed = await confirm({
      title: t('record.microphoneDenied.title'),
      message: t('record.microphoneDenied.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await openSystemSettings();
    }
  });

  const startAction = useToastAction(async (title?: string, options?: RecordingOptions) => {
    const request = { groupId, title: title ?? null, options: options ?? (await readOptions()) };
    // iOS suppresses haptics once the microphone is active.
    triggerHaptic('impact');
    const result = await recorder.startRecording(request);

    if (result === 'started') {
      navigation.navigate('Recorder');
    } else if (result === 'microphone-denied') {
      explainDenialAction.runAction();
    } else {
      showToast({ message: t(`record.startFailures.${result}`), tone: 'error' });
    }
  });

  return { startRecording: startAction.runAction, isStarting: startAction.isRunning };
}
