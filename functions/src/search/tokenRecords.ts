import { type DocumentReference, FieldPath, Filter } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { GroupDocument } from '~/api/model/document';
import { idSchema } from '~/api/model/fields';
import type { searchDocumentsCallable } from '~/api/model/search';
import type { TranscriptPage } from '~/api/model/transcript';
import { getDocumentLines, getTranscriptLines, joinSearchText } from '~/lib/search/searchLines';

import type { RequestOf } from '../common/createCallable';
import { listEntities } from '../common/entities';
import { getPassagesCollection } from './passages';
import { createQueryTokens, createTokens } from './tokens';

/** Stays within Firestore's 40,000 index entries a document, even at two entries a token. */
export const MAX_TOKEN_COUNT = 18_000;

/** Later than any Firestore timestamp. */
const SORT_KEY_ORIGIN_MS = Date.UTC(10_000, 0);
const SORT_KEY_LENGTH = 15;

/**
 * The keyword index of one document, in `passages`. Its sets are maps, because Firestore allows one
 * `array-contains` filter a query, but merges many equality filters without a composite index.
 * The stored record has `pendingSince` from a change of the document until its indexing is complete.
 */
interface TokenRecord {
  documentId: string;
  projectId: string | null;
  tagIds: Record<string, true>;
  tokens: Record<string, true>;
  /** `true` above `MAX_TOKEN_COUNT`: `tokens` is empty, and every query verifies the document. */
  hasTokenOverflow: boolean;
  transcriptPageCount: number;
}

const candidateSchema = z.object({
  id: z.string(),
  documentId: idSchema,
  transcriptPageCount: z.int(),
});
export type Candidate = z.infer<typeof candidateSchema>;

function createKeySet(keys: string[]): Record<string, true> {
  return Object.fromEntries(keys.map((key) => [key, true]));
}

/** Merged equality filters return ascending ids, so an id starts with a key that sorts newest first. */
function getSortKey(timeMs: number): string {
  return String(SORT_KEY_ORIGIN_MS - timeMs).padStart(SORT_KEY_LENGTH, '0');
}

export function getTokenRecordReference({
  groupId,
  id,
  createdAt,
}: Pick<GroupDocument, 'groupId' | 'id' | 'createdAt'>): DocumentReference {
  return getPassagesCollection(groupId).doc(`${getSortKey(createdAt.getTime())}-${id}`);
}

export function createTokenRecord(document: GroupDocument, pages: TranscriptPage[]): TokenRecord {
  const segments = pages.flatMap((page) => page.segments);
  const lines = [...getDocumentLines(document), ...getTranscriptLines(document, segments)];
  const tokens = createTokens(joinSearchText(document, lines));
  const hasTokenOverflow = tokens.length > MAX_TOKEN_COUNT;
  return {
    documentId: document.id,
    projectId: document.projectId,
    tagIds: createKeySet(document.tagIds),
    tokens: createKeySet(hasTokenOverflow ? [] : tokens),
    hasTokenOverflow,
    transcriptPageCount: pages.length,
  };
}

function createKeyFilter(field: 'tokens' | 'tagIds', key: string): Filter {
  return Filter.where(new FieldPath(field, key), '==', true);
}

/** Returns the documents after `cursor` that pass `filter` and may match `query`, newest first. */
export function listCandidates(
  { groupId, query, filter, cursor }: RequestOf<typeof searchDocumentsCallable>,
  limit: number
): Promise<Candidate[]> {
  const { projectId, tagId, dateRange } = filter;
  const tokenFilters = createQueryTokens(query).map((token) => createKeyFilter('tokens', token));
  let records = getPassagesCollection(groupId).where(
    Filter.or(Filter.and(...tokenFilters), Filter.where('hasTokenOverflow', '==', true))
  );
  if (projectId !== null) {
    records = records.where('projectId', '==', projectId);
  }
  if (tagId !== null) {
    records = records.where(createKeyFilter('tagIds', tagId));
  }

  // The sort key of the previous millisecond follows every id of a time.
  const startId = cursor ?? (dateRange && getSortKey(dateRange.endAt.getTime() - 1));
  records = records.orderBy(FieldPath.documentId());
  if (startId !== null) {
    records = records.startAfter(startId);
  }
  if (dateRange !== null) {
    records = records.endBefore(getSortKey(dateRange.startAt.getTime() - 1));
  }
  return listEntities(
    records.select('documentId', 'transcriptPageCount').limit(limit),
    candidateSchema
  );
}
