import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { arrayRemove, arrayUnion, type DocumentData } from 'firebase/firestore';

import { LIMITS } from '~/api/model/limits';
import { getCollectionPath, getEntityPath } from '~/api/model/paths';
import { studyProgressSchema } from '~/api/model/study';

import { describeAccess, describeReads } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import {
  deleteEntityAsServer,
  GROUP_ID,
  MEMBER_ROLES,
  type Role,
  seedEntity,
  seedGroup,
  seedMember,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import { deleteEntity, mergeEntity } from './support/requests';
import {
  describeValidation,
  getInvalidKeyCases,
  getValueCases,
  testSchemaConformance,
} from './support/validationSuites';

setUpRulesEnvironment();

function buildProgress(userId: string) {
  return { userId, completedUnitIds: arrayUnion('unit-1') };
}

function generateUnitIds(unitCount: number) {
  return Array.from({ length: unitCount }, () => randomUUID());
}

function seedProgress(completedUnitIds: string[]) {
  const userId = USER_IDS.owner;
  return seedEntity(getEntityPath(GROUP_ID, 'studyProgress', userId), { userId, completedUnitIds });
}

async function createProgress(role: Role, userId: string, overrides: DocumentData = {}) {
  const path = getEntityPath(GROUP_ID, 'studyProgress', userId);
  await deleteEntityAsServer(path);
  await mergeEntity(role, path, { ...buildProgress(userId), ...overrides });
  return path;
}

describeReads(
  new CollectionFixture(getCollectionPath(GROUP_ID, 'studyProgress'), buildProgress),
  MEMBER_ROLES
);

describeAccess("create of the user's own progress", MEMBER_ROLES, (role) =>
  createProgress(role, USER_IDS[role])
);

describeAccess("create of the owner's progress", ['owner'], (role) =>
  createProgress(role, USER_IDS.owner)
);

describeAccess('update', ['owner'], async (role) =>
  mergeEntity(role, await seedProgress([]), buildProgress(USER_IDS.owner))
);

describeAccess('delete', [], async (role) => deleteEntity(role, await seedProgress([])));

testSchemaConformance(studyProgressSchema, () => createProgress('owner', USER_IDS.owner));

describeValidation('create', (fields) => createProgress('owner', USER_IDS.owner, fields), {
  valid: [
    ['arrayRemove as the first write', { completedUnitIds: arrayRemove('unit-1') }],
    ['a unit id of digits', { completedUnitIds: ['1'] }],
    [
      `${LIMITS.studyUnitCount} unit ids`,
      { completedUnitIds: generateUnitIds(LIMITS.studyUnitCount) },
    ],
  ],
  invalid: [
    ...getInvalidKeyCases(buildProgress(USER_IDS.owner)),
    ...getValueCases('completedUnitIds', ['unit-1', [''], ['a/b'], ['a,b'], [1], [true], [null]]),
    ['a unit id of 129 characters', { completedUnitIds: ['a'.repeat(129)] }],
    ['another member as userId', { userId: USER_IDS.otherMember }],
  ],
});

it('accepts arrayRemove of the last completed unit', async () => {
  const path = await seedProgress(['unit-1']);

  await assertSucceeds(mergeEntity('owner', path, { completedUnitIds: arrayRemove('unit-1') }));
});

it(`rejects arrayUnion beyond ${LIMITS.studyUnitCount} unit ids`, async () => {
  const path = await seedProgress(generateUnitIds(LIMITS.studyUnitCount));

  await assertFails(mergeEntity('owner', path, { completedUnitIds: arrayUnion('unit-1') }));
});

it('denies a create outside a study group', async () => {
  const groupId = randomUUID();
  await seedGroup(groupId, 'club');
  await seedMember(groupId, USER_IDS.owner, 'admin');
  const path = getEntityPath(groupId, 'studyProgress', USER_IDS.owner);

  await assertFails(mergeEntity('owner', path, buildProgress(USER_IDS.owner)));
});
