import { getFirestore } from 'firebase-admin/firestore';

import {
  matchesNotificationFilter,
  type NotificationFilter,
  notificationRecordSchema,
} from '~/api/model/notification';
import { getUserCollectionPath } from '~/api/model/paths';

import { listEntities } from '../common/entities';

export async function markNotificationsRead(
  filter: NotificationFilter,
  userId: string
): Promise<void> {
  const collection = getFirestore().collection(getUserCollectionPath(userId, 'notifications'));
  const query =
    filter.subjectId === null
      ? collection.where('isRead', '==', false)
      : collection.where('subjectId', '==', filter.subjectId);

  await getFirestore().runTransaction(async (transaction) => {
    for (const record of await listEntities(query, notificationRecordSchema, transaction)) {
      if (!record.isRead && matchesNotificationFilter(record, filter)) {
        transaction.update(collection.doc(record.id), { isRead: true });
      }
    }
  });
}
