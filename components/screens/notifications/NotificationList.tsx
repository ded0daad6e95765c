import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationRecord } from '~/api/model/notification';
import { NextPageStatus } from '~/components/shared/NextPageStatus';
import { RecyclingList } from '~/components/ui/RecyclingList';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useDayFormatter } from '~/hooks/useDayFormatter';
import { useNow } from '~/hooks/useNow';
import type { PagedQueryResult } from '~/hooks/usePagedQuery';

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
  const formatDay = useDayFormatter(useNow());
  const openNotification = useOpenNotification();
  const recordsByDay = groupBy(result.data ?? [], ({ createdAt }) =>
    formatDay(createdAt, 'weekdayDate')
  );
  const items = Object.entries(recordsByDay).flatMap(([day, records]): ListItem[] => [
    day,
    ...records,
  ]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return typeof item === 'string' ? (
      <SectionHeader title={item} className="pb-3" />
    ) : (
      <NotificationRow record={item} onPress={() => openNotification(item)} />
    );
  }

  return (
    <RecyclingList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      ListHeaderComponent={<PermissionNotice purpose="pushes" className="mb-3" />}
      ListFooterComponent={
        <NextPageStatus result={result} offlineMessage={t('notifications.olderNeedNetwork')} />
      }
      onEndReached={result.loadMore}
      // By default FlashList would keep a record that arrives at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
