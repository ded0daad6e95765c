import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import { typingStatusSchema } from '~/api/model/chat';
import { getCollectionPath, getEntityPath } from '~/api/model/paths';

import { describeAccess, describeReads } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import {
  deleteEntityAsServer,
  GROUP_ID,
  MEMBER_ROLES,
  type Role,
  seedEntity,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import { deleteEntity, setEntity } from './support/requests';
import {
  CLIENT_TIME,
  type FieldCase,
  getInvalidKeyCases,
  testSchemaConformance,
} from './support/validationSuites';

setUpRulesEnvironment();

const STATUS = { updatedAt: serverTimestamp() };

function getStatusPath(role: Role) {
  return getEntityPath(GROUP_ID, 'typing', USER_IDS[role]);
}

function seedStatus(role: Role) {
  return seedEntity(getStatusPath(role), STATUS);
}

async function createStatus(role: Role, path: string) {
  await deleteEntityAsServer(path);
  return setEntity(role, path, STATUS);
}

describeReads(
  new CollectionFixture(getCollectionPath(GROUP_ID, 'typing'), () => STATUS),
  MEMBER_ROLES
);

describeAccess("create of the user's own status", MEMBER_ROLES, (role) =>
  createStatus(role, getStatusPath(role))
);

describeAccess("create of the owner's status", ['owner'], (role) =>
  createStatus(role, getStatusPath('owner'))
);

describeAccess('update', ['owner'], async (role) =>
  setEntity(role, await seedStatus('owner'), STATUS)
);

describeAccess('delete', ['owner'], async (role) => deleteEntity(role, await seedStatus('owner')));

testSchemaConformance(typingStatusSchema, () => createStatus('owner', getStatusPath('owner')));

it('allows the delete of a missing status', async () => {
  await deleteEntityAsServer(getStatusPath('owner'));

  await assertSucceeds(deleteEntity('owner', getStatusPath('owner')));
});

it('denies a delete by an owner who was removed from the group', async () => {
  const path = await seedStatus('removedMember');

  await assertFails(deleteEntity('removedMember', path));
});

it.each<FieldCase>([
  ...getInvalidKeyCases(STATUS),
  ['a client time as updatedAt', { updatedAt: CLIENT_TIME }],
])('rejects %s', (_description, fields) =>
  assertFails(setEntity('owner', getStatusPath('owner'), { ...STATUS, ...fields }))
);
