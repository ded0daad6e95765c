import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { getUserCollectionPath, getUserPath } from '~/api/model/paths';
import { readStateSchema } from '~/api/model/readState';

import { describeAccess, describeReads } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import { seedEntity, setUpRulesEnvironment, USER_IDS } from './support/environment';
import { deleteEntity, mergeEntity } from './support/requests';
import { CLIENT_TIME, describeValidation, testSchemaConformance } from './support/validationSuites';

setUpRulesEnvironment();
beforeAll(() => seedEntity(getUserPath(USER_IDS.owner), { displayName: '김민수' }));

const readStates = new CollectionFixture(
  getUserCollectionPath(USER_IDS.owner, 'readStates'),
  () => ({ chatReadAt: CLIENT_TIME })
);

describeReads(readStates, ['owner']);
describeAccess('create', ['owner'], (role) => readStates.createEntity(role));
describeAccess('update', ['owner'], (role) =>
  readStates.updateEntity(role, { chatReadAt: new Date() })
);
describeAccess('delete', [], async (role) => deleteEntity(role, await readStates.seedEntity()));
testSchemaConformance(readStateSchema, () => readStates.createEntity('owner'));

describeValidation('create', (fields) => mergeEntity('owner', readStates.generatePath(), fields), {
  valid: [
    ['only chatReadAt', { chatReadAt: CLIENT_TIME }],
    ['only boardReadAt', { boardReadAt: CLIENT_TIME }],
    ['null in both fields', { chatReadAt: null, boardReadAt: null }],
  ],
  invalid: [
    ['a string as chatReadAt', { chatReadAt: '2027-01-13' }],
    ['a number as boardReadAt', { boardReadAt: 1 }],
    ['an unknown key', { chatReadAt: CLIENT_TIME, unknownKey: true }],
  ],
});

it('accepts a merge that adds the second field', async () => {
  const path = await readStates.seedEntity();

  await assertSucceeds(mergeEntity('owner', path, { boardReadAt: CLIENT_TIME }));
});

it('denies a create with a malformed id', async () => {
  const path = `${readStates.collectionPath}/malformed.id`;

  await assertFails(mergeEntity('owner', path, { chatReadAt: CLIENT_TIME }));
});

it('denies a create by a user without a profile', async () => {
  const path = `${getUserCollectionPath(USER_IDS.removedMember, 'readStates')}/group-1`;

  await assertFails(mergeEntity('removedMember', path, { chatReadAt: CLIENT_TIME }));
});
