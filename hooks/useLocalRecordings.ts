import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { AudioFormat } from '~/api/model/recording';
import { isUnsent, type LocalRecording } from '~/recording/localRecording';

import { useServices } from './useRuntime';
import { useSession } from './useSession';

const MIME_TYPES: Record<AudioFormat, string> = {
  aac: 'audio/aac',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
};

/** Returns the stopped recordings whose audio is on this phone, newest first. */
export function useLocalRecordings(): LocalRecording[] {
  const recordingsById = useStore(useSession().recording.localRecordingStore);
  return useMemo(() => {
    const recordings = Object.values(recordingsById).filter(({ state }) => state !== 'capturing');
    return orderBy(recordings, ['startedAt'], ['desc']);
  }, [recordingsById]);
}

/** Counts the recordings that signing out would lose, including a running one. */
export function useUnsentRecordingCount(): number {
  return useStore(
    useSession().recording.localRecordingStore,
    (recordingsById) => Object.values(recordingsById).filter(isUnsent).length
  );
}

/** Returns whether the recording exists on this phone and the server does not know it yet. */
export function useIsLocalOnly(recordingId: string): boolean {
  return useStore(
    useSession().recording.localRecordingStore,
    (recordingsById) => recordingsById[recordingId]?.isOnServer === false
  );
}

/** Returns a function that hands a recording's audio to the share sheet. */
export function useExportAudio(): (recording: LocalRecording) => Promise<void> {
  const { fileStore, sharing } = useServices();
  return async ({ documentTitle, audioFormat, localPath }) =>
    sharing.shareFile({
      name: `${documentTitle}.${audioFormat}`,
      mimeType: MIME_TYPES[audioFormat],
      content: { uri: await fileStore.getUri(localPath) },
    });
}
