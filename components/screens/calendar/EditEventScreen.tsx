import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { Screen } from '~/components/ui/Screen';
import { useCalendarEvent, useEventMutations } from '~/hooks/useCalendar';
import { useGeneratedId } from '~/hooks/useGeneratedId';
import { useLastPresentValue } from '~/hooks/useLastPresentValue';
import { useNow } from '~/hooks/useNow';
import { useSession } from '~/hooks/useSession';
import { getDefaultEventTimes } from '~/lib/calendar/eventTimes';
import type { ScreenProps } from '~/navigation/routes';

import { EventForm } from './EventForm';

function NewEventForm({ groupId, dayMs }: { groupId: string; dayMs?: number }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { createEvent } = useEventMutations();
  const id = useGeneratedId();
  const now = useNow();
  const times = getDefaultEventTimes(new Date(dayMs ?? now), now);

  return (
    <EventForm
      title={t('calendar.form.newHeader')}
      initialEvent={{ ...times, id, groupId, title: '', note: null, createdBy: userId }}
      onSave={createEvent}
    />
  );
}

function ExistingEventForm({
  groupId,
  eventId,
}: {
  groupId: string;
  eventId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { updateEvent } = useEventMutations();
  const result = useCalendarEvent(groupId, eventId);
  // The form keeps its text when the event is deleted on another device.
  const event = useLastPresentValue(result.data);
  const title = t('calendar.form.editHeader');

  if (event) {
    return <EventForm title={title} initialEvent={event} onSave={updateEvent} />;
  }
  return (
    <Screen>
      <StackHeader title={title} />
      <QueryView result={result}>{() => null}</QueryView>
    </Screen>
  );
}

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactElement {
  const { groupId, eventId, dayMs } = route.params;
  return eventId ? (
    <ExistingEventForm groupId={groupId} eventId={eventId} />
  ) : (
    <NewEventForm groupId={groupId} dayMs={dayMs} />
  );
}
