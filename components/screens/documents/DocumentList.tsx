import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupDocument } from '~/api/model/document';
import { NextPageStatus } from '~/components/shared/NextPageStatus';
import { RecyclingList } from '~/components/ui/RecyclingList';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useTaskTallies } from '~/hooks/useDocumentList';
import type { PagedQueryResult } from '~/hooks/usePagedQuery';
import { createListItems, type DocumentListItem } from '~/lib/documents/createListItems';

import { DocumentRow } from './DocumentRow';
import { useToday } from './useToday';

interface DocumentListProps {
  groupId: string;
  result: PagedQueryResult<GroupDocument>;
  header: ReactElement | null;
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
    <RecyclingList
      testID="document-list"
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={
        <NextPageStatus result={result} offlineMessage={t('documents.olderNeedNetwork')} />
      }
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
