import { isEqual } from 'es-toolkit';
import type { DocumentSnapshot, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';

import { calendarEventSchema } from '~/api/model/event';
import { groupKeySchema } from '~/api/model/group';
import type { NotificationTarget } from '~/api/model/notificationTarget';
import { recordingSchema } from '~/api/model/recording';
import { taskSchema } from '~/api/model/task';

import type { PushSender } from '../clients/types';
import { parseSnapshot } from '../common/entities';
import { notifyRecordingState, notifyTaskAssignee } from './activityNotifications';
import { deleteNotifications } from './deleteNotifications';
import { scheduleEventStarting, scheduleTaskDue } from './scheduledNotifications';

type DocumentChange = Change<DocumentSnapshot> | undefined;

/** Returns whether the document still exists, and the write has changed one of `fieldNames`. */
function hasChangedField(
  change: DocumentChange,
  fieldNames: string[]
): change is Change<QueryDocumentSnapshot> {
  return (
    change?.after.exists === true &&
    fieldNames.some((name) => !isEqual(change.before.get(name), change.after.get(name)))
  );
}

async function handleDeletion(
  change: DocumentChange,
  subjectType: NotificationTarget['subjectType']
): Promise<void> {
  if (change?.before.exists && !change.after.exists) {
    const { groupId } = parseSnapshot(change.before, groupKeySchema);
    await deleteNotifications({ groupId, subjectType, subjectId: change.before.id });
  }
}

export async function handleRecordingChange(
  change: DocumentChange,
  pushSender: PushSender
): Promise<void> {
  if (hasChangedField(change, ['state'])) {
    const recording = parseSnapshot(change.after, recordingSchema);
    await notifyRecordingState(recording, change.after.updateTime.toDate(), pushSender);
  }
}

export async function handleTaskChange(
  change: DocumentChange,
  pushSender: PushSender
): Promise<void> {
  await handleDeletion(change, 'task');
  if (hasChangedField(change, ['dueAt', 'assigneeId', 'done'])) {
    await scheduleTaskDue(parseSnapshot(change.after, taskSchema));
  }
  if (hasChangedField(change, ['assigneeId'])) {
    const task = parseSnapshot(change.after, taskSchema);
    await notifyTaskAssignee(task, change.after.updateTime.toDate(), pushSender);
  }
}

export async function handleEventChange(change: DocumentChange): Promise<void> {
  await handleDeletion(change, 'event');
  if (hasChangedField(change, ['startAt'])) {
    await scheduleEventStarting(parseSnapshot(change.after, calendarEventSchema));
  }
}
