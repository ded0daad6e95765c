import './admin';

import type { DocumentKey } from '~/api/model/document';
import { writeTypedDocument } from '~/dev/seed/writeTypedDocument';

import { generateTestId } from './generateTestId';
import { createNoteVersion } from './noteFixtures';

/** Writes a typed document at version 1. */
export async function writeNote(groupId: string, ownerId: string): Promise<DocumentKey> {
  const documentKey = { groupId, documentId: generateTestId('note') };
  await writeTypedDocument(documentKey, [createNoteVersion(ownerId)]);
  return documentKey;
}
