import { useMemo } from 'react';

import type { TranscriptSegment } from '~/api/model/transcript';
import { getTranscriptQuery } from '~/api/service/transcripts';

import { type QueryResult, useQuery } from './useQuery';

/** Returns every segment in order. A `documentId` of `null` starts no query. */
export function useTranscript(
  groupId: string,
  documentId: string | null
): QueryResult<TranscriptSegment[]> {
  const pages = useQuery(documentId === null ? null : getTranscriptQuery(groupId, documentId));
  return useMemo(
    () => ({ ...pages, data: pages.data?.flatMap(({ segments }) => segments) }),
    [pages]
  );
}
