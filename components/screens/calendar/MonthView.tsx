import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '~/components/shared/QueryView';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { FloatingAddButton } from '~/components/ui/FloatingAddButton';
import { ListSkeleton } from '~/components/ui/ListSkeleton';
import { useMonthEntries } from '~/hooks/useCalendar';
import { getDayKey } from '~/lib/calendar/days';

import { EntryList } from './EntryList';
import { MonthGrid } from './MonthGrid';

interface MonthViewProps {
  groupId: string;
  now: Date;
  selectedDay: Date;
  onSelectDay: (day: Date) => void;
  onAddEvent: () => void;
}

export function MonthView({
  groupId,
  now,
  selectedDay,
  onSelectDay,
  onAddEvent,
}: MonthViewProps): ReactElement {
  const { t } = useTranslation();
  const result = useMonthEntries(groupId, selectedDay);
  const entriesByDay = result.data ?? {};
  const selectedDayKey = getDayKey(selectedDay);
  const selectedEntries = entriesByDay[selectedDayKey] ?? [];

  return (
    <>
      <EntryList
        entriesByDay={{ [selectedDayKey]: selectedEntries }}
        pendingIds={result.pendingIds}
        now={now}
        header={
          <View className="pb-3">
            <MonthGrid
              entriesByDay={entriesByDay}
              selectedDay={selectedDay}
              now={now}
              onSelectDay={onSelectDay}
            />
          </View>
        }
        footer={
          <QueryView result={result} skeleton={<ListSkeleton rowCount={2} />}>
            {() =>
              selectedEntries.length === 0 && (
                <Card className="items-center pb-2">
                  <AppText color="muted" className="text-center">
                    {t('calendar.emptyDay')}
                  </AppText>
                  <Button
                    variant="text"
                    label={t('calendar.addOnDay')}
                    onPress={onAddEvent}
                    className="max-w-full"
                  />
                </Card>
              )
            }
          </QueryView>
        }
      />
      <FloatingAddButton label={t('calendar.add')} onPress={onAddEvent} />
    </>
  );
}
