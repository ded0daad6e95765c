import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarEvent } from '~/api/model/event';
import { GroupLabel } from '~/components/shared/GroupLabel';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { useStartRecording } from '~/components/shared/useStartRecording';
import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useNow } from '~/hooks/useNow';
import { getEventStatus } from '~/lib/calendar/eventTimes';

interface EventDetailsProps {
  event: CalendarEvent;
  isPending: boolean;
}

export function EventDetails({ event, isPending }: EventDetailsProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const getMemberLabel = useMemberLookup(event.groupId);
  const status = getEventStatus(event, useNow());
  const { startRecording, isStarting } = useStartRecording(event.groupId);

  return (
    <ScreenScrollView>
      <View className="gap-1.5 pb-1">
        <AppText role="heading" variant="title" selectable>
          {event.title}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-2">
          <GroupLabel groupId={event.groupId} />
          {status === 'ongoing' && <Badge tone="success" label={t('calendar.status.ongoing')} />}
          {status === 'ended' && <Badge tone="neutral" label={t('calendar.status.ended')} />}
          {isPending && <PendingBadge />}
        </View>
      </View>
      <ListCard>
        <ListRow
          icon="time"
          title={t('calendar.form.start')}
          value={formatDate(event.startAt, 'weekdayDateTime')}
        />
        <ListRow
          icon="flag"
          title={t('calendar.form.end')}
          value={formatDate(event.endAt, 'weekdayDateTime')}
        />
        <ListRow
          icon="person"
          title={t('calendar.detail.createdBy')}
          value={getMemberLabel(event.createdBy).name}
        />
      </ListCard>
      {event.note ? (
        <>
          <SectionHeader title={t('calendar.form.note')} />
          <Card>
            <AppText selectable>{event.note}</AppText>
          </Card>
        </>
      ) : null}
      <View className="mt-auto pt-3">
        <Button
          icon="mic"
          label={t('calendar.detail.record')}
          isLoading={isStarting}
          onPress={() => startRecording(event.title)}
        />
      </View>
    </ScreenScrollView>
  );
}
