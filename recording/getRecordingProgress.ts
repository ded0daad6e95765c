import {
  isRetryableRecordingError,
  type ProcessingStage,
  type Recording,
  type RecordingError,
} from '~/api/model/recording';
import { isAwaitingAudio } from '~/api/service/recordings';

import type { LocalRecording } from './localRecording';
import type { UploadActivity } from './UploadTask';

export type ProgressStep = 'upload' | ProcessingStage;
export type StepStatus = 'pending' | 'running' | 'complete' | 'failed';

/** `remote` means that the audio is on another phone. */
type UploadStatus = UploadActivity | { kind: 'offline' } | { kind: 'remote' };

interface CurrentStep {
  /** The step that is running, or that failed. */
  step: ProgressStep | 'done';
  /** Set while `step` is `upload` and has not failed. */
  upload?: UploadStatus;
  error?: RecordingError | 'group-unavailable';
  /** What Retry repeats; absent when the user cannot retry. */
  retryTarget?: 'upload' | 'processing';
}

export interface RecordingProgress extends CurrentStep {
  steps: ProgressStep[];
  completedStepCount: number;
  /** From 0 to 1 over all steps. */
  fraction: number;
  /** Absent when this phone does not hold the audio. */
  localRecording?: LocalRecording;
}

interface ProgressSources {
  localRecording?: LocalRecording;
  serverRecording?: Recording | null;
  activity?: UploadActivity;
  isOnline: boolean;
}

function getServerStep({ state, stage, error }: Recording): CurrentStep {
  if (isAwaitingAudio({ state, error })) {
    return error ? { step: 'upload', error } : { step: 'upload', upload: { kind: 'remote' } };
  }
  return {
    step: state === 'done' ? 'done' : (stage ?? 'transcribe'),
    error: error ?? undefined,
    retryTarget: isRetryableRecordingError(error) ? 'processing' : undefined,
  };
}

function getCurrentStep(sources: ProgressSources): CurrentStep {
  const { localRecording, serverRecording, activity = { kind: 'idle' }, isOnline } = sources;
  if (serverRecording && !(localRecording && isAwaitingAudio(serverRecording))) {
    return getServerStep(serverRecording);
  }
  const state = localRecording?.state;
  if (state === 'upload-refused' || state === 'group-unavailable') {
    return { step: 'upload', error: state, retryTarget: 'upload' };
  }
  if (state === 'uploaded' && serverRecording?.error !== 'audio-missing') {
    return { step: 'transcribe' };
  }
  if (!isOnline) {
    return { step: 'upload', upload: { kind: 'offline' } };
  }
  const retryTarget = activity.kind === 'retrying' ? 'upload' : undefined;
  return { step: 'upload', upload: activity, retryTarget };
}

/** Combines what the phone and the server know. Returns `null` when neither has the recording. */
export function getRecordingProgress(sources: ProgressSources): RecordingProgress | null {
  const { localRecording, serverRecording } = sources;
  const recording = serverRecording ?? localRecording;
  if (!recording) {
    return null;
  }
  const current = getCurrentStep(sources);
  const steps: ProgressStep[] = ['upload', 'transcribe', 'minutes'];
  if (recording.translateTo !== null && recording.translateTo !== recording.language) {
    steps.push('translate');
  }

  const completedStepCount = current.step === 'done' ? steps.length : steps.indexOf(current.step);
  const uploadFraction = current.upload?.kind === 'sending' ? current.upload.fraction : 0;
  const fraction = (completedStepCount + uploadFraction) / steps.length;
  return { ...current, steps, completedStepCount, fraction, localRecording };
}

export function getStepStatus(progress: RecordingProgress, step: ProgressStep): StepStatus {
  if (step !== progress.step) {
    return progress.steps.indexOf(step) < progress.completedStepCount ? 'complete' : 'pending';
  }
  if (progress.error) {
    return 'failed';
  }
  return progress.upload && progress.upload.kind !== 'sending' ? 'pending' : 'running';
}
