import { FieldValue } from 'firebase-admin/firestore';

import type { DocumentKey, GroupDocument } from '~/api/model/document';
import { FakeAnswerGenerator } from '~/dev/functions/clients/FakeAnswerGenerator';
import { FakeEmbedder } from '~/dev/functions/clients/FakeEmbedder';
import { FakeObjectStorage } from '~/dev/functions/clients/FakeObjectStorage';
import { getDocumentReference, requireDocument } from '~/functions/src/common/recordingEntities';
import { deleteDocumentData } from '~/functions/src/recordings/deleteDocument';
import { indexDocument } from '~/functions/src/search/indexDocument';
import { searchDocuments } from '~/functions/src/search/searchDocuments';
import { type SegmentChanges, updateSegment } from '~/functions/src/transcripts/updateSegment';

import { adminFirestore } from '../../support/admin';
import { NO_FILTER } from '../../support/search/documentFixtures';
import type { Membership } from '../../support/search/memberships';
import {
  type SearchDocumentFields,
  writeSearchDocument,
} from '../../support/search/writeSearchDocument';

export { createMembership, removeMembership } from '../../support/search/memberships';

/** Returns the stand-ins, with a mock around each method. */
export function createClients() {
  const embedTexts = jest.fn((texts: string[]) => new FakeEmbedder().embedTexts(texts));
  const generateAnswer = jest.fn((request) => new FakeAnswerGenerator().generateAnswer(request));
  return {
    embedTexts,
    generateAnswer,
    getEmbedder: () => ({ embedTexts }),
    getAnswerGenerator: () => ({ generateAnswer }),
  };
}

/** Returns clients whose every embedding has the cosine similarity `score` to that of score 1. */
export function createClientsWithScore(score: number) {
  const clients = createClients();
  const vector = [score, Math.sqrt(1 - score ** 2)];
  clients.embedTexts.mockImplementation((texts) => Promise.resolve(texts.map(() => vector)));
  return clients;
}

/** Writes a document and indexes it in this process. */
export async function addDocument(
  { groupId }: Membership,
  fields: SearchDocumentFields,
  clients = createClients()
): Promise<DocumentKey> {
  const documentKey = await writeSearchDocument(groupId, fields);
  await indexDocument(documentKey, clients);
  return documentKey;
}

export async function saveVersion(
  { groupId, documentId }: DocumentKey,
  fields: Partial<GroupDocument>
): Promise<void> {
  await getDocumentReference(groupId, documentId).update({
    ...fields,
    currentVersion: FieldValue.increment(1),
  });
}

export async function correctSegment(
  { groupId, documentId }: DocumentKey,
  segmentIndex: number,
  changes: SegmentChanges
): Promise<void> {
  await adminFirestore.runTransaction(async (transaction) => {
    const document = await requireDocument(groupId, documentId, transaction);
    await updateSegment(document, segmentIndex, changes, transaction);
  });
}

export function deleteDocument({ groupId, documentId }: DocumentKey): Promise<void> {
  return deleteDocumentData(groupId, documentId, new FakeObjectStorage());
}

export function searchPage(
  { groupId, userId }: Membership,
  query: string,
  { filter = {}, cursor = null } = {}
) {
  return searchDocuments({ groupId, query, filter: { ...NO_FILTER, ...filter }, cursor }, userId);
}

/** Returns the ids of the matching documents on all pages. */
export async function searchIds(
  membership: Membership,
  query: string,
  filter = {}
): Promise<string[]> {
  const documentIds: string[] = [];
  let cursor = null;
  do {
    const page = await searchPage(membership, query, { filter, cursor });
    documentIds.push(...page.results.map(({ documentId }) => documentId));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return documentIds;
}
