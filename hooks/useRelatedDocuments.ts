import type { GroupDocument } from '~/api/model/document';
import { getDocumentQuery } from '~/api/service/documents';
import { getLinksQuery } from '~/api/service/links';

import { useQueries, useQuery } from './useQuery';

/** Returns the linked documents that have loaded, most similar first. */
export function useRelatedDocuments(groupId: string, documentId: string): GroupDocument[] {
  const { data: links = [] } = useQuery(getLinksQuery(groupId, documentId));
  return useQueries(links.map(({ toId }) => getDocumentQuery(groupId, toId))).data ?? [];
}
