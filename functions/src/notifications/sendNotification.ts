import { addDays } from 'date-fns';
import { compact, uniq } from 'es-toolkit';
import { getFirestore, GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';

import { groupSchema, type Member } from '~/api/model/group';
import type { NotificationKind, NotificationRecord } from '~/api/model/notification';
import { getGroupPath, getUserCollectionPath, getUserPath } from '~/api/model/paths';
import {
  type NotificationPreferences,
  type UserProfile,
  userProfileSchema,
} from '~/api/model/user';

import type { PushMessage, PushSender } from '../clients/types';
import { findEntity, parseSnapshot } from '../common/entities';
import { hashText } from '../common/hashText';
import { findMember, listMembers } from '../common/membership';
import { deleteDevices, listDevices } from './devices';
import { formatPushBody } from './formatPushBody';
import type { OutgoingNotification, PushKind } from './types';

const RECORD_RETENTION_DAYS = 30;

/** Longer than a trigger's retries and than a deadline's lead time, which are 24 hours each. */
const RECEIPT_RETENTION_DAYS = 2;

const PREFERENCE_BY_KIND: Record<PushKind, keyof NotificationPreferences> = {
  minutesReady: 'minutes',
  processingFailed: 'minutes',
  taskAssigned: 'taskAssignments',
  taskDue: 'taskDeadlines',
  eventStarting: 'events',
  noticePosted: 'board',
  pollOpened: 'board',
  commentPosted: 'comments',
  chatMessage: 'chat',
};

/** These report something that happens later than the actor's own action, so the actor gets them. */
const KINDS_SENT_TO_ACTOR: PushKind[] = ['minutesReady', 'processingFailed', 'eventStarting'];

/** Returns the member records of the addressees and the actor, without reading any others. */
async function listInvolvedMembers({
  target: { groupId },
  recipientId,
  actorId,
}: OutgoingNotification): Promise<Member[]> {
  if (recipientId === undefined) {
    return listMembers(groupId);
  }
  const userIds = uniq(compact([recipientId, actorId]));
  return compact(await Promise.all(userIds.map((userId) => findMember(groupId, userId))));
}

/** Returns the profiles of the addressed members who have this kind turned on. */
async function listRecipients(
  { kind, actorId, recipientId }: OutgoingNotification,
  members: Member[]
): Promise<UserProfile[]> {
  const references = members
    .filter(({ userId }) => recipientId === undefined || userId === recipientId)
    .filter(({ userId }) => userId !== actorId || KINDS_SENT_TO_ACTOR.includes(kind))
    .map(({ userId }) => getFirestore().doc(getUserPath(userId)));
  // getAll throws without a reference.
  const snapshots = references.length > 0 ? await getFirestore().getAll(...references) : [];
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => parseSnapshot(snapshot, userProfileSchema))
    .filter((profile) => profile.notificationPreferences[PREFERENCE_BY_KIND[kind]]);
}

/** Commits a batch of creates. Returns `false`, with nothing written, if a document exists. */
async function commitCreates(batch: WriteBatch): Promise<boolean> {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
}

async function storeRecords(
  kind: NotificationKind,
  {
    target,
    occurrenceKey,
    actorId,
    subjectTitle,
    subjectDate = null,
    createdAt,
  }: OutgoingNotification,
  recipients: UserProfile[]
): Promise<void> {
  const recordId = hashText([kind, target.groupId, target.subjectId, occurrenceKey].join('/'));
  const record: Omit<NotificationRecord, 'id'> = {
    ...target,
    kind,
    actorId,
    subjectTitle,
    subjectDate,
    isRead: false,
    createdAt,
    expiresAt: addDays(createdAt, RECORD_RETENTION_DAYS),
  };
  const batch = getFirestore().batch();
  for (const recipient of recipients) {
    const records = getFirestore().collection(getUserCollectionPath(recipient.id, 'notifications'));
    batch.create(records.doc(recordId), record);
  }
  await commitCreates(batch);
}

/** One server-only receipt for all recipients admits one sender. A failure removes it for a retry. */
async function sendPushesOnce(
  { kind, target, occurrenceKey, sharesPush }: OutgoingNotification,
  messages: PushMessage[],
  pushSender: PushSender
): Promise<void> {
  const receiptKey = [kind, target.groupId, sharesPush ? '' : target.subjectId, occurrenceKey];
  const receipt = getFirestore()
    .collection('pushReceipts')
    .doc(hashText(receiptKey.join('/')));
  const expiresAt = addDays(new Date(), RECEIPT_RETENTION_DAYS);
  if (!(await commitCreates(getFirestore().batch().create(receipt, { expiresAt })))) {
    return;
  }
  const { invalidTokens } = await pushSender.sendPushes(messages).catch(async (error: unknown) => {
    await receipt.delete();
    throw error;
  });
  await deleteDevices(invalidTokens);
}

/** Stores a record for each recipient and pushes to their devices. Idempotent. */
export async function sendNotification(
  notification: OutgoingNotification,
  pushSender: PushSender
): Promise<void> {
  const { kind, target, actorId } = notification;
  const [group, members] = await Promise.all([
    findEntity(getGroupPath(target.groupId), groupSchema),
    listInvolvedMembers(notification),
  ]);
  const recipients = await listRecipients(notification, members);
  if (!group || recipients.length === 0) {
    return;
  }
  if (kind !== 'chatMessage') {
    await storeRecords(kind, notification, recipients);
  }

  const actorName = members.find(({ userId }) => userId === actorId)?.displayName;
  const devices = await listDevices(recipients.map(({ id }) => id));
  const messages = recipients.flatMap(({ id, language }) => {
    const body = formatPushBody(notification, actorName, language);
    return devices
      .filter(({ userId }) => userId === id)
      .map(({ token, platform }) => ({ token, platform, title: group.name, body, target }));
  });
  if (messages.length > 0) {
    await sendPushesOnce(notification, messages, pushSender);
  }
}
