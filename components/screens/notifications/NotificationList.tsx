import { FlashList } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationRecord } from '~/api/model/notification';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { ListSkeleton } from '~/components/ui/ListSkeleton';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useDayFormatter } from '~/hooks/useDayFormatter';
import { useNow } from '~/hooks/useNow';
import type { PagedQueryResult } from '~/hooks/usePagedQuery';
import { useIsOnline } from '~/hooks/useRuntime';

import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';
import { useOpenNotification } from './useOpenNotification';

/** A string is the heading of a day. */
type ListItem = string | NotificationRecord;

export function NotificationList({
  result,
}: {
  result: PagedQueryResult<NotificationRecord>;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const formatDay = useDayFormatter(useNow());
  const openNotification = useOpenNotification();
  const recordsByDay = groupBy(result.data ?? [], ({ createdAt }) =>
    formatDay(createdAt, 'weekdayDate')
  );
  const items = Object.entries(recordsByDay).flatMap(([day, records]): ListItem[] => [
    day,
    ...records,
  ]);
  const nextPageStatus = isOnline ? (
    <ListSkeleton rowCount={1} />
  ) : (
    <InlineNotice tone="info" message={t('notifications.olderNeedNetwork')} />
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return typeof item === 'string' ? (
      <SectionHeader title={item} className="pb-3" />
    ) : (
      <NotificationRow record={item} onPress={() => openNotification(item)} />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      ListHeaderComponent={<PermissionNotice purpose="pushes" className="mb-3" />}
      ListFooterComponent={result.hasMore ? nextPageStatus : null}
      onEndReached={result.loadMore}
      // By default FlashList would keep a record that arrives at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
