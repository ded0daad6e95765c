import { clamp } from 'es-toolkit';

import { LIMITS } from '~/api/model/limits';
import type { MediaKey } from '~/api/model/recording';
import { type CaptureStatus, SILENCE_LEVEL_DB } from '~/platform/microphone/types';

import type { CaptionState } from './CaptionFeed';
import type { RecordingRequest } from './localRecording';

export const MAX_DURATION_MS = LIMITS.recordingDurationSec * 1000;
export const LIMIT_WARNING_MS = MAX_DURATION_MS - 5 * 60_000;

const LEVEL_COUNT = 44;
const METER_FLOOR_DB = -55;
const SUSTAINED_SILENCE_MS = 3_000;

/**
 * - `silent`: the recorder runs but receives no signal, as on Android during a call.
 * - `interrupted`: the system has suspended the recorder and may resume it, as iOS does for a call.
 * - `failed`: the recorder has ended by itself, and only the user can resume.
 */
export type RecorderStatus = 'recording' | 'silent' | 'interrupted' | 'paused' | 'failed';

export interface ActiveRecording extends RecordingRequest, CaptionState {
  recordingId: string;
  status: RecorderStatus;
  /** The duration of the audio, which excludes pauses. */
  elapsedMs: number;
  /** The native recorder's last reported duration for the current part. */
  partDurationMs: number;
  silenceDurationMs: number;
  /** Recent input levels from 0 to 1, oldest first. */
  levels: number[];
  bookmarks: number[];
  continuesInBackground: boolean;
  isStorageLow: boolean;
  /** `false` when the current part is not ADTS, so no caption chunk can be cut from it. */
  isAudioParsable: boolean;
}

export type StopReason = 'user' | 'limit' | 'storage' | 'crash';

export interface RecorderState {
  activeRecording: ActiveRecording | null;
  /** The recording that was saved most recently; `null` after a discarded or empty one. */
  stoppedRecording: (MediaKey & { reason: StopReason }) | null;
}

export function createActiveRecording(
  recordingId: string,
  request: RecordingRequest
): ActiveRecording {
  return {
    ...request,
    recordingId,
    status: 'recording',
    elapsedMs: 0,
    partDurationMs: 0,
    silenceDurationMs: 0,
    levels: Array<number>(LEVEL_COUNT).fill(0),
    bookmarks: [],
    continuesInBackground: true,
    isStorageLow: false,
    isAudioParsable: true,
    captions: [],
    hasCaptionError: false,
  };
}

export function isCapturingStatus(status: RecorderStatus): boolean {
  return status === 'recording' || status === 'silent';
}

/** Returns the changes that one poll of the native recorder makes to `recording`. */
export function applyCaptureStatus(
  recording: ActiveRecording,
  { isCapturing, durationMs, levelDb }: CaptureStatus
): Partial<ActiveRecording> {
  if (!isCapturing) {
    return { status: 'interrupted' };
  }
  const capturedMs = Math.max(0, durationMs - recording.partDurationMs);
  const isSilent = levelDb <= SILENCE_LEVEL_DB;
  const silenceDurationMs = isSilent ? recording.silenceDurationMs + capturedMs : 0;

  return {
    status: silenceDurationMs >= SUSTAINED_SILENCE_MS ? 'silent' : 'recording',
    elapsedMs: recording.elapsedMs + capturedMs,
    partDurationMs: durationMs,
    silenceDurationMs,
    levels: [...recording.levels.slice(1), clamp(1 - levelDb / METER_FLOOR_DB, 0, 1)],
  };
}

/** Returns the minutes until the limit once the warning is due, and `null` before that. */
export function getRemainingMinutes({ elapsedMs }: ActiveRecording): number | null {
  return elapsedMs < LIMIT_WARNING_MS
    ? null
    : Math.max(1, Math.ceil((MAX_DURATION_MS - elapsedMs) / 60_000));
}
