import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarEvent } from '~/api/model/event';
import { useStartRecording } from '~/components/shared/useStartRecording';
import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { PressableBox } from '~/components/ui/PressableBox';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';

/** With large text it shows only its icon, which leaves the card's width to the title. */
export function RecordEventButton({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { startRecording, isStarting } = useStartRecording(event.groupId);

  return (
    <PressableBox
      aria-label={t('calendar.recordEvent', { title: event.title })}
      disabled={isStarting}
      onPress={() => startRecording(event.title)}
      className="justify-center">
      <View className="flex-row items-center justify-center gap-1 rounded-full bg-accent-tint px-3 py-2">
        <Icon name="mic" size={isLargeText ? 24 : 15} color="accent-text" />
        {!isLargeText && (
          <AppText variant="caption" weight="semibold" color="accent-text">
            {t('calendar.record')}
          </AppText>
        )}
      </View>
    </PressableBox>
  );
}
