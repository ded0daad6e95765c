import { addMilliseconds } from 'date-fns';
import type { StoreApi } from 'zustand/vanilla';

import type { MediaKey } from '~/api/model/recording';
import { createSerialQueue } from '~/lib/async/createSerialQueue';

import { isCapturingStatus, LIMIT_WARNING_MS, type RecorderState } from './recorderState';
import type { RecordingDependencies } from './types';

/** One id for every kind, so that each state replaces the notification of the one before. */
const NOTIFICATION_ID = 'recording-status';

/** A state that lasts less than this, such as a declined call, notifies nobody. */
const NOTIFICATION_DELAY_MS = 5_000;

interface PlannedNotification extends MediaKey {
  kind: 'limitWarning' | 'interrupted' | 'limit' | 'storage';
  delayMs: number;
}

function planNotification({
  activeRecording,
  stoppedRecording,
}: RecorderState): PlannedNotification | null {
  if (stoppedRecording?.reason === 'limit' || stoppedRecording?.reason === 'storage') {
    return { ...stoppedRecording, kind: stoppedRecording.reason, delayMs: NOTIFICATION_DELAY_MS };
  }
  if (!activeRecording || activeRecording.status === 'paused') {
    return null;
  }
  const { groupId, recordingId, status, elapsedMs } = activeRecording;
  if (!isCapturingStatus(status)) {
    return { groupId, recordingId, kind: 'interrupted', delayMs: NOTIFICATION_DELAY_MS };
  }
  // iOS rejects a trigger date that has passed by the time it is scheduled.
  const delayMs = Math.max(LIMIT_WARNING_MS - elapsedMs, NOTIFICATION_DELAY_MS);
  return elapsedMs < LIMIT_WARNING_MS
    ? { groupId, recordingId, kind: 'limitWarning', delayMs }
    : null;
}

/**
 * Tells a user whose phone is locked what the recorder needs from them. The time limit's warning
 * is scheduled in advance, because Android stops JS timers in the background.
 */
export function subscribeRecorderNotifications(
  store: StoreApi<RecorderState>,
  { localNotifications, i18n, reportError }: RecordingDependencies
): void {
  const runSerially = createSerialQueue();

  async function applyPlan(): Promise<void> {
    const state = store.getState();
    const plan = planNotification(state);
    if (!plan) {
      await localNotifications.cancelNotification(NOTIFICATION_ID);
      return;
    }
    const subjectType = state.activeRecording ? 'recorder' : 'document';
    await localNotifications.scheduleNotification({
      id: NOTIFICATION_ID,
      title: i18n.t(`record.notifications.${plan.kind}.title`),
      body: i18n.t(`record.notifications.${plan.kind}.body`),
      triggerAt: addMilliseconds(new Date(), plan.delayMs),
      target: { subjectType, groupId: plan.groupId, subjectId: plan.recordingId },
    });
  }

  // Cancels the warning of a recording that a crash has ended.
  runSerially(applyPlan).catch(reportError);
  store.subscribe((state, previousState) => {
    if (state.activeRecording?.status !== previousState.activeRecording?.status) {
      runSerially(applyPlan).catch(reportError);
    }
  });
}
