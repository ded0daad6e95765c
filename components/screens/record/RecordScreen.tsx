import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordingOptionsFields } from '~/components/shared/RecordingOptionsFields';
import { useStartRecording } from '~/components/shared/useStartRecording';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { ListSkeleton } from '~/components/ui/ListSkeleton';
import { RoundButton } from '~/components/ui/RoundButton';
import { Screen } from '~/components/ui/Screen';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useIsRecording } from '~/hooks/useRecorder';
import { useRecordingOptions } from '~/hooks/useRecordingOptions';
import type { GroupTabProps } from '~/navigation/routes';

export function RecordScreen({ groupId }: GroupTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isRecording = useIsRecording();
  const { options, isLoaded, saveOptions } = useRecordingOptions(groupId);
  const { startRecording, isStarting } = useStartRecording(groupId);

  const footnotes = (
    <View className="items-center px-4">
      <AppText variant="caption" color="muted" className="text-center">
        {t(isRecording ? 'record.runningHint' : 'record.consentHint')}
      </AppText>
      <Button
        variant="text"
        icon="download-outline"
        label={t('record.importLink')}
        className="max-w-full"
        onPress={() => navigation.navigate('Import', { groupId })}
      />
    </View>
  );

  // The record button is outside the scroll view, so that a small phone shows it too.
  return (
    <Screen edges={[]}>
      <ScreenScrollView>
        {isLoaded ? (
          <RecordingOptionsFields groupId={groupId} options={options} onChange={saveOptions} />
        ) : (
          <ListSkeleton />
        )}
        {isLargeText && footnotes}
      </ScreenScrollView>
      <View className={joinClassNames('gap-2 py-2', isLargeText && 'border-t border-border')}>
        <View className="self-center rounded-full bg-accent-tint p-2.5">
          <RoundButton
            icon={isRecording ? 'pulse' : 'mic'}
            label={t(isRecording ? 'record.returnToRecorder' : 'record.start')}
            size={80}
            isLoading={isStarting}
            disabled={!isLoaded}
            onPress={() =>
              isRecording ? navigation.navigate('Recorder') : startRecording(undefined, options)
            }
          />
        </View>
        {!isLargeText && footnotes}
      </View>
    </Screen>
  );
}
