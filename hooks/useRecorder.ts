import { useStore } from 'zustand';

import type { Recorder } from '~/recording/Recorder';
import type { ActiveRecording, RecorderState } from '~/recording/recorderState';

import { useSession } from './useSession';

export function useRecorder(): Recorder {
  return useSession().recording.recorder;
}

/**
 * Returns one value of the running recording, or `undefined` when there is none. The recording
 * changes eight times a second, so `selectValue` should return only what the component draws.
 */
export function useActiveRecording<Value>(
  selectValue: (recording: ActiveRecording) => Value
): Value | undefined {
  return useStore(useRecorder().store, ({ activeRecording }) =>
    activeRecording ? selectValue(activeRecording) : undefined
  );
}

/** Returns `true` from start to stop, pauses included. */
export function useIsRecording(): boolean {
  return useStore(useRecorder().store, ({ activeRecording }) => activeRecording !== null);
}

export function useStoppedRecording(): RecorderState['stoppedRecording'] {
  return useStore(useRecorder().store, ({ stoppedRecording }) => stoppedRecording);
}
