import { difference, union, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { AppError } from '~/api/model/errors';
import type { SearchRequest, SearchResult } from '~/api/model/search';
import { getDocumentQuery } from '~/api/service/documents';
import { removeStaleResults } from '~/lib/search/removeStaleResults';
import { searchCachedDocuments } from '~/lib/search/searchCachedDocuments';

import { useQueries } from './useQuery';
import { useSearchableDocuments } from './useSearchableDocuments';
import { useServerSearch } from './useServerSearch';
import { useStableValue } from './useStableValue';

const PAGE_RESULT_COUNT = 20;

interface DocumentSearch {
  /** Cached matches, then those that only the server found, so a server page moves no row. */
  results: SearchResult[];
  pendingIds: ReadonlySet<string>;
  isLoading: boolean;
  /** `true` once `results` holds every match in the group. */
  isComplete: boolean;
  error: AppError | null;
  retrySearch: () => void;
  loadMore: () => void;
  /** Removes the document from `results` if it is deleted. Call it when the user opens one. */
  watchDocument: (documentId: string) => void;
}

function useDeletedIds(groupId: string, documentIds: string[]): string[] {
  const { data = [], isSynced } = useQueries(
    documentIds.map((id) => getDocumentQuery(groupId, id))
  );
  const existingIds = data.map(({ id }) => id);
  return isSynced ? difference(documentIds, existingIds) : [];
}

export function useDocumentSearch({
  groupId,
  query,
  filter: latestFilter,
}: SearchRequest): DocumentSearch {
  const filter = useStableValue(latestFilter);
  const request = useMemo(() => ({ groupId, query, filter }), [groupId, query, filter]);
  const [paging, setPaging] = useState({ request, resultCount: PAGE_RESULT_COUNT });
  const resultCount = paging.request === request ? paging.resultCount : PAGE_RESULT_COUNT;
  const [watchedIds, setWatchedIds] = useState<string[]>([]);
  const deletedIds = useDeletedIds(groupId, watchedIds);

  const cache = useSearchableDocuments(groupId, filter);
  const server = useServerSearch(request, resultCount);
  const cachedResults = useMemo(
    () => searchCachedDocuments(cache.documents, query, resultCount),
    [cache.documents, query, resultCount]
  );
  const hasMoreCachedResults = cachedResults.length === resultCount;
  const results = [
    ...removeStaleResults(cachedResults, server.page, cache.currentDocumentIds),
    ...(hasMoreCachedResults || cache.isLoading ? [] : server.results),
  ];
  const hasMoreServerResults = Boolean(server.page?.nextCursor) && !server.isLoading;

  return {
    results: uniqBy(results, ({ documentId }) => documentId).filter(
      ({ documentId }) => !deletedIds.includes(documentId)
    ),
    pendingIds: cache.pendingIds,
    isLoading: cache.isLoading || server.isLoading,
    isComplete: !cache.isLoading && !hasMoreCachedResults && server.page?.nextCursor === null,
    error: server.error,
    retrySearch: server.retrySearch,
    loadMore() {
      if (hasMoreCachedResults || hasMoreServerResults) {
        setPaging({
          request,
          resultCount: Math.max(resultCount, server.results.length) + PAGE_RESULT_COUNT,
        });
      }
    },
    watchDocument: (documentId) => setWatchedIds((ids) => union(ids, [documentId])),
  };
}
