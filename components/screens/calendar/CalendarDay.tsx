import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import { AppText } from '~/components/ui/AppText';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { PressableBox } from '~/components/ui/PressableBox';

type CalendarDayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;
export type DayMarking = NonNullable<CalendarDayProps['marking']>;

export const MAX_GRID_TEXT_SCALE = 1.3;

/** Replaces the library's day, which ignores the text size and reads its colours only once. */
export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps): ReactElement {
  const { selected: isSelected = false, today: isToday, dots = [], accessibilityLabel } = marking;
  const unselectedColor = isToday ? 'accent-text' : 'foreground';

  return (
    <PressableBox
      aria-label={accessibilityLabel}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress?.(date)}
      className="items-center gap-0.5 self-stretch pt-1">
      <View
        className={joinClassNames(
          'h-8 w-8 items-center justify-center overflow-hidden rounded-full',
          isSelected ? 'bg-accent' : 'bg-surface'
        )}>
        <AppText
          color={isSelected ? 'on-accent' : unselectedColor}
          weight={isSelected || isToday ? 'semibold' : 'regular'}
          maxScale={MAX_GRID_TEXT_SCALE}>
          {date?.day}
        </AppText>
      </View>
      <View className="flex-row gap-0.5">
        {dots.map(({ key, color }) => (
          <View
            key={key}
            className={joinClassNames(
              'h-[5px] rounded-full',
              key === 'deadline' ? 'w-[10px]' : 'w-[5px]'
            )}
            style={{ backgroundColor: color }}
          />
        ))}
      </View>
    </PressableBox>
  );
}
