import { type Project, projectSchema, type Tag, tagSchema } from '~/api/model/classification';
import { getCollectionPath } from '~/api/model/paths';
import type { QueryDefinition } from '~/database/query';

export function getProjectsQuery(groupId: string): QueryDefinition<Project> {
  return {
    collectionPath: getCollectionPath(groupId, 'projects'),
    orderBy: [['name', 'asc']],
    schema: projectSchema,
  };
}

export function getTagsQuery(groupId: string): QueryDefinition<Tag> {
  return {
    collectionPath: getCollectionPath(groupId, 'tags'),
    orderBy: [['label', 'asc']],
    schema: tagSchema,
  };
}
