import type { DocumentKey } from '~/api/model/document';
import { getDocumentSubcollectionPath } from '~/api/model/paths';
import { documentVersionSchema } from '~/api/model/version';
import { listEntities } from '~/functions/src/common/entities';
import { extractSummary } from '~/lib/editor/content';

import { adminFirestore } from '../../support/admin';

/** Returns the summary of each stored version, oldest first. */
export async function listSummaries({ groupId, documentId }: DocumentKey): Promise<string[]> {
  const query = adminFirestore
    .collection(getDocumentSubcollectionPath(groupId, documentId, 'versions'))
    .orderBy('version');
  return (await listEntities(query, documentVersionSchema)).map(({ body }) => extractSummary(body));
}
