import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import { LIMITS } from '~/api/model/limits';
import { getCollectionPath } from '~/api/model/paths';
import { postKindSchema, postSchema } from '~/api/model/post';

import { describeOwnedCollection } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import { GROUP_ID, OTHER_GROUP_ID, setUpRulesEnvironment, USER_IDS } from './support/environment';
import { updateEntity } from './support/requests';
import {
  CLIENT_TIME,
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

const posts = new CollectionFixture(getCollectionPath(GROUP_ID, 'posts'), (userId) => ({
  groupId: GROUP_ID,
  authorId: userId,
  kind: 'notice',
  title: '장소 안내',
  body: '3층 회의실에서 만나요.',
  pinned: false,
  createdAt: serverTimestamp(),
}));

const EDIT = { title: '장소 변경', editedAt: serverTimestamp() };

const VALID_CASES: FieldCase[] = [
  ...getValueCases('kind', postKindSchema.options),
  ...getMaxLengthCases('title', LIMITS.titleLength),
  ...getMaxLengthCases('body', LIMITS.postBodyLength),
  ['an empty body', { body: '' }],
];

const INVALID_CASES: FieldCase[] = [
  ...getInvalidTextCases('title', LIMITS.titleLength),
  ...getInvalidTextCases('body', LIMITS.postBodyLength),
  ['an empty title', { title: '' }],
  ['an unknown kind', { kind: 'poll' }],
  ["another group's groupId", { groupId: OTHER_GROUP_ID }],
  ['another member as authorId', { authorId: USER_IDS.otherMember }],
  ['a client time as createdAt', { createdAt: CLIENT_TIME }],
  ['a client time as editedAt', { editedAt: CLIENT_TIME }],
  ['the server-only pinned=true', { pinned: true }],
  ['the server-only commentCount', { commentCount: 0 }],
];

describeOwnedCollection(posts, EDIT);
testSchemaConformance(postSchema, () => posts.createEntity('owner'));

describeValidation('create', (fields) => posts.createEntity('owner', fields), {
  valid: [...VALID_CASES, ['editedAt=null', { editedAt: null }]],
  invalid: [...INVALID_CASES, ...getInvalidKeyCases(posts.buildData(USER_IDS.owner))],
});

describeValidation('update', (fields) => posts.updateEntity('owner', { ...EDIT, ...fields }), {
  valid: VALID_CASES,
  invalid: [...INVALID_CASES, ...getInvalidKeyUpdateCases(['kind', 'title', 'body', 'editedAt'])],
});

it('denies an admin who pins their own post', async () => {
  const path = await posts.seedEntity({ authorId: USER_IDS.admin });

  await assertFails(updateEntity('admin', path, { ...EDIT, pinned: true }));
});

it('denies an author who unpins their post', async () => {
  const path = await posts.seedEntity({ pinned: true });

  await assertFails(updateEntity('owner', path, { ...EDIT, pinned: false }));
});

it('allows an edit after the server has written pinned and commentCount', async () => {
  const path = await posts.seedEntity({ pinned: true, commentCount: 2 });

  await assertSucceeds(updateEntity('owner', path, EDIT));
});
