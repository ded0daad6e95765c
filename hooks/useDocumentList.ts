import { startOfMonth } from 'date-fns';
import { unionBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { DocumentFilter } from '~/api/model/classification';
import type { GroupDocument } from '~/api/model/document';
import { getDocumentsQuery, getTasksCreatedSinceQuery } from '~/api/service/documents';
import { selectRows } from '~/database/evaluateQuery';
import { countTasksByDocument, type TaskTally } from '~/lib/documents/countTasksByDocument';

import { useLocalDocuments } from './useLocalDocuments';
import { type PagedQueryResult, usePagedQuery } from './usePagedQuery';
import { useQuery } from './useQuery';

export const DOCUMENT_PAGE_SIZE = 30;

/** Returns the matching documents, newest first, with the recordings that only this phone has. */
export function useDocumentList(
  groupId: string,
  filter: DocumentFilter
): PagedQueryResult<GroupDocument> {
  const query = useMemo(() => getDocumentsQuery(groupId, filter), [groupId, filter]);
  const result = usePagedQuery(query, DOCUMENT_PAGE_SIZE);
  const serverDocuments = result.data;
  const localDocuments = useLocalDocuments(groupId);

  const data = useMemo(() => {
    const rows = unionBy(serverDocuments ?? [], localDocuments, ({ id }) => id).map((entity) => ({
      path: entity.id,
      entity,
      isPending: false,
    }));
    const documents = selectRows(query, rows).map(({ entity }) => entity);
    return serverDocuments || documents.length > 0 ? documents : undefined;
  }, [query, serverDocuments, localDocuments]);

  return { ...result, data };
}

/**
 * Counts the tasks of the group's first page of documents, by document id. A task is created after
 * its meeting, so one listener covers the whole page.
 */
export function useTaskTallies(groupId: string): ReadonlyMap<string, TaskTally> {
  const documents = useQuery({ ...getDocumentsQuery(groupId), limit: DOCUMENT_PAGE_SIZE }).data;
  const oldestDate = documents?.at(-1)?.createdAt;
  const tasks = useQuery(
    oldestDate ? getTasksCreatedSinceQuery(groupId, startOfMonth(oldestDate)) : null
  ).data;

  return useMemo(() => {
    const documentIds = new Set<string | null>(documents?.map(({ id }) => id));
    return countTasksByDocument(
      (tasks ?? []).filter(({ documentId }) => documentIds.has(documentId))
    );
  }, [documents, tasks]);
}
