import { getFirestore } from 'firebase-admin/firestore';

import { getEntityPath, getGroupPath } from '~/api/model/paths';

import { getSeedTime } from './getSeedTime';
import { SEED_GROUPS, type SeedGroup } from './groups';
import { writeGroup } from './writeGroup';

async function seedGroup(group: SeedGroup, groupIndex: number): Promise<void> {
  const { groupId, customVocabulary } = group;
  const firestore = getFirestore();
  const groupReference = firestore.doc(getGroupPath(groupId));
  if (!(await groupReference.get()).exists) {
    await writeGroup(group);
  }

  const batch = firestore.batch().update(groupReference, { customVocabulary });
  for (const [projectId, name] of Object.entries(group.projectNameById)) {
    batch.set(firestore.doc(getEntityPath(groupId, 'projects', projectId)), { groupId, name });
  }
  for (const [tagId, label] of Object.entries(group.tagLabelById)) {
    batch.set(firestore.doc(getEntityPath(groupId, 'tags', tagId)), { groupId, label });
  }
  for (const [userId, aliases] of Object.entries(group.aliasesByUserId)) {
    batch.update(firestore.doc(getEntityPath(groupId, 'members', userId)), { aliases });
  }
  // joinedAt orders Group list, and only items created after it count as unread.
  [group.adminId, ...group.memberIds].forEach((userId, index) => {
    const joinedAt = getSeedTime([groupIndex - 60, 9 + index]);
    batch.update(firestore.doc(getEntityPath(groupId, 'members', userId)), { joinedAt });
  });
  await batch.commit();
}

export async function seedGroups(): Promise<void> {
  for (const [groupIndex, group] of Object.values(SEED_GROUPS).entries()) {
    await seedGroup(group, groupIndex);
  }
}
