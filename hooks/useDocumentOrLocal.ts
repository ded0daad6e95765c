import type { GroupDocument } from '~/api/model/document';
import { getDocumentQuery } from '~/api/service/documents';

import { useLocalDocuments } from './useLocalDocuments';
import { type QueryResult, useEntity } from './useQuery';

/** Returns the server's document, or the pending one of a recording that is only on this phone. */
export function useDocumentOrLocal(
  groupId: string,
  documentId: string
): QueryResult<GroupDocument | null> {
  const result = useEntity(getDocumentQuery(groupId, documentId));
  const localDocument = useLocalDocuments(groupId).find(({ id }) => id === documentId);
  return result.data || !localDocument
    ? result
    : { ...result, data: localDocument, pendingIds: new Set([documentId]) };
}
