import { takeWhile } from 'es-toolkit';

import type { DocumentKey } from '~/api/model/document';
import {
  type DocumentCreation,
  type DocumentVersion,
  type VersionContent,
  versionContentSchema,
  type VersionSave,
} from '~/api/model/version';
import { isEntryOf, type Outbox, type OutboxEntry } from '~/database/Outbox';

import { createDocumentMutation, saveVersionMutation } from './versions';
import { createVersion, getDocumentPath } from './versionWrites';

/** A stale save, and the later saves of its document that wait for the user's choice. */
export interface Conflict {
  staleEntry: OutboxEntry<VersionSave>;
  /** Holds the user's final text. Equals `staleEntry` when no later save waits. */
  newestEntry: OutboxEntry<VersionSave>;
  entryIds: string[];
}

function isSameDocument(left: DocumentKey, right: DocumentKey): boolean {
  return getDocumentPath(left) === getDocumentPath(right);
}

function isVersionWrite(entry: OutboxEntry): entry is OutboxEntry<DocumentCreation | VersionSave> {
  return isEntryOf(entry, createDocumentMutation) || isEntryOf(entry, saveVersionMutation);
}

/** Includes a refused creation, which the user can retry. */
export function isCreationQueued(entries: OutboxEntry[], documentKey: DocumentKey): boolean {
  return entries.some(
    (entry) =>
      isEntryOf(entry, createDocumentMutation) && isSameDocument(entry.payload, documentKey)
  );
}

/** Returns the versions that the queue will create, up to its first refused write. */
export function listPendingVersions(
  entries: OutboxEntry[],
  documentKey: DocumentKey
): DocumentVersion[] {
  const writes = entries
    .filter(isVersionWrite)
    .filter(({ payload }) => isSameDocument(payload, documentKey));
  return takeWhile(writes, ({ errorCode }) => errorCode === null).map(({ id, payload }) =>
    createVersion(payload, id)
  );
}

export function findConflict(entries: OutboxEntry[], documentKey: DocumentKey): Conflict | null {
  const saves = entries
    .filter((entry) => isEntryOf(entry, saveVersionMutation))
    .filter(({ payload }) => isSameDocument(payload, documentKey));
  const staleEntry = saves.find(({ errorCode }) => errorCode === 'version-conflict');
  if (!staleEntry) {
    return null;
  }
  return {
    staleEntry,
    newestEntry: saves.at(-1) ?? staleEntry,
    entryIds: saves.slice(saves.indexOf(staleEntry)).map(({ id }) => id),
  };
}

/** Saves the user's final text as one version after `reviewedVersion`, which can be stale in turn. */
export async function keepOwnVersion(
  outbox: Outbox,
  { staleEntry, newestEntry, entryIds }: Conflict,
  reviewedVersion: VersionContent
): Promise<void> {
  // The stale entry blocks the others until it is discarded, so an interruption sends none of them.
  await outbox.retryEntry(newestEntry, {
    ...newestEntry.payload,
    base: versionContentSchema.parse(reviewedVersion),
    // A later save can have restored a queued version, whose number is now another member's.
    restoredFromVersion: newestEntry === staleEntry ? staleEntry.payload.restoredFromVersion : null,
  });
  await outbox.discardEntries(entryIds.filter((id) => id !== newestEntry.id));
}
