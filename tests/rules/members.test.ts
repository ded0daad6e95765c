import { randomUUID } from 'node:crypto';

import { assertFails } from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  getDocsFromServer,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';

import { getCollectionPath, getEntityPath, getGroupPath } from '~/api/model/paths';

import { describeAccess, describeReads, describeServerOnlyWrites } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import {
  buildMember,
  deleteEntityAsServer,
  getClientFirestore,
  GROUP_ID,
  MEMBER_ROLES,
  OTHER_GROUP_ID,
  type Role,
  seedGroup,
  seedMember,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import { deleteEntity, getEntity, setEntity } from './support/requests';

setUpRulesEnvironment();

const members = new CollectionFixture(getCollectionPath(GROUP_ID, 'members'), (userId) =>
  buildMember(GROUP_ID, userId, 'member')
);

function getMemberPath(role: Role) {
  return getEntityPath(GROUP_ID, 'members', USER_IDS[role]);
}

function queryMemberships(role: Role, ...constraints: QueryConstraint[]) {
  return getDocsFromServer(
    query(collectionGroup(getClientFirestore(role), 'members'), ...constraints)
  );
}

describeReads(members, MEMBER_ROLES);
describeServerOnlyWrites(members, { role: 'admin' });

describeAccess("write of the user's own record with role=admin", [], (role) =>
  setEntity(role, getMemberPath(role), buildMember(GROUP_ID, USER_IDS[role], 'admin'))
);

describeAccess("delete of the user's own record", [], (role) =>
  deleteEntity(role, getMemberPath(role))
);

it('denies the first read after the server deletes the member record', async () => {
  const groupId = randomUUID();
  await seedGroup(groupId, 'club');
  const memberPath = await seedMember(groupId, USER_IDS.removedMember, 'member');
  await getEntity('removedMember', getGroupPath(groupId));

  await deleteEntityAsServer(memberPath);

  await assertFails(getEntity('removedMember', getGroupPath(groupId)));
});

describe('the collection-group query', () => {
  describeAccess("by the owner's userId", ['owner'], (role) =>
    queryMemberships(role, where('userId', '==', USER_IDS.owner))
  );
  describeAccess('by groupId', [], (role) =>
    queryMemberships(role, where('groupId', '==', GROUP_ID))
  );
  describeAccess('without a filter', [], (role) => queryMemberships(role));

  it("returns the user's own memberships", async () => {
    const snapshot = await queryMemberships('nonMember', where('userId', '==', USER_IDS.nonMember));

    expect(snapshot.docs.map((member) => member.ref.path)).toEqual([
      getEntityPath(OTHER_GROUP_ID, 'members', USER_IDS.nonMember),
    ]);
  });
});
