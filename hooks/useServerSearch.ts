import { useEffect, useState } from 'react';

import type { AppError } from '~/api/model/errors';
import {
  searchDocumentsCallable,
  type SearchPage,
  type SearchRequest,
  type SearchResult,
} from '~/api/model/search';
import { findMatches } from '~/lib/search/findMatches';
import { toAppError } from '~/platform/toAppError';

import { useCallable } from './useCallable';
import { useIsOnline } from './useRuntime';

const TYPING_DEBOUNCE_MS = 300;
const SEARCH_TIMEOUT_MS = 30_000;

interface LoadedPages {
  request: SearchRequest;
  page: SearchPage;
}

interface ServerSearch {
  /** Every loaded result with the last cursor, or `null` before the first page. */
  page: SearchPage | null;
  /** The results of `page`, or until then those of the previous query that still match. */
  results: SearchResult[];
  isLoading: boolean;
  error: AppError | null;
  retrySearch: () => void;
}

function selectMatchingResults(
  previous: LoadedPages | undefined,
  request: SearchRequest
): SearchResult[] {
  if (previous?.request.groupId !== request.groupId || previous.request.filter !== request.filter) {
    return [];
  }
  return previous.page.results.filter(
    ({ title, snippet }) =>
      findMatches(`${title}\n${snippet?.text ?? ''}`, request.query).length > 0
  );
}

/** Loads pages until there are `minResultCount` results. `request` must keep its identity. */
export function useServerSearch(request: SearchRequest, minResultCount: number): ServerSearch {
  const searchDocuments = useCallable(searchDocumentsCallable, SEARCH_TIMEOUT_MS);
  const isOnline = useIsOnline();
  const [loaded, setLoaded] = useState<LoadedPages>();
  const [failure, setFailure] = useState<{ request: SearchRequest; error: AppError }>();

  const page = loaded?.request === request ? loaded.page : null;
  const error = isOnline && failure?.request === request ? failure.error : null;
  const needsPage =
    page === null || (page.nextCursor !== null && page.results.length < minResultCount);
  const isLoading = isOnline && needsPage && error === null;

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    let isCurrent = true;

    async function loadNextPage(): Promise<void> {
      try {
        const nextPage = await searchDocuments({ ...request, cursor: page?.nextCursor ?? null });
        const results = [...(page?.results ?? []), ...nextPage.results];
        if (isCurrent) {
          setLoaded({ request, page: { ...nextPage, results } });
        }
      } catch (cause) {
        if (isCurrent) {
          setFailure({ request, error: toAppError(cause) });
        }
      }
    }

    const timer = setTimeout(() => void loadNextPage(), page ? 0 : TYPING_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isLoading, request, page, searchDocuments]);

  return {
    page,
    results: page?.results ?? selectMatchingResults(loaded, request),
    isLoading,
    error,
    retrySearch: () => setFailure(undefined),
  };
}
