import { getDocumentSubcollectionPath } from '~/api/model/paths';
import { type TranscriptPage, transcriptPageSchema } from '~/api/model/transcript';
import type { QueryDefinition } from '~/database/query';

export function getTranscriptQuery(
  groupId: string,
  documentId: string
): QueryDefinition<TranscriptPage> {
  return {
    collectionPath: getDocumentSubcollectionPath(groupId, documentId, 'transcriptPages'),
    orderBy: [['firstSegmentIndex', 'asc']],
    schema: transcriptPageSchema,
  };
}
