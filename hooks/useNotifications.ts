import { max } from 'date-fns';
import { orderBy, unionBy } from 'es-toolkit';

import { matchesNotificationFilter, type NotificationRecord } from '~/api/model/notification';
import {
  getNotificationsQuery,
  getUnreadNotificationsQuery,
  markNotificationsReadMutation,
} from '~/api/service/notifications';

import { type PagedQueryResult, usePagedQuery } from './usePagedQuery';
import { useQuery } from './useQuery';
import { useSession } from './useSession';

const PAGE_SIZE = 30;

/** Until the server answers, `data` adds the bell's unread records to the cached page. */
export function useNotifications(): PagedQueryResult<NotificationRecord> {
  const result = usePagedQuery(getNotificationsQuery(useSession().userId), PAGE_SIZE);
  const unreadRecords = useUnreadNotifications();
  if (result.isSynced || unreadRecords.length === 0) {
    return result;
  }
  const records = unionBy(unreadRecords, result.data ?? [], ({ id }) => id);
  return { ...result, data: orderBy(records, ['createdAt'], ['desc']) };
}

export function useUnreadNotifications(): NotificationRecord[] {
  return useQuery(getUnreadNotificationsQuery(useSession().userId)).data ?? [];
}

/** Returns a function that marks one subject's notifications as read, or all of them for `null`. */
export function useMarkNotificationsRead(): (subjectId: string | null) => Promise<void> {
  const { userId, outbox } = useSession();
  const unreadRecords = useUnreadNotifications();

  return (subjectId) => {
    // The device's clock can be behind the server's.
    const maxCreatedAt = max([new Date(), ...unreadRecords.map(({ createdAt }) => createdAt)]);
    const filter = { subjectId, maxCreatedAt };
    const recordIds = unreadRecords
      .filter((record) => matchesNotificationFilter(record, filter))
      .map(({ id }) => id);
    return outbox.enqueueMutation(markNotificationsReadMutation, { userId, filter, recordIds });
  };
}
