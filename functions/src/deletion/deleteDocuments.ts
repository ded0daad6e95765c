import { forEachAsync } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';

import { documentSchema } from '~/api/model/document';

import type { ObjectStorage } from '../clients/types';
import { listEntities } from '../common/entities';
import { deleteDependentData, deleteDocumentData } from '../recordings/deleteDocument';

const DELETION_CONCURRENCY = 10;

/** Deletes each document that `query` matches, with everything that belongs to it. */
export async function deleteDocuments(query: Query, storage: ObjectStorage): Promise<void> {
  const documents = await listEntities(
    query.select('groupId'),
    documentSchema.pick({ id: true, groupId: true })
  );
  await forEachAsync(
    documents,
    async ({ id, groupId }) => {
      // The next attempt finds a document only while it exists, so its data is deleted before it.
      await deleteDependentData(groupId, id, storage);
      await deleteDocumentData(groupId, id, storage);
    },
    { concurrency: DELETION_CONCURRENCY }
  );
}
