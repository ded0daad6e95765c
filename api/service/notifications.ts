import { z } from 'zod';

import { idSchema } from '~/api/model/fields';
import {
  markNotificationsReadCallable,
  notificationFilterSchema,
  type NotificationRecord,
  notificationRecordSchema,
} from '~/api/model/notification';
import { getUserCollectionPath } from '~/api/model/paths';
import { defineMutation } from '~/database/mutation';
import type { QueryDefinition } from '~/database/query';
import { invokeCallable } from '~/platform/backend';

/** One more than the badge can show. */
const MAX_UNREAD_COUNT = 100;

/** Newest first. */
export function getNotificationsQuery(userId: string): QueryDefinition<NotificationRecord> {
  return {
    collectionPath: getUserCollectionPath(userId, 'notifications'),
    orderBy: [['createdAt', 'desc']],
    schema: notificationRecordSchema,
  };
}

export function getUnreadNotificationsQuery(userId: string): QueryDefinition<NotificationRecord> {
  return {
    ...getNotificationsQuery(userId),
    filters: [['isRead', '==', false]],
    limit: MAX_UNREAD_COUNT,
  };
}

/** `recordIds` lists the loaded records that match `filter`, which show as read at once. */
export const markNotificationsReadMutation = defineMutation({
  name: 'markNotificationsRead',
  payloadSchema: z.object({
    userId: idSchema,
    filter: notificationFilterSchema,
    recordIds: z.array(idSchema),
  }),
  getOrderingKey: ({ userId }) => getUserCollectionPath(userId, 'notifications'),
  getLocalChanges: ({ userId, recordIds }) =>
    recordIds.map((recordId) => ({
      kind: 'update',
      path: `${getUserCollectionPath(userId, 'notifications')}/${recordId}`,
      fields: { isRead: true },
    })),
  getUserText: () => '',
  sendMutation: (backend, { filter }) =>
    invokeCallable(backend, markNotificationsReadCallable, filter),
});
