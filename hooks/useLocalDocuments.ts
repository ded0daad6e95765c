import { useMemo } from 'react';

import type { GroupDocument } from '~/api/model/document';
import { getLocalDocument } from '~/recording/localRecording';

import { useLocalRecordings } from './useLocalRecordings';

/**
 * Returns a document for each of the group's stopped recordings on this phone, newest first. The
 * server's document with the same id takes precedence.
 */
export function useLocalDocuments(groupId: string): GroupDocument[] {
  const recordings = useLocalRecordings();
  return useMemo(
    () => recordings.filter((recording) => recording.groupId === groupId).map(getLocalDocument),
    [recordings, groupId]
  );
}
