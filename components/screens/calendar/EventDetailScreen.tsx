import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { Screen } from '~/components/ui/Screen';
import { useCalendarEvent } from '~/hooks/useCalendar';
import { useSession } from '~/hooks/useSession';
import type { ScreenProps } from '~/navigation/routes';

import { EventDetails } from './EventDetails';
import { EventOwnerActions } from './EventOwnerActions';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { groupId, eventId } = route.params;
  const { t } = useTranslation();
  const { userId } = useSession();
  const result = useCalendarEvent(groupId, eventId);

  return (
    <Screen>
      <StackHeader
        title={t('calendar.detail.header')}
        right={result.data?.createdBy === userId && <EventOwnerActions event={result.data} />}
      />
      <QueryView result={result}>
        {(event) => <EventDetails event={event} isPending={result.pendingIds.has(eventId)} />}
      </QueryView>
    </Screen>
  );
}
