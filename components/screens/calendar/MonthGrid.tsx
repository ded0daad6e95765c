import { isSameDay, startOfDay } from 'date-fns';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { SCREEN_GUTTER } from '~/components/ui/theme/layout';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import type { EntriesByDay } from '~/lib/calendar/calendarEntries';
import { getDayInOtherMonth, getDayKey, getMonthRange, parseDayKey } from '~/lib/calendar/days';

import { CalendarDay } from './CalendarDay';
import { useDayMarkings } from './useDayMarkings';
import { WeekdayHeader } from './WeekdayHeader';

/** Seven touch targets of 44 points. On a narrower screen the card extends into the gutter. */
const MIN_GRID_WIDTH = 7 * 44;
const SWIPE_DISTANCE = 30;
const SCROLL_DISTANCE = 15;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const GRID_STYLE = { paddingLeft: 0, paddingRight: 0 };

interface MonthGridProps {
  entriesByDay: EntriesByDay;
  /** Also determines the visible month. */
  selectedDay: Date;
  now: Date;
  onSelectDay: (day: Date) => void;
}

export function MonthGrid({
  entriesByDay,
  selectedDay,
  now,
  onSelectDay,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { width: windowWidth } = useWindowDimensions();
  const markings = useDayMarkings(entriesByDay, selectedDay, now);
  const firstDayKey = getDayKey(getMonthRange(selectedDay).startAt);
  const marginHorizontal = Math.min(0, (windowWidth - MIN_GRID_WIDTH) / 2 - SCREEN_GUTTER);
  // The library renders a day again whenever this callback changes.
  const selectDay = useCallback(
    ({ dateString }: DateData) => onSelectDay(parseDayKey(dateString)),
    [onSelectDay]
  );

  function changeMonth(monthOffset: number): void {
    onSelectDay(getDayInOtherMonth(selectedDay, monthOffset, now));
  }

  // The library's own swipe does not work with `customHeader`.
  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }) => changeMonth(translationX < 0 ? 1 : -1));

  return (
    <View className="rounded-card bg-surface py-1.5" style={{ marginHorizontal }}>
      <View className="flex-row flex-wrap items-center pl-4 pr-1">
        <AppText role="heading" aria-live="polite" variant="button" className="shrink">
          {formatDate(selectedDay, 'month')}
        </AppText>
        <View className="ml-auto flex-row items-center">
          {!isSameDay(selectedDay, now) && (
            <Button
              variant="text"
              label={t('calendar.days.today')}
              onPress={() => onSelectDay(startOfDay(now))}
            />
          )}
          <IconButton
            icon="chevron-back"
            iconSize={20}
            label={t('calendar.previousMonth')}
            onPress={() => changeMonth(-1)}
          />
          <IconButton
            icon="chevron-forward"
            iconSize={20}
            label={t('calendar.nextMonth')}
            onPress={() => changeMonth(1)}
          />
        </View>
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          {/* A remount avoids the library's month announcement, which is always in English. */}
          <Calendar
            key={firstDayKey}
            current={firstDayKey}
            markedDates={markings}
            onDayPress={selectDay}
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            hideExtraDays
            disableMonthChange
            theme={GRID_THEME}
            style={GRID_STYLE}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
