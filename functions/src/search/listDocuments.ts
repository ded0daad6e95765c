import { getFirestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { DocumentKey } from '~/api/model/document';

import { parseSnapshot } from '../common/entities';
import { getDocumentReference } from '../common/recordingEntities';

/**
 * Reads the fields in `schema` of each document that still exists, in order. Index records outlive
 * a deleted document briefly.
 */
export async function listDocuments<Fields>(
  documentKeys: DocumentKey[],
  schema: z.ZodType<Fields> & Pick<z.ZodObject, 'shape'>
): Promise<Fields[]> {
  if (documentKeys.length === 0) {
    return [];
  }
  const snapshots = await getFirestore().getAll(
    ...documentKeys.map(({ groupId, documentId }) => getDocumentReference(groupId, documentId)),
    { fieldMask: Object.keys(schema.shape) }
  );
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => parseSnapshot(snapshot, schema));
}
