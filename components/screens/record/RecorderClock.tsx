import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { useActiveRecording } from '~/hooks/useRecorder';
import { formatClockTime } from '~/lib/time/clockTime';

/** Poppins has proportional digits, so each character has a box of fixed width. */
export function RecorderClock(): ReactElement {
  const { t } = useTranslation();
  const time = useActiveRecording(({ elapsedMs }) => formatClockTime(elapsedMs)) ?? '';
  return (
    <View
      accessible
      role="timer"
      aria-label={t('record.recorder.elapsedTime', { time })}
      className="flex-row">
      {[...time].map((character, index) => (
        <View
          key={index}
          className={character === ':' ? 'w-[18px] items-center' : 'w-10 items-center'}>
          <AppText variant="timer" maxScale={1}>
            {character}
          </AppText>
        </View>
      ))}
    </View>
  );
}
