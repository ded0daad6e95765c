import { getFirestore } from 'firebase-admin/firestore';

import type { NotificationTarget } from '~/api/model/notificationTarget';

import { deleteReferences } from '../common/bulkWrites';

/** Deletes every user's records about a deleted subject, because they hold a copy of its title. */
export async function deleteNotifications({
  groupId,
  subjectType,
  subjectId,
}: NotificationTarget): Promise<void> {
  const { docs } = await getFirestore()
    .collectionGroup('notifications')
    .where('subjectId', '==', subjectId)
    .get();
  // Clients choose ids, so another group or collection can use the same one.
  const records = docs.filter(
    (record) => record.get('groupId') === groupId && record.get('subjectType') === subjectType
  );
  await deleteReferences(records.map(({ ref }) => ref));
}
