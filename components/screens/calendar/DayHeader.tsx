import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '~/components/ui/SectionHeader';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { findRelativeDayName, parseDayKey } from '~/lib/calendar/days';

interface DayHeaderProps {
  dayKey: string;
  now: Date;
}

export function DayHeader({ dayKey, now }: DayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const day = parseDayKey(dayKey);
  const dayName = findRelativeDayName(day, now);
  const dateText = formatDate(day, 'longDate');

  return (
    <SectionHeader
      title={dayName ? `${t(`calendar.days.${dayName}`)} · ${dateText}` : dateText}
      color={dayName === 'today' ? 'accent-text' : 'muted'}
      className="pb-3"
    />
  );
}
