import { assertSucceeds } from '@firebase/rules-unit-testing';
import type { DocumentData } from 'firebase/firestore';

import { interfaceLanguageSchema } from '~/api/model/language';
import { LIMITS } from '~/api/model/limits';
import { getUserPath } from '~/api/model/paths';
import { notificationPreferencesSchema } from '~/api/model/user';

import { describeAccess } from './support/accessSuites';
import {
  deleteEntityAsServer,
  seedEntity,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import { deleteEntity, getEntity, listEntities, setEntity, updateEntity } from './support/requests';
import {
  CLIENT_TIME,
  describeValidation,
  getInvalidKeyUpdateCases,
  getInvalidTextCases,
  getMaxLengthCases,
  getValueCases,
} from './support/validationSuites';

setUpRulesEnvironment();

const PROFILE_PATH = getUserPath(USER_IDS.owner);
const PROFILE = {
  displayName: '김민수',
  language: 'ko',
  notificationPreferences: notificationPreferencesSchema.parse({}),
  createdAt: CLIENT_TIME,
};

function seedProfile(overrides: DocumentData = {}) {
  return seedEntity(PROFILE_PATH, { ...PROFILE, ...overrides });
}

describeAccess('get', ['owner'], async (role) => getEntity(role, await seedProfile()));
describeAccess('list', [], (role) => listEntities(role, 'users'));

describeAccess('create', [], async (role) => {
  await deleteEntityAsServer(PROFILE_PATH);
  await setEntity(role, PROFILE_PATH, PROFILE);
});

describeAccess('update', ['owner'], async (role) =>
  updateEntity(role, await seedProfile(), { displayName: '박서연' })
);

describeAccess('delete', [], async (role) => deleteEntity(role, await seedProfile()));

describeValidation('update', async (fields) => updateEntity('owner', await seedProfile(), fields), {
  valid: [
    ...getMaxLengthCases('displayName', LIMITS.displayNameLength),
    ...getValueCases('language', interfaceLanguageSchema.options),
    ...Object.keys(notificationPreferencesSchema.shape).flatMap((key) =>
      getValueCases(`notificationPreferences.${key}`, [false])
    ),
  ],
  invalid: [
    ...getInvalidKeyUpdateCases(Object.keys(PROFILE)),
    ...getInvalidTextCases('displayName', LIMITS.displayNameLength),
    ...getValueCases('displayName', ['', null]),
    ...getValueCases('language', ['ja', null]),
    ...getValueCases('notificationPreferences', [null, { chat: 'false' }, { unknownKey: true }]),
    ['the server-only createdAt', { createdAt: new Date() }],
  ],
});

describe('a profile without a displayName', () => {
  beforeEach(() => seedProfile({ displayName: null }));

  it('accepts the first displayName', () =>
    assertSucceeds(updateEntity('owner', PROFILE_PATH, { displayName: '박서연' })));

  it('accepts a change of language', () =>
    assertSucceeds(updateEntity('owner', PROFILE_PATH, { language: 'en' })));
});
