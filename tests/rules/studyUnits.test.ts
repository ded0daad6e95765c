import { randomUUID } from 'node:crypto';

import { assertFails } from '@firebase/rules-unit-testing';

import { groupTypeSchema } from '~/api/model/group';
import { LIMITS } from '~/api/model/limits';
import { getCollectionPath } from '~/api/model/paths';
import { studyUnitSchema } from '~/api/model/study';

import { describeOwnedCollection } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import {
  GROUP_ID,
  OTHER_GROUP_ID,
  seedGroup,
  seedMember,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import {
  describeValidation,
  type FieldCase,
  getInvalidKeyCases,
  getInvalidKeyUpdateCases,
  getInvalidTextCases,
  getMaxLengthCases,
  getValueCases,
  testSchemaConformance,
} from './support/validationSuites';

setUpRulesEnvironment();

function createUnitsFixture(groupId: string) {
  return new CollectionFixture(getCollectionPath(groupId, 'studyUnits'), (userId) => ({
    groupId,
    title: '1장 자료 구조',
    order: 0,
    createdBy: userId,
  }));
}

const units = createUnitsFixture(GROUP_ID);

const MAX_ORDER = 10 ** 15;

const VALID_CASES = getMaxLengthCases('title', LIMITS.titleLength);

const INVALID_CASES: FieldCase[] = [
  ...getInvalidTextCases('title', LIMITS.titleLength),
  ['an empty title', { title: '' }],
  ["another group's groupId", { groupId: OTHER_GROUP_ID }],
  ['another member as createdBy', { createdBy: USER_IDS.otherMember }],
];

describeOwnedCollection(units, { title: '2장 정렬' });
testSchemaConformance(studyUnitSchema, () => units.createEntity('owner'));

describeValidation('create', (fields) => units.createEntity('owner', fields), {
  valid: [...VALID_CASES, ...getValueCases('order', [-MAX_ORDER, MAX_ORDER])],
  invalid: [
    ...INVALID_CASES,
    ...getInvalidKeyCases(units.buildData(USER_IDS.owner)),
    ...getValueCases('order', [1.5, '1', -MAX_ORDER - 1, MAX_ORDER + 1]),
  ],
});

describeValidation('update', (fields) => units.updateEntity('owner', fields), {
  valid: VALID_CASES,
  invalid: [
    ...INVALID_CASES,
    ...getInvalidKeyUpdateCases(['title']),
    ['the server-only change of order', { order: 1 }],
  ],
});

it.each(groupTypeSchema.exclude(['study']).options)(
  'denies a create in a %s group',
  async (type) => {
    const groupId = randomUUID();
    await seedGroup(groupId, type);
    await seedMember(groupId, USER_IDS.owner, 'admin');

    await assertFails(createUnitsFixture(groupId).createEntity('owner'));
  }
);
