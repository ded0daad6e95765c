import { useEffect, useMemo, useState } from 'react';

import type { DocumentFilter } from '~/api/model/classification';
import type { GroupDocument } from '~/api/model/document';
import { getDocumentsQuery } from '~/api/service/documents';
import { selectRows } from '~/database/evaluateQuery';
import { DOCUMENT_BATCH_SIZE } from '~/lib/search/searchCachedDocuments';

import { useCachedEntities } from './useCachedEntities';
import { DOCUMENT_PAGE_SIZE, useDocumentList } from './useDocumentList';

interface SearchableDocuments {
  /** Newest first. */
  documents: GroupDocument[];
  /** The documents that a listener keeps current. The others may be outdated. */
  currentDocumentIds: Set<string>;
  pendingIds: ReadonlySet<string>;
  isLoading: boolean;
}

/** Returns the first page of the document list, followed by the older documents in the cache. */
export function useSearchableDocuments(
  groupId: string,
  filter: DocumentFilter
): SearchableDocuments {
  const query = useMemo(() => getDocumentsQuery(groupId, filter), [groupId, filter]);
  const { data: listedDocuments, pendingIds, hasMore } = useDocumentList(groupId, filter);
  const cachedDocuments = useCachedEntities(query);
  const [documentCount, setDocumentCount] = useState(DOCUMENT_BATCH_SIZE);

  const currentDocumentIds = useMemo(
    () => new Set(listedDocuments?.map(({ id }) => id)),
    [listedDocuments]
  );
  const allDocuments = useMemo(() => {
    if (listedDocuments && !hasMore) {
      return listedDocuments;
    }
    // A cached document that is missing from the period of the first page was deleted.
    const pageStart = listedDocuments?.[DOCUMENT_PAGE_SIZE - 1]?.createdAt;
    const olderRows = (cachedDocuments ?? [])
      .filter(
        ({ id, createdAt }) => !currentDocumentIds.has(id) && (!pageStart || createdAt <= pageStart)
      )
      .map((entity) => ({ path: entity.id, entity, isPending: false }));
    return [
      ...(listedDocuments ?? []),
      ...selectRows(query, olderRows).map(({ entity }) => entity),
    ];
  }, [query, listedDocuments, hasMore, cachedDocuments, currentDocumentIds]);

  const hasNextBatch = documentCount < allDocuments.length;
  useEffect(() => {
    if (!hasNextBatch) {
      return;
    }
    const timer = setTimeout(() => setDocumentCount(documentCount + DOCUMENT_BATCH_SIZE));
    return () => clearTimeout(timer);
  }, [hasNextBatch, documentCount]);

  const documents = useMemo(
    () => allDocuments.slice(0, documentCount),
    [allDocuments, documentCount]
  );
  return { documents, currentDocumentIds, pendingIds, isLoading: !cachedDocuments || hasNextBatch };
}
