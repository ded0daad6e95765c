import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatClockTime } from '~/lib/time/clockTime';

import { Badge } from './Badge';
import { PressableBox } from './PressableBox';

interface TimeChipProps {
  /** Offset from the start of the recording. */
  timeMs: number;
  onPress?: () => void;
}

export function TimeChip({ timeMs, onPress }: TimeChipProps): ReactElement {
  const { t } = useTranslation();
  const time = formatClockTime(timeMs);

  if (!onPress) {
    return <Badge label={time} />;
  }
  // The negative margin cancels the padding, so the 44-point target adds no height to its row.
  return (
    <PressableBox
      aria-label={t('ui.playFrom', { time })}
      onPress={() => onPress()}
      className="-my-3 justify-center py-3">
      <Badge label={time} icon="play" />
    </PressableBox>
  );
}
