import { eachDayOfInterval, endOfWeek, startOfWeek } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { useDateFormatter } from '~/hooks/useDateFormatter';

import { MAX_GRID_TEXT_SCALE } from './CalendarDay';

/** Sunday to Saturday of an arbitrary week. */
const WEEKDAYS = eachDayOfInterval({ start: startOfWeek(0), end: endOfWeek(0) });

/** Hidden from screen readers, because each day's label has its weekday. */
export function WeekdayHeader(): ReactElement {
  const formatDate = useDateFormatter();
  return (
    <View aria-hidden className="flex-row">
      {WEEKDAYS.map((day) => (
        <AppText
          key={day.getDay()}
          variant="caption"
          color="muted"
          maxScale={MAX_GRID_TEXT_SCALE}
          className="flex-1 text-center">
          {formatDate(day, 'narrowWeekday')}
        </AppText>
      ))}
    </View>
  );
}
