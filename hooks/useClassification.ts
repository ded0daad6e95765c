import type { Project, Tag } from '~/api/model/classification';
import type { GroupDocument } from '~/api/model/document';
import { getProjectsQuery, getTagsQuery } from '~/api/service/classification';

import { type QueryResult, useQuery } from './useQuery';

export function useProjects(groupId: string): QueryResult<Project[]> {
  return useQuery(getProjectsQuery(groupId));
}

export function useTags(groupId: string): QueryResult<Tag[]> {
  return useQuery(getTagsQuery(groupId));
}

/** Resolves the document's project and tags. An id that no longer exists is skipped. */
export function useDocumentClassification({ groupId, projectId, tagIds }: GroupDocument): {
  project: Project | undefined;
  tags: Tag[];
} {
  const { data: projects = [] } = useProjects(groupId);
  const { data: tags = [] } = useTags(groupId);
  return {
    project: projects.find(({ id }) => id === projectId),
    tags: tags.filter(({ id }) => tagIds.includes(id)),
  };
}
