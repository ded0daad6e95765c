import type { Project, Tag } from '~/api/model/classification';
import { getProjectsQuery, getTagsQuery } from '~/api/service/classification';

import { type QueryResult, useQuery } from './useQuery';

export function useProjects(groupId: string): QueryResult<Project[]> {
  return useQuery(getProjectsQuery(groupId));
}

export function useTags(groupId: string): QueryResult<Tag[]> {
  return useQuery(getTagsQuery(groupId));
}
