import { useStore } from 'zustand';

import { retryProcessingCallable } from '~/api/model/recording';
import { getRecordingQuery } from '~/api/service/recordings';
import { getRecordingProgress, type RecordingProgress } from '~/recording/getRecordingProgress';

import { useCallable } from './useCallable';
import { useEntity } from './useQuery';
import { useIsOnline } from './useRuntime';
import { useSession } from './useSession';

/** Returns `null` until either this phone or the server has the recording. */
export function useRecordingProgress(
  groupId: string,
  recordingId: string
): RecordingProgress | null {
  const { localRecordingStore, uploadQueue } = useSession().recording;
  return getRecordingProgress({
    localRecording: useStore(localRecordingStore, (recordings) => recordings[recordingId]),
    serverRecording: useEntity(getRecordingQuery({ groupId, recordingId })).data,
    activity: useStore(uploadQueue.store, (activities) => activities[recordingId]),
    isOnline: useIsOnline(),
  });
}

export function useRetryRecording(
  groupId: string,
  recordingId: string
): (progress: RecordingProgress) => Promise<void> {
  const { uploadQueue } = useSession().recording;
  const retryProcessing = useCallable(retryProcessingCallable);
  return ({ retryTarget }) =>
    retryTarget === 'upload'
      ? uploadQueue.retryUpload(recordingId)
      : retryProcessing({ groupId, recordingId });
}
