import { compact, takeWhile } from 'es-toolkit';

import { documentSchema, type GroupDocument } from '~/api/model/document';
import type {
  searchDocumentsCallable,
  SearchLine,
  SearchPage,
  SearchResult,
} from '~/api/model/search';
import { createSearchResult } from '~/lib/search/createSearchResult';
import { includesAllWords } from '~/lib/search/findMatches';
import { normalizeText, splitWords } from '~/lib/search/normalizeText';
import { getDocumentLines, getTranscriptLines, joinSearchText } from '~/lib/search/searchLines';

import type { RequestOf } from '../common/createCallable';
import { requireMember } from '../common/membership';
import { enforceRateLimit } from '../common/rateLimit';
import { listSegments } from '../transcripts/transcriptPages';
import { listDocuments } from './listDocuments';
import { type Candidate, listCandidates } from './tokenRecords';

const MAX_PAGE_READ_COUNT = 200;
const MAX_PAGE_CANDIDATE_COUNT = 20;

/** The member record, the rate limit counter and the token records. */
const FIXED_READ_COUNT = 2 + MAX_PAGE_CANDIDATE_COUNT;

/** Returns the leading candidates whose documents and transcripts fit in the page's reads. */
function limitByReadCount(candidates: Candidate[]): Candidate[] {
  let readCount = FIXED_READ_COUNT;
  return takeWhile(candidates, ({ transcriptPageCount }, index) => {
    readCount += 1 + transcriptPageCount;
    return index === 0 || readCount <= MAX_PAGE_READ_COUNT;
  });
}

function matchesQuery(document: GroupDocument, lines: SearchLine[], query: string): boolean {
  return includesAllWords(normalizeText(joinSearchText(document, lines)), splitWords(query));
}

/** Reads the transcript only when the title, body and keywords do not match by themselves. */
async function verifyCandidate(
  document: GroupDocument,
  query: string
): Promise<SearchResult | null> {
  const documentLines = getDocumentLines(document);
  if (matchesQuery(document, documentLines, query)) {
    return createSearchResult(document, documentLines, query);
  }
  const segments = document.segmentCount ? await listSegments(document.groupId, document.id) : [];
  const transcriptLines = getTranscriptLines(document, segments);
  return matchesQuery(document, [...documentLines, ...transcriptLines], query)
    ? createSearchResult(document, transcriptLines, query)
    : null;
}

/** The index only selects candidates. Results come from the current document and transcript. */
export async function searchDocuments(
  request: RequestOf<typeof searchDocumentsCallable>,
  userId: string
): Promise<SearchPage> {
  const { groupId, query } = request;
  await Promise.all([requireMember(groupId, userId), enforceRateLimit('search', userId)]);

  const candidates = await listCandidates(request, MAX_PAGE_CANDIDATE_COUNT);
  const pageCandidates = limitByReadCount(candidates);
  const documents = await listDocuments(
    pageCandidates.map(({ documentId }) => ({ groupId, documentId })),
    documentSchema
  );
  const results = await Promise.all(documents.map((document) => verifyCandidate(document, query)));

  const hasNextPage =
    candidates.length === MAX_PAGE_CANDIDATE_COUNT || pageCandidates.length < candidates.length;
  return {
    results: compact(results),
    nextCursor: hasNextPage ? (pageCandidates.at(-1)?.id ?? null) : null,
  };
}
