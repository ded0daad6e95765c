import { type RecordingOptions, recordingOptionsSchema } from '~/api/model/recording';
import { DEFAULT_RECORDING_OPTIONS } from '~/recording/localRecording';

import { useProjects } from './useClassification';
import { useServices } from './useRuntime';
import { useSession } from './useSession';
import { useStoredValue } from './useStoredValue';

interface RememberedOptions {
  /** The defaults until the stored options have loaded. */
  options: RecordingOptions;
  isLoaded: boolean;
  saveOptions: (options: RecordingOptions) => void;
  /** Reads storage again, so it includes what another screen has saved since this one mounted. */
  readOptions: () => Promise<RecordingOptions>;
}

/** Returns the options that the user last chose in the group. */
export function useRecordingOptions(groupId: string): RememberedOptions {
  const { storage } = useSession();
  const { reportError } = useServices();
  const storageKey = `recordingOptions/${groupId}`;
  const { value, saveValue } = useStoredValue(storageKey, recordingOptionsSchema);
  const projects = useProjects(groupId).data;

  function removeDeletedProject(options: RecordingOptions): RecordingOptions {
    const isDeleted = projects?.every(({ id }) => id !== options.projectId);
    return isDeleted ? { ...options, projectId: null } : options;
  }

  return {
    options: removeDeletedProject(value ?? DEFAULT_RECORDING_OPTIONS),
    isLoaded: value !== undefined,
    saveOptions(options) {
      saveValue(options).catch(reportError);
    },
    async readOptions() {
      const storedOptions = await storage.readValue(storageKey, recordingOptionsSchema);
      return removeDeletedProject(storedOptions ?? DEFAULT_RECORDING_OPTIONS);
    },
  };
}
