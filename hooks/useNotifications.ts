import { max } from 'date-fns';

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

/** The bell's query is always live, so it can hold newer records than the cached page. */
export function useNotifications(): PagedQueryResult<NotificationRecord> {
  const result = usePagedQuery(getNotificationsQuery(useSession().userId), PAGE_SIZE);
  const pageRecords = result.data ?? [];
  const newestCreatedAt = pageRecords[0]?.createdAt ?? new Date(0);
  const newerRecords = useUnreadNotifications().filter(
    ({ createdAt }) => createdAt > newestCreatedAt
  );
  return newerRecords.length > 0 ? { ...result, data: [...newerRecords, ...pageRecords] } : result;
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
