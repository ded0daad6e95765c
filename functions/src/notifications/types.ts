import type { NotificationKind } from '~/api/model/notification';
import type { NotificationTarget } from '~/api/model/notificationTarget';

export type PushKind = NotificationKind | 'chatMessage';

/** What `sendNotification` delivers. `notificationRecordSchema` describes the shared fields. */
export interface OutgoingNotification {
  kind: PushKind;
  target: NotificationTarget;
  actorId: string | null;
  /** Without it, every member is a recipient. */
  recipientId?: string;
  subjectTitle: string;
  /** `true` keeps `subjectTitle` out of the push, which passes through Apple or Google. */
  isTitleFromTranscript?: boolean;
  subjectDate?: Date | null;
  createdAt: Date;
  /** Distinguishes notifications of one kind and target. Without it, the target notifies once. */
  occurrenceKey?: string;
  /** `true` sends one push for all targets in the group that have the same `occurrenceKey`. */
  sharesPush?: boolean;
}
