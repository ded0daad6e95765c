import { uniq } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { projectSchema } from '~/api/model/classification';
import { groupSchema } from '~/api/model/group';
import { getCollectionPath, getGroupPath } from '~/api/model/paths';

import { listEntities, requireEntity } from '../common/entities';
import { listMembers } from '../common/membership';

/** Returns the group's member names and aliases, project names and custom vocabulary. */
export async function listVocabulary(groupId: string): Promise<string[]> {
  const [group, members, projects] = await Promise.all([
    requireEntity(getGroupPath(groupId), groupSchema),
    listMembers(groupId),
    listEntities(getFirestore().collection(getCollectionPath(groupId, 'projects')), projectSchema),
  ]);
  return uniq([
    ...members.map((member) => member.displayName),
    ...members.flatMap((member) => member.aliases),
    ...projects.map((project) => project.name),
    ...group.customVocabulary,
  ]);
}
