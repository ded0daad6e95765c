import type { GroupDocument } from '~/api/model/document';
import type { SearchLine, SearchResult } from '~/api/model/search';

import { createSearchResult } from './createSearchResult';
import { includesAllWords } from './findMatches';
import { normalizeText, splitWords } from './normalizeText';
import { getDocumentLines, joinSearchText } from './searchLines';

/** The first search of a document parses it, so a caller adds this many between renders. */
export const DOCUMENT_BATCH_SIZE = 25;

interface SearchableContent {
  lines: SearchLine[];
  normalizedText: string;
}

/** The query cache keeps the identity of an unchanged document, so each is parsed once. */
const contentByDocument = new WeakMap<GroupDocument, SearchableContent>();

function getSearchableContent(document: GroupDocument): SearchableContent {
  let content = contentByDocument.get(document);
  if (!content) {
    const lines = getDocumentLines(document);
    content = { lines, normalizedText: normalizeText(joinSearchText(document, lines)) };
    contentByDocument.set(document, content);
  }
  return content;
}

/** Returns the first `maxResultCount` of `documents` whose title, body and keywords match. */
export function searchCachedDocuments(
  documents: GroupDocument[],
  query: string,
  maxResultCount: number
): SearchResult[] {
  const words = splitWords(query);
  return documents
    .filter((document) => includesAllWords(getSearchableContent(document).normalizedText, words))
    .slice(0, maxResultCount)
    .map((document) => createSearchResult(document, getSearchableContent(document).lines, query));
}
