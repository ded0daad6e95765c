import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupDocument } from '~/api/model/document';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { ListSkeleton } from '~/components/ui/ListSkeleton';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useTaskTallies } from '~/hooks/useDocumentList';
import type { PagedQueryResult } from '~/hooks/usePagedQuery';
import { useIsOnline } from '~/hooks/useRuntime';
import { useSession } from '~/hooks/useSession';
import { createListItems, type DocumentListItem } from '~/lib/documents/createListItems';

import { DocumentRow } from './DocumentRow';
import { useToday } from './useToday';

interface DocumentListProps {
  groupId: string;
  result: PagedQueryResult<GroupDocument>;
  header: ReactElement | null;
}

function NextPageStatus({
  result: { hasMore, error },
}: Pick<DocumentListProps, 'result'>): ReactElement | null {
  const { t } = useTranslation();
  const { queryCache } = useSession();
  const isOnline = useIsOnline();

  if (error) {
    const action = { label: t('common.retry'), onPress: () => queryCache.retryFailedQueries() };
    return <InlineNotice tone="error" message={t(`errors.${error.code}`)} action={action} />;
  }
  if (!hasMore) {
    return null;
  }
  return isOnline ? (
    <ListSkeleton rowCount={1} />
  ) : (
    <InlineNotice tone="info" message={t('documents.olderNeedNetwork')} />
  );
}

export function DocumentList({ groupId, result, header }: DocumentListProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = useToday();
  const taskTallies = useTaskTallies(groupId);
  const { data: documents, pendingIds, loadMore } = result;
  const items = useMemo(() => createListItems(documents ?? [], today), [documents, today]);

  function renderItem({ item }: { item: DocumentListItem }): ReactElement {
    if (item.kind === 'period') {
      const title =
        item.name === 'month'
          ? formatDate(item.startAt, 'month')
          : t(`documents.periods.${item.name}`);
      return <SectionHeader title={title} className="pb-3" />;
    }
    const { document } = item;
    return (
      <DocumentRow
        document={document}
        isPending={pendingIds.has(document.id)}
        taskTally={taskTallies.get(document.id)}
      />
    );
  }

  return (
    <FlashList
      testID="document-list"
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageStatus result={result} />}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      // By default FlashList would keep a document that arrives at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
