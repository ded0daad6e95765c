import { getUserCollectionPath } from '~/api/model/paths';

import { adminFirestore } from './admin';
import { createNotificationFields } from './createNotificationFields';

export async function writeNotificationRecord(userId, overrides) {
  await adminFirestore
    .collection(getUserCollectionPath(userId, 'notifications'))
    .add(createNotificationFields(overrides));
}
