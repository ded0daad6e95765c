import {
  type DocumentLink,
  documentLinkSchema,
  MAX_RELATED_DOCUMENT_COUNT,
} from '~/api/model/link';
import { getDocumentSubcollectionPath } from '~/api/model/paths';
import type { QueryDefinition } from '~/database/query';

export function getLinksQuery(groupId: string, documentId: string): QueryDefinition<DocumentLink> {
  return {
    collectionPath: getDocumentSubcollectionPath(groupId, documentId, 'links'),
    orderBy: [['score', 'desc']],
    limit: MAX_RELATED_DOCUMENT_COUNT,
    schema: documentLinkSchema,
  };
}
