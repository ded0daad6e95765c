import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addDoc, collection, serverTimestamp } from 'firebase/firestore';

import { chatMessageSchema } from '~/api/model/chat';
import { createTextSchema } from '~/api/model/fields';
import { LIMITS } from '~/api/model/limits';
import { getCollectionPath } from '~/api/model/paths';

import { describeAccess, describeMemberCreates, describeReads } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import {
  getClientFirestore,
  GROUP_ID,
  MEMBER_ROLES,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import { deleteEntity } from './support/requests';
import {
  CLIENT_TIME,
  describeValidation,
  getInvalidKeyCases,
  getInvalidTextCases,
  testSchemaConformance,
} from './support/validationSuites';

setUpRulesEnvironment();

const messages = new CollectionFixture(getCollectionPath(GROUP_ID, 'messages'), (userId) => ({
  senderId: userId,
  text: '곧 도착해요.',
  sentAt: serverTimestamp(),
}));

describeReads(messages, MEMBER_ROLES);
describeMemberCreates(messages);
describeAccess('update', [], (role) => messages.updateEntity(role, { sentAt: serverTimestamp() }));
describeAccess('delete', [], async (role) => deleteEntity(role, await messages.seedEntity()));
testSchemaConformance(chatMessageSchema, () => messages.createEntity('owner'));

it('accepts the id that addDoc generates', async () => {
  const reference = collection(getClientFirestore('owner'), messages.collectionPath);

  await assertSucceeds(addDoc(reference, messages.buildData(USER_IDS.owner)));
});

describeValidation('create', (fields) => messages.createEntity('owner', fields), {
  valid: [
    ['text of 1 character', { text: '네' }],
    ['text with line breaks', { text: '첫째 줄\n둘째 줄' }],
  ],
  invalid: [
    ...getInvalidKeyCases(messages.buildData(USER_IDS.owner)),
    ...getInvalidTextCases('text', LIMITS.messageLength),
    ['empty text', { text: '' }],
    ['a client time as sentAt', { sentAt: CLIENT_TIME }],
    ['the server-only senderId=null', { senderId: null }],
  ],
});

describe.each([
  ['ASCII', 'a'],
  ['Hangul syllables', '가'],
  ['decomposed Hangul', '가'.normalize('NFD')],
  ['emoji', '😀'],
  ['emoji with a skin tone modifier', '👍🏽'],
])('the length of %s', (_description, sequence) => {
  const textSchema = createTextSchema(LIMITS.messageLength);
  const longestText = sequence.repeat(LIMITS.messageLength / Array.from(sequence).length);

  it('is accepted at the limit, as by the zod schema', async () => {
    expect(textSchema.safeParse(longestText).success).toBe(true);
    await assertSucceeds(messages.createEntity('owner', { text: longestText }));
  });

  it('is rejected 1 code point above the limit, as by the zod schema', async () => {
    const text = `${longestText}a`;

    expect(textSchema.safeParse(text).success).toBe(false);
    await assertFails(messages.createEntity('owner', { text }));
  });
});
