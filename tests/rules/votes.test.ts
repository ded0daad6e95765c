import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { subMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import type { DocumentData } from 'firebase/firestore';

import { LIMITS } from '~/api/model/limits';
import { getEntityPath, getVotesPath } from '~/api/model/paths';
import { voteSchema } from '~/api/model/poll';

import { describeAccess, describeReads } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import {
  GROUP_ID,
  MEMBER_ROLES,
  type Role,
  seedEntity,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import { buildOptions, polls } from './support/polls';
import { deleteEntity, setEntity, updateEntity } from './support/requests';
import {
  describeValidation,
  getInvalidKeyCases,
  getValueCases,
  testSchemaConformance,
} from './support/validationSuites';

setUpRulesEnvironment();

function buildVote(pollId: string, userId: string) {
  return { pollId, userId, optionIndexes: [0] };
}

function getVotePath(pollId: string, userId: string) {
  return `${getVotesPath(GROUP_ID, pollId)}/${userId}`;
}

/** Seeds an open single-choice poll with 3 options, and returns its id. */
async function seedPoll(overrides: DocumentData = {}) {
  const pollId = randomUUID();
  const poll = { ...polls.buildData(USER_IDS.otherMember), ...overrides };
  await seedEntity(getEntityPath(GROUP_ID, 'polls', pollId), poll);
  return pollId;
}

function seedVote(pollId: string) {
  return seedEntity(getVotePath(pollId, USER_IDS.owner), buildVote(pollId, USER_IDS.owner));
}

function submitVote(role: Role, pollId: string, overrides: DocumentData = {}) {
  const vote = { ...buildVote(pollId, USER_IDS[role]), ...overrides };
  return setEntity(role, getVotePath(pollId, USER_IDS[role]), vote);
}

describeReads(
  new CollectionFixture(getVotesPath(GROUP_ID, 'poll-1'), (userId) => buildVote('poll-1', userId)),
  MEMBER_ROLES
);

describeAccess("create of the user's own vote", MEMBER_ROLES, async (role) =>
  submitVote(role, await seedPoll())
);

describeAccess("create of the owner's vote", ['owner'], async (role) => {
  const pollId = await seedPoll();
  await setEntity(role, getVotePath(pollId, USER_IDS.owner), buildVote(pollId, USER_IDS.owner));
});

describeAccess('update', ['owner'], async (role) =>
  updateEntity(role, await seedVote(await seedPoll()), { optionIndexes: [1] })
);

describeAccess('delete', [], async (role) => deleteEntity(role, await seedVote(await seedPoll())));

testSchemaConformance(voteSchema, async () => submitVote('owner', await seedPoll()));

describeValidation(
  'single-choice',
  async (fields) => submitVote('owner', await seedPoll(), fields),
  {
    valid: getValueCases('optionIndexes', [[0], [2]]),
    invalid: [
      ...getInvalidKeyCases(buildVote('poll-1', USER_IDS.owner)),
      ...getValueCases('optionIndexes', [[], [0, 1], [3], [-1], [0.5], ['0'], [null], 0]),
      ["another poll's pollId", { pollId: 'poll-1' }],
      ['another member as userId', { userId: USER_IDS.otherMember }],
      ['the server-only userId=null', { userId: null }],
    ],
  }
);

describeValidation(
  'multiple-choice',
  async (fields) => submitVote('owner', await seedPoll({ multi: true }), fields),
  {
    valid: getValueCases('optionIndexes', [[1], [2, 0], [0, 1, 2]]),
    invalid: [
      ...getValueCases('optionIndexes', [[], [1, 1], [0, 3]]),
      // The SDK encodes -0 as a double.
      ['one index as both an integer and a double', { optionIndexes: [0, -0] }],
    ],
  }
);

it(`accepts a vote for all ${LIMITS.pollOptionCount} options`, async () => {
  const pollId = await seedPoll({ multi: true, options: buildOptions(LIMITS.pollOptionCount) });

  await assertSucceeds(
    submitVote('owner', pollId, { optionIndexes: range(LIMITS.pollOptionCount) })
  );
});

it('rejects a vote in a missing poll', () => assertFails(submitVote('owner', 'missing-poll')));

describe.each([
  ['after closesAt', { closesAt: subMinutes(new Date(), 1) }],
  ['after the server has closed the poll', { closed: true }],
])('%s', (_description, pollOverrides) => {
  it('rejects a new vote', async () => {
    const pollId = await seedPoll(pollOverrides);

    await assertFails(submitVote('owner', pollId));
  });

  it('rejects a changed vote', async () => {
    const pollId = await seedPoll(pollOverrides);
    await seedVote(pollId);

    await assertFails(submitVote('owner', pollId, { optionIndexes: [1] }));
  });
});
