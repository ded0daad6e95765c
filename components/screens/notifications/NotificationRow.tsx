import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NotificationKind, NotificationRecord } from '~/api/model/notification';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { ColorDot } from '~/components/ui/ColorDot';
import type { IconName } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useGroup } from '~/hooks/useGroups';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  minutesReady: 'document-text',
  processingFailed: 'alert-circle',
  taskAssigned: 'checkbox',
  taskDue: 'alarm',
  eventStarting: 'calendar',
  noticePosted: 'megaphone',
  pollOpened: 'stats-chart',
  commentPosted: 'chatbox',
};

interface NotificationRowProps {
  record: NotificationRecord;
  onPress: () => void;
}

export function NotificationRow({ record, onPress }: NotificationRowProps): ReactElement {
  const { kind, groupId, actorId, subjectDate, isRead } = record;
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const isLargeText = useIsLargeText();
  const getMemberLabel = useMemberLookup(groupId);
  const { data: group } = useGroup(groupId);

  const headlineKey = kind === 'taskAssigned' && actorId === null ? 'taskExtracted' : kind;
  const headline = t(`notifications.kinds.${headlineKey}`, { name: getMemberLabel(actorId).name });
  const title = record.subjectTitle || t('documentDetail.untitled');
  const dateText =
    subjectDate &&
    t(record.subjectType === 'event' ? 'notifications.startAt' : 'notifications.dueAt', {
      date: formatDate(subjectDate, 'weekdayDateTime'),
    });
  const origin = compact([group?.name, formatDate(record.createdAt, 'time')]).join(' · ');
  const label = compact([
    !isRead && t('notifications.unread'),
    headline,
    title,
    dateText,
    origin,
  ]).join(', ');

  return (
    <Card aria-label={label} onPress={onPress} className="mb-3 flex-row items-start gap-3">
      {!isLargeText && <IconTile icon={KIND_ICONS[kind]} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText
            variant="caption"
            weight="medium"
            color={isRead ? 'muted' : 'accent-text'}
            className="flex-1">
            {headline}
          </AppText>
          {!isRead && <ColorDot color="accent" />}
        </View>
        <AppText variant="rowTitle" weight={isRead ? 'regular' : 'semibold'} numberOfLines={3}>
          {title}
        </AppText>
        {dateText && <AppText variant="caption">{dateText}</AppText>}
        <AppText variant="caption" color="muted">
          {origin}
        </AppText>
      </View>
    </Card>
  );
}
