import type { SearchPage, SearchResult } from '~/api/model/search';

/** Returns whether the server, which pages newest first, has searched past `result`. */
function coversResult({ results, nextCursor }: SearchPage, result: SearchResult): boolean {
  const oldestResult = results.at(-1);
  return (
    nextCursor === null || (oldestResult !== undefined && result.createdAt > oldestResult.createdAt)
  );
}

/**
 * Removes each cached result that the server no longer finds, because its document was edited or
 * deleted. Those in `currentDocumentIds` stay, since they can be newer than the server's index.
 */
export function removeStaleResults(
  cachedResults: SearchResult[],
  serverPage: SearchPage | null,
  currentDocumentIds: Set<string>
): SearchResult[] {
  if (serverPage === null) {
    return cachedResults;
  }
  const confirmedIds = new Set(serverPage.results.map(({ documentId }) => documentId));
  return cachedResults.filter(
    (result) =>
      currentDocumentIds.has(result.documentId) ||
      confirmedIds.has(result.documentId) ||
      !coversResult(serverPage, result)
  );
}
