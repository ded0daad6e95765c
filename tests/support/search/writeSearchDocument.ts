import { omit } from 'es-toolkit';

import type { DocumentKey, GroupDocument } from '~/api/model/document';
import type { TranscriptSegment } from '~/api/model/transcript';
import { createRecordingData } from '~/dev/seed/writeRecording';
import {
  getDocumentReference,
  getRecordingReference,
} from '~/functions/src/common/recordingEntities';
import { getPassagesCollection } from '~/functions/src/search/passages';
import { paginateSegments } from '~/functions/src/transcripts/paginateSegments';
import { createSpeakers } from '~/functions/src/transcripts/speakers';
import { getPagesCollection } from '~/functions/src/transcripts/transcriptPages';

import { adminFirestore } from '../admin';
import { generateTestId } from '../generateTestId';
import { waitUntil } from '../waitUntil';
import { createDocument, createTranscript } from './documentFixtures';

export interface SearchDocumentFields extends Partial<GroupDocument> {
  /** Makes the document an imported transcript. A segment starts every five seconds. */
  transcript?: (string | Partial<TranscriptSegment>)[];
}

/** Writes a finished document in one batch, without the processing stages. */
export async function writeSearchDocument(
  groupId: string,
  { transcript, id: documentId = generateTestId('document'), ...fields }: SearchDocumentFields = {}
): Promise<DocumentKey> {
  const batch = adminFirestore.batch();
  const segments = createTranscript(transcript ?? []);
  const transcriptFields = transcript && {
    recordingId: documentId,
    segmentCount: segments.length,
    speakers: createSpeakers(segments),
  };
  const document = createDocument({ groupId, ...transcriptFields, ...fields });
  batch.create(getDocumentReference(groupId, documentId), omit(document, ['id']));

  if (transcript) {
    const mediaKey = { groupId, recordingId: documentId };
    const { recording } = createRecordingData({
      ...mediaKey,
      ownerId: document.ownerId,
      audioFormat: null,
      state: 'done',
    });
    batch.create(getRecordingReference(mediaKey), recording);
  }
  for (const { id, ...page } of paginateSegments(segments)) {
    batch.create(getPagesCollection(groupId, documentId).doc(id), page);
  }
  await batch.commit();
  return { groupId, documentId };
}

/** Returns the document's token record and passages. */
export async function listIndexRecords({ groupId, documentId }: DocumentKey) {
  const records = await getPassagesCollection(groupId).where('documentId', '==', documentId).get();
  return records.docs.map((snapshot) => snapshot.data());
}

/** Writes a document, and waits until the emulator's trigger and task have indexed it. */
export async function writeIndexedDocument(
  groupId: string,
  fields: SearchDocumentFields
): Promise<DocumentKey> {
  const documentKey = await writeSearchDocument(groupId, fields);
  await waitUntil(async () =>
    (await listIndexRecords(documentKey)).some((record) => record.tokens && !record.pendingSince)
  );
  return documentKey;
}
