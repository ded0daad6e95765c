import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { FloatingAddButton } from '~/components/ui/FloatingAddButton';
import { StateView } from '~/components/ui/StateView';
import { useAgendaEntries } from '~/hooks/useCalendar';

import { EntryList } from './EntryList';

interface AgendaViewProps {
  groupId: string;
  now: Date;
  onAddEvent: () => void;
}

export function AgendaView({ groupId, now, onAddEvent }: AgendaViewProps): ReactElement {
  const { t } = useTranslation();
  const result = useAgendaEntries(groupId, now);

  if (result.data && Object.keys(result.data).length === 0) {
    return (
      <StateView
        illustration="calendar"
        title={t('calendar.emptyAgenda.title')}
        description={t('calendar.emptyAgenda.description')}
        primaryAction={{ label: t('calendar.add'), icon: 'add', onPress: onAddEvent }}
      />
    );
  }
  return (
    <>
      <QueryView result={result}>
        {(entriesByDay) => (
          <EntryList entriesByDay={entriesByDay} pendingIds={result.pendingIds} now={now} />
        )}
      </QueryView>
      <FloatingAddButton label={t('calendar.add')} onPress={onAddEvent} />
    </>
  );
}
