import { orderBy, unionBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { DocumentKey } from '~/api/model/document';
import type { DocumentCreation, DocumentVersion, VersionSave } from '~/api/model/version';
import { type Conflict, findConflict, listPendingVersions } from '~/api/service/queuedVersions';
import {
  createDocumentMutation,
  getVersionQuery,
  getVersionsQuery,
  saveVersionMutation,
} from '~/api/service/versions';

import { useOutboxEntries } from './useOutbox';
import { type PagedQueryResult, usePagedQuery } from './usePagedQuery';
import { type QueryResult, useEntity } from './useQuery';
import { useSession } from './useSession';

const VERSION_PAGE_SIZE = 20;

type WriteInput<Write> = Omit<Write, 'authorId' | 'savedAt'>;

interface VersionWriter {
  createDocument: (input: WriteInput<DocumentCreation>) => Promise<void>;
  saveVersion: (input: WriteInput<VersionSave>) => Promise<void>;
}

/** Each function resolves when its write is queued on the device. */
export function useVersionWriter(): VersionWriter {
  const { outbox, userId: authorId } = useSession();
  return {
    createDocument: (input) =>
      outbox.enqueueMutation(createDocumentMutation, { ...input, authorId, savedAt: new Date() }),
    saveVersion: (input) =>
      outbox.enqueueMutation(saveVersionMutation, { ...input, authorId, savedAt: new Date() }),
  };
}

/** Not local changes of the queries, which would hide another member's version of that number. */
function usePendingVersions({ groupId, documentId }: DocumentKey): DocumentVersion[] {
  const entries = useOutboxEntries();
  return useMemo(
    () => listPendingVersions(entries, { groupId, documentId }),
    [entries, groupId, documentId]
  );
}

/** Returns the stored and the queued versions, newest first. */
export function useVersions(documentKey: DocumentKey): PagedQueryResult<DocumentVersion> {
  const result = usePagedQuery(getVersionsQuery(documentKey), VERSION_PAGE_SIZE);
  const storedVersions = result.data ?? [];
  const versions = unionBy(storedVersions, usePendingVersions(documentKey), ({ id }) => id);
  const sortedVersions = orderBy(versions, ['version'], ['desc']);

  return {
    ...result,
    data: versions.length > 0 ? sortedVersions : result.data,
    pendingIds: new Set(versions.slice(storedVersions.length).map(({ id }) => id)),
    // Version numbers are consecutive from 1.
    hasMore: versions.length < (sortedVersions[0]?.version ?? 0),
  };
}

export function useVersion(
  documentKey: DocumentKey,
  version: number
): QueryResult<DocumentVersion | null> {
  const result = useEntity(getVersionQuery(documentKey, version));
  const pendingVersion = usePendingVersions(documentKey).find(
    (candidate) => candidate.version === version
  );
  return result.data || !pendingVersion
    ? result
    : { ...result, data: pendingVersion, pendingIds: new Set([pendingVersion.id]) };
}

export function useConflict({ groupId, documentId }: DocumentKey): Conflict | null {
  const entries = useOutboxEntries();
  return useMemo(
    () => findConflict(entries, { groupId, documentId }),
    [entries, groupId, documentId]
  );
}

/** Returns the server's newest version. A cached one that predates the conflict is not returned. */
export function useConflictingVersion({
  staleEntry,
}: Conflict): QueryResult<DocumentVersion | null> {
  const result = useEntity({ ...getVersionsQuery(staleEntry.payload), limit: 1 });
  const isNewerThanBase = (result.data?.version ?? 0) > staleEntry.payload.base.version;
  return result.isSynced || isNewerThanBase ? result : { ...result, data: undefined };
}
