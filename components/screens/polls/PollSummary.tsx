import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Poll } from '~/api/model/poll';
import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useNow } from '~/hooks/useNow';
import { findRelativeDayName } from '~/lib/calendar/days';

interface PollSummaryProps {
  poll: Poll;
  isClosed: boolean;
  isPending: boolean;
}

/** A line such as "Poll · choose one · closes tomorrow 18:00". */
export function PollSummary({
  poll: { multi, closesAt },
  isClosed,
  isPending,
}: PollSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const dayName = findRelativeDayName(closesAt, useNow());
  const summary = compact([
    t('board.kinds.poll'),
    !isClosed && t(multi ? 'board.poll.multi' : 'board.poll.single'),
    t(isClosed ? 'board.poll.closedAt' : 'board.poll.closesAt', {
      day: dayName ? t(`board.poll.days.${dayName}`) : formatDate(closesAt, 'date'),
      time: formatDate(closesAt, 'time'),
    }),
  ]).join(' · ');

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {isClosed && <Badge tone="neutral" icon="lock-closed" label={t('board.poll.closed')} />}
      <AppText variant="caption" color="muted" className="shrink">
        {summary}
      </AppText>
      {isPending && <PendingBadge />}
    </View>
  );
}
