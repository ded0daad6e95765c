import { addDays } from 'date-fns';

/** Returns the stored fields of an unread notice, with `overrides` applied. */
export function createNotificationFields(overrides = {}) {
  return {
    kind: 'noticePosted',
    subjectType: 'post',
    groupId: 'team',
    subjectId: 'post-1',
    actorId: null,
    subjectTitle: 'Office move',
    subjectDate: null,
    isRead: false,
    createdAt: new Date(),
    expiresAt: addDays(new Date(), 30),
    ...overrides,
  };
}
