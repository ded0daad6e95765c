import {
  doc,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  getDocFromServer,
  onSnapshot,
  runTransaction,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { DocumentKey, documentSchema } from '~/api/model/document';
import { AppError } from '~/api/model/errors';
import { getEntityPath } from '~/api/model/paths';
import {
  type DocumentCreation,
  type DocumentVersion,
  getVersionPath,
  isVersionCopied,
  versionContentSchema,
  type VersionSave,
} from '~/api/model/version';
import { isSameContent } from '~/lib/editor/content';
import type { Backend } from '~/platform/backend';

import { isPermissionDenied } from './isPermissionDenied';

export function getDocumentPath({ groupId, documentId }: DocumentKey): string {
  return getEntityPath(groupId, 'documents', documentId);
}

export function getTypedDocumentFields(
  creation: DocumentCreation
): Omit<z.input<typeof documentSchema>, 'id' | 'updatedAt'> {
  const { groupId, authorId, template, title, body, savedAt } = creation;
  return {
    groupId,
    ownerId: authorId,
    projectId: null,
    template,
    title,
    body,
    recordingId: null,
    currentVersion: 1,
    createdAt: savedAt,
  };
}

/** Returns the version that `write` creates, with the phone's time as `createdAt`. */
export function createVersion(
  write: DocumentCreation | VersionSave,
  mutationId: string
): DocumentVersion {
  const { documentId, title, body, authorId, savedAt } = write;
  const version = 'base' in write ? write.base.version + 1 : 1;
  return {
    id: String(version),
    documentId,
    version,
    title,
    body,
    authorId,
    mutationId,
    restoredFromVersion: 'base' in write ? write.restoredFromVersion : null,
    createdAt: savedAt,
  };
}

function getVersionFields({ id, ...fields }: DocumentVersion): DocumentData {
  return { ...fields, createdAt: serverTimestamp() };
}

/** Creates a typed document and its version 1 in one batch. */
export async function createDocument(
  { firestore }: Backend,
  creation: DocumentCreation,
  mutationId: string
): Promise<void> {
  const versionReference = doc(firestore, getVersionPath(creation, 1));
  const documentFields = { ...getTypedDocumentFields(creation), updatedAt: serverTimestamp() };
  try {
    await writeBatch(firestore)
      .set(doc(firestore, getDocumentPath(creation)), documentFields)
      .set(versionReference, getVersionFields(createVersion(creation, mutationId)))
      .commit();
  } catch (error) {
    // The rules refuse a second create, which is what a repeat after a lost reply is.
    const isRepeat =
      isPermissionDenied(error) &&
      (await getDocFromServer(versionReference)).get('mutationId') === mutationId;
    if (!isRepeat) {
      throw error;
    }
  }
}

type SaveResult = 'saved' | 'stale' | 'refused';

function getExistingVersionResult(snapshot: DocumentSnapshot, mutationId: string): SaveResult {
  return snapshot.get('mutationId') === mutationId ? 'saved' : 'stale';
}

async function commitVersion(
  firestore: Firestore,
  save: VersionSave,
  mutationId: string
): Promise<SaveResult> {
  const version = createVersion(save, mutationId);
  const reference = doc(firestore, getVersionPath(save, version.version));
  const baseReference = doc(firestore, getVersionPath(save, save.base.version));
  try {
    return await runTransaction(firestore, async (transaction) => {
      const [existing, base] = await Promise.all([
        transaction.get(reference),
        transaction.get(baseReference),
      ]);
      if (existing.exists()) {
        return getExistingVersionResult(existing, mutationId);
      }
      // The base can be a queued save that was discarded, and whose number another member took.
      if (!base.exists() || !isSameContent(versionContentSchema.parse(base.data()), save.base)) {
        return 'stale';
      }
      transaction.set(reference, getVersionFields(version));
      return 'saved';
    });
  } catch (error) {
    if (!isPermissionDenied(error)) {
      throw error;
    }
    // After a concurrent save has won, the rules refuse this create as an update.
    const existing = await getDocFromServer(reference);
    return existing.exists() ? getExistingVersionResult(existing, mutationId) : 'refused';
  }
}

/** Creates the version after `save.base`. Rejects with `version-conflict` when the base is stale. */
export async function saveVersion(
  { firestore }: Backend,
  save: VersionSave,
  mutationId: string
): Promise<void> {
  const result = await commitVersion(firestore, save, mutationId);
  if (result === 'saved') {
    return;
  }
  const { documentId, base } = save;
  if (!(await getDocFromServer(doc(firestore, getDocumentPath(save)))).exists()) {
    throw new AppError('not-found', `documentId=${documentId} does not exist`);
  }
  throw new AppError(
    result === 'stale' ? 'version-conflict' : 'permission-denied',
    `The save of documentId=${documentId} on base version=${base.version} is ${result}`
  );
}

/** Calls `onCopied` when the document shows `version` or a later one, or is no longer readable. */
export function watchVersionCopy(
  { firestore }: Backend,
  documentKey: DocumentKey,
  version: number,
  onCopied: () => void
): () => void {
  return onSnapshot(
    doc(firestore, getDocumentPath(documentKey)),
    { includeMetadataChanges: true },
    (snapshot) => {
      const fields = snapshot.data();
      if (!snapshot.metadata.fromCache && (!fields || isVersionCopied(fields, version))) {
        onCopied();
      }
    },
    onCopied
  );
}
