import { range } from 'es-toolkit';

import type { GroupDocument } from '~/api/model/document';
import { getDocumentSubcollectionPath, getEntityPath } from '~/api/model/paths';
import type { Recording } from '~/api/model/recording';
import type { TranscriptSegment } from '~/api/model/transcript';
import { paginateSegments } from '~/functions/src/transcripts/paginateSegments';
import { createSpeakers } from '~/functions/src/transcripts/speakers';

export const MEETING_TITLE = 'March launch plan';

/** Cites segments 2 and 12 of `createNumberedSegments`. */
const MEETING_BODY = `## Summary

Launch stays on March 2.

## Decisions

- Keep the launch date [00:20]
- Cap the ad budget [02:00]`;

export interface MeetingDefinition {
  groupId: string;
  documentId: string;
  ownerId: string;
  segments?: TranscriptSegment[];
  document?: Partial<GroupDocument>;
  recording?: Partial<Recording>;
}

/** Segment `n` says `Line n.` from `10 n + 0.4` seconds. `SPK0` and `SPK1` alternate. */
export function createNumberedSegments(segmentCount: number): TranscriptSegment[] {
  return range(segmentCount).map((index) => ({
    index,
    speakerLabel: `SPK${index % 2}`,
    startMs: index * 10_000 + 400,
    endMs: (index + 1) * 10_000,
    text: `Line ${index}.`,
    translation: null,
  }));
}

/** Returns the recording, document and transcript pages of a processed meeting, by Firestore path. */
export function createMeetingData({
  groupId,
  documentId,
  ownerId,
  segments = createNumberedSegments(20),
  document,
  recording,
}: MeetingDefinition): Record<string, object> {
  const durationSec = Math.round((segments.at(-1)?.endMs ?? 60_000) / 1000);
  const sharedFields = { groupId, ownerId, projectId: null, template: 'minutes', durationSec };
  const startedAt = new Date();
  const pagesPath = getDocumentSubcollectionPath(groupId, documentId, 'transcriptPages');

  return {
    [getEntityPath(groupId, 'recordings', documentId)]: {
      ...sharedFields,
      title: null,
      language: 'en',
      translateTo: null,
      interfaceLanguage: 'en',
      startedAt,
      timeZone: 'Asia/Seoul',
      bookmarks: [],
      audioFormat: null,
      remoteKey: null,
      state: 'done',
      error: null,
      ...recording,
    },
    [getEntityPath(groupId, 'documents', documentId)]: {
      ...sharedFields,
      title: MEETING_TITLE,
      body: MEETING_BODY,
      keywords: ['launch', 'budget', 'beta'],
      recordingId: documentId,
      currentVersion: 1,
      createdAt: startedAt,
      updatedAt: startedAt,
      speakers: createSpeakers(segments),
      segmentCount: segments.length,
      ...document,
    },
    ...Object.fromEntries(
      paginateSegments(segments).map(({ id, ...page }) => [`${pagesPath}/${id}`, page])
    ),
  };
}
