import { Timestamp } from 'firebase-admin/firestore';

import { getCollectionPath, getUserCollectionPath } from '~/api/model/paths';
import { readStateSchema } from '~/api/model/readState';
import { addMessage } from '~/api/service/chat';
import { countEntitiesAfter, markReadMutation, MESSAGE_FEED } from '~/api/service/readStates';
import { reconnectFirestore } from '~/platform/backend';

import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';

const EARLIER_TIME = new Date('2027-01-07T10:00:00Z');
const LATER_TIME = new Date('2027-01-07T11:00:00Z');

let user;
let groupId;
let messages;

beforeAll(async () => {
  user = await createTestUser();
});

beforeEach(async () => {
  ({ groupId } = await createTestGroup({ admin: user }));
  messages = adminFirestore.collection(getCollectionPath(groupId, 'messages'));
});

function markRead(field, readAt) {
  const payload = { userId: user.userId, groupId, field, readAt, hasReadState: false };
  return markReadMutation.sendMutation(user.backend, payload, 'mutation');
}

async function getReadState() {
  const readStates = adminFirestore.collection(getUserCollectionPath(user.userId, 'readStates'));
  const snapshot = await readStates.doc(groupId).get();
  return readStateSchema.parse({ ...snapshot.data(), id: groupId });
}

it('keeps the later read time when an earlier one arrives afterwards', async () => {
  await markRead('chatReadAt', LATER_TIME);
  await markRead('chatReadAt', EARLIER_TIME);

  expect((await getReadState()).chatReadAt).toEqual(LATER_TIME);
});

it('keeps chatReadAt when boardReadAt is written', async () => {
  await markRead('chatReadAt', LATER_TIME);
  await markRead('boardReadAt', EARLIER_TIME);

  expect(await getReadState()).toMatchObject({ chatReadAt: LATER_TIME, boardReadAt: EARLIER_TIME });
});

it('does not count the last read message, whose sentAt has microseconds', async () => {
  const fields = { senderId: user.userId, text: 'Hello' };
  await messages.add({ ...fields, sentAt: new Timestamp(1, 5_999_000) });
  await messages.add({ ...fields, sentAt: new Timestamp(1, 6_000_000) });

  expect(await countEntitiesAfter(user.backend, MESSAGE_FEED, groupId, new Date(1_005))).toBe(1);
});

it('stores a message once when Firestore reconnects during the write', async () => {
  const settlement = addMessage(user.backend, { groupId, userId: user.userId }, '안녕하세요');
  await reconnectFirestore(user.backend);
  await settlement;

  expect((await messages.get()).docs.map((message) => message.get('text'))).toEqual(['안녕하세요']);
});
