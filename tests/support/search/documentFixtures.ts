import type { DocumentFilter } from '~/api/model/classification';
import { documentSchema, type GroupDocument } from '~/api/model/document';
import type { TranscriptSegment } from '~/api/model/transcript';

const SEGMENT_DURATION_MS = 5_000;

export const NO_FILTER: DocumentFilter = { projectId: null, tagId: null, dateRange: null };

export function createDocument(fields: Partial<GroupDocument> = {}): GroupDocument {
  return documentSchema.parse({
    id: 'document',
    groupId: 'team',
    ownerId: 'owner',
    projectId: null,
    template: 'minutes',
    title: 'Weekly sync',
    body: '',
    recordingId: null,
    currentVersion: 1,
    createdAt: new Date(),
    updatedAt: new Date(),
    ...fields,
  });
}

export function createTranscript(
  lines: (string | Partial<TranscriptSegment>)[]
): TranscriptSegment[] {
  return lines.map((line, index) => ({
    index,
    speakerLabel: `SPK${index % 2}`,
    startMs: index * SEGMENT_DURATION_MS,
    endMs: (index + 1) * SEGMENT_DURATION_MS,
    text: '',
    translation: null,
    ...(typeof line === 'string' ? { text: line } : line),
  }));
}
