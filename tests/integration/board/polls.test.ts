import { closePollCallable } from '~/api/model/poll';
import { createPollMutation, deletePollMutation, writeVote } from '~/api/service/polls';
import { invokeCallable } from '~/platform/backend';

import { adminFirestore } from '../../support/admin';
import { createPollFields } from '../../support/boardFixtures';
import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser } from '../../support/createTestUser';
import { describeCallableGuards } from '../../support/describeCallableGuards';
import { generateTestId } from '../../support/generateTestId';
import { waitUntil } from '../../support/waitUntil';

let admin;
let creator;
let groupId;
let poll;
let pollReference;

function submitVote({ userId, backend }, optionIndexes) {
  return writeVote(backend, groupId, { id: userId, pollId: poll.id, userId, optionIndexes });
}

function closePoll(pollId = poll.id) {
  return invokeCallable(admin.backend, closePollCallable, { groupId, pollId });
}

async function readClosesAtMs() {
  return (await pollReference.get()).get('closesAt').toMillis();
}

async function listVotes() {
  return (await pollReference.collection('votes').get()).docs.map((snapshot) => snapshot.data());
}

beforeAll(async () => {
  [admin, creator] = await Promise.all([createTestUser(), createTestUser()]);
  ({ groupId } = await createTestGroup({ admin, members: [creator] }));
});

beforeEach(async () => {
  poll = createPollFields({ id: generateTestId('poll'), groupId, createdBy: creator.userId });
  pollReference = adminFirestore.doc(`groups/${groupId}/polls/${poll.id}`);
  await createPollMutation.sendMutation(creator.backend, poll);
});

describe('closePoll', () => {
  describeCallableGuards(closePollCallable, {
    getRequest: () => ({ groupId, pollId: poll.id }),
    getUnauthorizedMember: () => creator,
  });

  it('makes the rules refuse a later vote', async () => {
    await closePoll();

    await expect(submitVote(creator, [0])).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('moves closesAt to the time of the call', async () => {
    await closePoll();

    expect(await readClosesAtMs()).toBeLessThanOrEqual(Date.now());
  });

  it('keeps closesAt when the call is repeated', async () => {
    await closePoll();
    const closesAtMs = await readClosesAtMs();

    await closePoll();

    expect(await readClosesAtMs()).toBe(closesAtMs);
  });

  it('rejects a missing poll', async () => {
    await expect(closePoll('missing')).rejects.toMatchObject({ code: 'not-found' });
  });
});

it('keeps one vote record for a user who changes their vote', async () => {
  await submitVote(admin, [0]);
  await submitVote(admin, [2]);

  expect(await listVotes()).toMatchObject([{ userId: admin.userId, optionIndexes: [2] }]);
});

it('removes the votes of a deleted poll', async () => {
  await submitVote(admin, [0]);

  await deletePollMutation.sendMutation(creator.backend, poll);

  expect(await waitUntil(async () => (await listVotes()).length === 0)).toBe(true);
});
