import type { GroupType } from '~/api/model/group';

import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser } from '../../support/createTestUser';

export const GROUP_NAME = 'Launch team';

/** Creates a group with Emma as its admin and Minsu as a member. */
export async function createTeam(type?: GroupType) {
  const emma = await createTestUser({ displayName: 'Emma' });
  const minsu = await createTestUser({ displayName: 'Minsu' });
  const { groupId } = await createTestGroup({
    admin: emma,
    members: [minsu],
    name: GROUP_NAME,
    type,
  });
  return { groupId, emma, minsu };
}
