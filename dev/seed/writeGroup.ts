import { getFirestore } from 'firebase-admin/firestore';

import type { GroupType } from '~/api/model/group';
import { getUserPath } from '~/api/model/paths';
import { userProfileSchema } from '~/api/model/user';
import { requireEntity } from '~/functions/src/common/entities';
import { addMember } from '~/functions/src/groups/addMember';
import { createGroup } from '~/functions/src/groups/createGroup';

export interface GroupDefinition {
  groupId: string;
  name: string;
  type: GroupType;
  adminId: string;
  /** The users other than the admin, in the order in which they join. */
  memberIds: string[];
}

/** Creates a group with the server's own code. Each user's profile must exist. */
export async function writeGroup({
  groupId,
  name,
  type,
  adminId,
  memberIds,
}: GroupDefinition): Promise<void> {
  await createGroup({ groupId, name, type }, adminId);
  // One transaction for each member gives each a distinct joinedAt.
  for (const userId of memberIds) {
    await getFirestore().runTransaction(async (transaction) => {
      const profile = await requireEntity(getUserPath(userId), userProfileSchema, transaction);
      addMember(transaction, groupId, profile, 'member');
    });
  }
}
