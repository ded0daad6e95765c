import { getEntityPath } from '~/api/model/paths';

import { adminFirestore } from './admin';

/** Names by id. */
interface CategoryNames {
  projects?: Record<string, string>;
  tags?: Record<string, string>;
}

export async function writeCategories(
  groupId: string,
  { projects = {}, tags = {} }: CategoryNames
): Promise<void> {
  const batch = adminFirestore.batch();
  for (const [id, name] of Object.entries(projects)) {
    batch.set(adminFirestore.doc(getEntityPath(groupId, 'projects', id)), { groupId, name });
  }
  for (const [id, label] of Object.entries(tags)) {
    batch.set(adminFirestore.doc(getEntityPath(groupId, 'tags', id)), { groupId, label });
  }
  await batch.commit();
}
