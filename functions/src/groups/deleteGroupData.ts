import { getFirestore } from 'firebase-admin/firestore';

import { getCollectionPath, getGroupPath } from '~/api/model/paths';

import type { ObjectStorage } from '../clients/types';
import { deleteQueryResults } from '../common/bulkWrites';
import { deleteDocuments } from '../deletion/deleteDocuments';
import { getScheduleCollection } from '../notifications/scheduledNotifications';
import { getFormerMembersCollection } from './revokeMembership';

/** Deletes the data and audio of a group that has no members. Idempotent. */
export async function deleteGroupData(groupId: string, storage: ObjectStorage): Promise<void> {
  const firestore = getFirestore();
  const group = firestore.doc(getGroupPath(groupId));

  await deleteDocuments(firestore.collection(getCollectionPath(groupId, 'documents')), storage);
  for (const collection of await group.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  const externalCollections = [
    firestore.collectionGroup('notifications'),
    getScheduleCollection(),
    getFormerMembersCollection(),
  ];
  for (const collection of externalCollections) {
    await deleteQueryResults(collection.where('groupId', '==', groupId));
  }
  // Clients choose group ids. While this record exists, no new group can inherit the old data.
  await group.delete();
}
