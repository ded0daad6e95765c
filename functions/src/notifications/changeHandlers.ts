import { isEqual } from 'es-toolkit';
import type { DocumentSnapshot, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';

import { calendarEventSchema } from '~/api/model/event';
import { recordingSchema } from '~/api/model/recording';
import { taskSchema } from '~/api/model/task';

import type { PushSender } from '../clients/types';
import { parseSnapshot } from '../common/entities';
import { notifyRecordingState, notifyTaskAssignee } from './activityNotifications';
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
  if (hasChangedField(change, ['dueAt', 'assigneeId', 'done'])) {
    await scheduleTaskDue(parseSnapshot(change.after, taskSchema));
  }
  if (hasChangedField(change, ['assigneeId'])) {
    const task = parseSnapshot(change.after, taskSchema);
    await notifyTaskAssignee(task, change.after.updateTime.toDate(), pushSender);
  }
}

export async function handleEventChange(change: DocumentChange): Promise<void> {
  if (hasChangedField(change, ['startAt'])) {
    await scheduleEventStarting(parseSnapshot(change.after, calendarEventSchema));
  }
}
