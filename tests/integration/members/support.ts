import { getDeletionJobsCollection } from '~/functions/src/deletion/deletionJobs';

import { adminFirestore } from '../../support/admin';
import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser } from '../../support/createTestUser';
import { waitUntil } from '../../support/waitUntil';

/** Creates a study group that `admin`, `member` and `newestMember` joined in that order. */
export async function createTeam() {
  const [admin, member, newestMember] = await Promise.all(
    ['Jiwoo', 'Minsu', 'Seoyeon'].map((displayName) => createTestUser({ displayName }))
  );
  const { groupId } = await createTestGroup({
    admin,
    members: [member, newestMember],
    type: 'study',
  });
  return { groupId, admin, member, newestMember };
}

/** Returns `undefined` when no document exists at the path. */
export async function readGroupFields(groupId: string, ...pathSegments: string[]) {
  const snapshot = await adminFirestore.doc(['groups', groupId, ...pathSegments].join('/')).get();
  return snapshot.data();
}

export async function listGroupFields(groupId: string, collectionPath: string) {
  const querySnapshot = await adminFirestore
    .collection(`groups/${groupId}/${collectionPath}`)
    .get();
  return querySnapshot.docs.map((snapshot) => snapshot.data());
}

export async function waitForDeletionJobs(fieldName: 'groupId' | 'userId', id: string) {
  const jobs = getDeletionJobsCollection().where(fieldName, '==', id);
  await waitUntil(async () => (await jobs.get()).empty);
}
