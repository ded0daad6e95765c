import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { CalendarEvent } from '~/api/model/event';
import { AppText } from '~/components/ui/AppText';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { getEventStatus, isMultiDayEvent } from '~/lib/calendar/eventTimes';

import { EntryCardLayout } from './EntryCardLayout';
import { RecordEventButton } from './RecordEventButton';

interface EventCardProps {
  event: CalendarEvent;
  now: Date;
  isPending: boolean;
}

export const EventCard = memo(function EventCard({
  event,
  now,
  isPending,
}: EventCardProps): ReactElement {
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const dateStyle = isMultiDayEvent(event) ? 'weekdayDateTime' : 'time';

  return (
    <EntryCardLayout
      kind="event"
      title={
        <AppText variant="rowTitle" numberOfLines={3}>
          {event.title}
        </AppText>
      }
      caption={`${formatDate(event.startAt, dateStyle)} – ${formatDate(event.endAt, dateStyle)}`}
      isPending={isPending}
      onPress={() =>
        navigation.navigate('EventDetail', { groupId: event.groupId, eventId: event.id })
      }
      control={getEventStatus(event, now) !== 'ended' && <RecordEventButton event={event} />}
    />
  );
});
