import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/ui/Screen';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useNow } from '~/hooks/useNow';
import type { GroupTabProps } from '~/navigation/routes';

import { AgendaView } from './AgendaView';
import { MonthView } from './MonthView';

type ViewName = 'month' | 'agenda';

const VIEW_NAMES: ViewName[] = ['month', 'agenda'];

export function CalendarScreen({ groupId }: GroupTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [viewName, setViewName] = useState<ViewName>('month');
  // Until the user chooses a day, the selection follows today across midnight.
  const [chosenDay, setChosenDay] = useState<Date>();
  const selectedDay = chosenDay ?? now;

  function addEvent(day: Date): void {
    navigation.navigate('EditEvent', { groupId, dayMs: day.getTime() });
  }

  return (
    <Screen edges={[]}>
      <SegmentedControl
        options={VIEW_NAMES.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
        value={viewName}
        onChange={setViewName}
        className="mx-4 mb-1 mt-2"
      />
      {viewName === 'month' ? (
        <MonthView
          groupId={groupId}
          now={now}
          selectedDay={selectedDay}
          onSelectDay={setChosenDay}
          onAddEvent={() => addEvent(selectedDay)}
        />
      ) : (
        <AgendaView groupId={groupId} now={now} onAddEvent={() => addEvent(now)} />
      )}
    </Screen>
  );
}
