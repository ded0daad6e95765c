import type { DocumentFilter } from '~/api/model/classification';
import { documentSchema, type GroupDocument } from '~/api/model/document';
import { getCollectionPath, getEntityPath } from '~/api/model/paths';
import { type Task, taskSchema } from '~/api/model/task';
import type { QueryDefinition, QueryFilter } from '~/database/query';

/** Newest meeting first. */
export function getDocumentsQuery(
  groupId: string,
  { projectId, tagId, dateRange }: Partial<DocumentFilter> = {}
): QueryDefinition<GroupDocument> {
  const filters: QueryFilter[] = [];
  if (projectId) {
    filters.push(['projectId', '==', projectId]);
  }
  if (tagId) {
    filters.push(['tagIds', 'array-contains', tagId]);
  }
  if (dateRange) {
    filters.push(['createdAt', '>=', dateRange.startAt], ['createdAt', '<', dateRange.endAt]);
  }
  return {
    collectionPath: getCollectionPath(groupId, 'documents'),
    filters,
    orderBy: [['createdAt', 'desc']],
    schema: documentSchema,
  };
}

export function getDocumentQuery(
  groupId: string,
  documentId: string
): QueryDefinition<GroupDocument> {
  return { documentPath: getEntityPath(groupId, 'documents', documentId), schema: documentSchema };
}

export function getTasksCreatedSinceQuery(groupId: string, startAt: Date): QueryDefinition<Task> {
  return {
    collectionPath: getCollectionPath(groupId, 'tasks'),
    filters: [['createdAt', '>=', startAt]],
    schema: taskSchema,
  };
}
