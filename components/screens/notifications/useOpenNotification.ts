import type { NotificationTarget } from '~/api/model/notificationTarget';
import { useMarkNotificationsRead } from '~/hooks/useNotifications';
import { useServices } from '~/hooks/useRuntime';

import { openTarget, useNavigationContainer } from './targetNavigation';

const SUBJECT_TYPES_WITHOUT_RECORDS: NotificationTarget['subjectType'][] = ['chat', 'recorder'];

/** Returns a function that opens `target`, and marks its notifications as read unless `isRead`. */
export function useOpenNotification(): (target: NotificationTarget & { isRead?: boolean }) => void {
  const { reportError } = useServices();
  const container = useNavigationContainer();
  const markNotificationsRead = useMarkNotificationsRead();

  return (target) => {
    openTarget(container, target);
    if (!target.isRead && !SUBJECT_TYPES_WITHOUT_RECORDS.includes(target.subjectType)) {
      markNotificationsRead(target.subjectId).catch(reportError);
    }
  };
}
