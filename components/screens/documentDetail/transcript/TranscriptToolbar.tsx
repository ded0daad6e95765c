import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DocumentKey } from '~/api/model/document';
import type { TranscriptSegment } from '~/api/model/transcript';
import { Chip } from '~/components/ui/Chip';
import { ChipRow } from '~/components/ui/ChipRow';
import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { PressableBox } from '~/components/ui/PressableBox';
import { getTalkPercentages } from '~/lib/transcript/speakerTimeline';

import type { DisplayedSpeaker } from '../useSpeakers';
import { SpeakerSheets } from './SpeakerSheets';
import type { TranslationSwitch } from './useTranslationSwitch';

interface TranscriptToolbarProps {
  documentKey: DocumentKey;
  segments: TranscriptSegment[];
  speakers: DisplayedSpeaker[];
  translation: TranslationSwitch;
  onFind: () => void;
}

export function TranscriptToolbar({
  documentKey,
  segments,
  speakers,
  translation,
  onFind,
}: TranscriptToolbarProps): ReactElement {
  const { t } = useTranslation();
  const percentages = useMemo(() => getTalkPercentages(speakers, segments), [speakers, segments]);
  const [speakerIndex, setSpeakerIndex] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedSpeaker = speakers[speakerIndex];

  function openSpeaker(index: number): void {
    setSpeakerIndex(index);
    setIsSheetVisible(true);
  }

  return (
    <View className="flex-row items-center py-1 pr-1.5">
      <ChipRow className="flex-1">
        {speakers.map(({ label, name, displayName, color }, index) => (
          <Chip
            key={label}
            label={`${displayName} · ${percentages[index]}%`}
            aria-label={t('documentDetail.speakers.chipLabel', {
              name: displayName,
              percentage: percentages[index],
            })}
            dotColor={color}
            trailingIcon={name === null ? 'pencil' : undefined}
            onPress={() => openSpeaker(index)}
          />
        ))}
      </ChipRow>
      <View className="mr-0.5 h-9 w-px bg-border" />
      {translation.isAvailable && (
        <PressableBox
          role="switch"
          aria-checked={translation.isShown}
          aria-label={t('documentDetail.transcript.translation')}
          onPress={translation.toggleTranslation}
          className="items-center justify-center">
          <View
            className={joinClassNames(
              'rounded-chip p-[7px]',
              translation.isShown ? 'bg-accent' : 'bg-transparent'
            )}>
            <Icon name="language" size={19} color={translation.isShown ? 'on-accent' : 'muted'} />
          </View>
        </PressableBox>
      )}
      <IconButton
        icon="search"
        iconSize={21}
        color="muted"
        label={t('documentDetail.find.open')}
        onPress={onFind}
      />
      {selectedSpeaker && (
        <SpeakerSheets
          documentKey={documentKey}
          speaker={selectedSpeaker}
          talkPercentage={percentages[speakerIndex] ?? 0}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}
