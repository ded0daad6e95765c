import { isSameDay } from 'date-fns';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useTheme } from '~/components/ui/theme/useTheme';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { type EntriesByDay, isEvent } from '~/lib/calendar/calendarEntries';
import { getDayKey, listMonthDays } from '~/lib/calendar/days';

import type { DayMarking } from './CalendarDay';
import { ENTRY_COLORS, type EntryKind } from './entryColors';

const ENTRY_KINDS: EntryKind[] = ['event', 'deadline'];

/** Returns the state, dots and accessible name of each day in the month of `selectedDay`. */
export function useDayMarkings(
  entriesByDay: EntriesByDay,
  selectedDay: Date,
  now: Date
): Record<string, DayMarking> {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDate = useDateFormatter();

  function createMarking(day: Date): DayMarking {
    const entries = entriesByDay[getDayKey(day)] ?? [];
    const eventCount = entries.filter(isEvent).length;
    const counts = { event: eventCount, deadline: entries.length - eventCount };
    const kinds = ENTRY_KINDS.filter((kind) => counts[kind] > 0);
    const isToday = isSameDay(day, now);
    return {
      selected: isSameDay(day, selectedDay),
      today: isToday,
      dots: kinds.map((kind) => ({ key: kind, color: colors[ENTRY_COLORS[kind]] })),
      accessibilityLabel: compact([
        formatDate(day, 'longDate'),
        isToday && t('calendar.days.today'),
        ...kinds.map((kind) => t(`calendar.${kind}Count`, { count: counts[kind] })),
      ]).join(', '),
    };
  }

  return Object.fromEntries(
    listMonthDays(selectedDay).map((day) => [getDayKey(day), createMarking(day)])
  );
}
