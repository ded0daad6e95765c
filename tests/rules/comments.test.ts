import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import { LIMITS } from '~/api/model/limits';
import { getCommentsPath, getEntityPath } from '~/api/model/paths';
import { commentSchema } from '~/api/model/post';

import { describeOwnedCollection } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import { GROUP_ID, seedEntity, setUpRulesEnvironment, USER_IDS } from './support/environment';
import { deleteEntity } from './support/requests';
import {
  CLIENT_TIME,
  describeValidation,
  type FieldCase,
  getInvalidKeyCases,
  getInvalidKeyUpdateCases,
  getInvalidTextCases,
  getMaxLengthCases,
  testSchemaConformance,
} from './support/validationSuites';

setUpRulesEnvironment();

function createCommentsFixture(postId: string) {
  return new CollectionFixture(getCommentsPath(GROUP_ID, postId), (userId) => ({
    postId,
    authorId: userId,
    body: '좋아요.',
    createdAt: serverTimestamp(),
  }));
}

const POST_ID = 'post-1';
const comments = createCommentsFixture(POST_ID);

const EDIT = { body: '참석합니다.', editedAt: serverTimestamp() };

const VALID_CASES = getMaxLengthCases('body', LIMITS.commentLength);

const INVALID_CASES: FieldCase[] = [
  ...getInvalidTextCases('body', LIMITS.commentLength),
  ['an empty body', { body: '' }],
  ["another post's postId", { postId: 'post-2' }],
  ['another member as authorId', { authorId: USER_IDS.otherMember }],
  ['a client time as createdAt', { createdAt: CLIENT_TIME }],
  ['a client time as editedAt', { editedAt: CLIENT_TIME }],
];

// otherMember is the post's author, which grants no write access to its comments.
beforeAll(() =>
  seedEntity(getEntityPath(GROUP_ID, 'posts', POST_ID), { authorId: USER_IDS.otherMember })
);

describeOwnedCollection(comments, EDIT);
testSchemaConformance(commentSchema, () => comments.createEntity('owner'));

describeValidation('create', (fields) => comments.createEntity('owner', fields), {
  valid: [...VALID_CASES, ['editedAt=null', { editedAt: null }]],
  invalid: [...INVALID_CASES, ...getInvalidKeyCases(comments.buildData(USER_IDS.owner))],
});

describeValidation('update', (fields) => comments.updateEntity('owner', { ...EDIT, ...fields }), {
  valid: VALID_CASES,
  invalid: [...INVALID_CASES, ...getInvalidKeyUpdateCases(['body', 'editedAt'])],
});

describe('under a missing post', () => {
  const orphanedComments = createCommentsFixture('missing-post');

  it('denies a create', () => assertFails(orphanedComments.createEntity('owner')));

  it('allows the delete of a missing comment', () =>
    assertSucceeds(deleteEntity('owner', orphanedComments.generatePath())));
});
