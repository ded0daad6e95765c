import { omit } from 'es-toolkit';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { getCollectionPath, getEntityPath, getVotesPath } from '~/api/model/paths';
import { type Poll, type PollKey, pollSchema, type Vote, voteSchema } from '~/api/model/poll';
import { defineMutation, type MutationDefinition } from '~/database/mutation';
import type { QueryDefinition } from '~/database/query';
import type { Backend } from '~/platform/backend';

import { createEntityOnce } from './createEntityOnce';

function getPollPath({ groupId, id }: Poll): string {
  return getEntityPath(groupId, 'polls', id);
}

export function getPollQuery({ groupId, pollId }: PollKey): QueryDefinition<Poll> {
  return { documentPath: getEntityPath(groupId, 'polls', pollId), schema: pollSchema };
}

/** Newest first. */
export function getPollsQuery(groupId: string): QueryDefinition<Poll> {
  return {
    collectionPath: getCollectionPath(groupId, 'polls'),
    orderBy: [['createdAt', 'desc']],
    schema: pollSchema,
  };
}

export function getVotesQuery({ groupId, pollId }: PollKey): QueryDefinition<Vote> {
  return { collectionPath: getVotesPath(groupId, pollId), schema: voteSchema };
}

/** Replaces the user's vote. It is not queued, because the poll can close in the meantime. */
export function writeVote({ firestore }: Backend, groupId: string, vote: Vote): Promise<void> {
  return setDoc(doc(firestore, getVotesPath(groupId, vote.pollId), vote.id), omit(vote, ['id']));
}

export const createPollMutation = defineMutation({
  name: 'createPoll',
  payloadSchema: pollSchema,
  getOrderingKey: getPollPath,
  getLocalChanges: (poll) => [{ kind: 'set', path: getPollPath(poll), entity: poll }],
  getUserText: ({ question, options }) => [question, ...options].join('\n'),
  sendMutation: (backend, poll) =>
    createEntityOnce(backend, getPollPath(poll), {
      ...omit(poll, ['id']),
      createdAt: serverTimestamp(),
    }),
});

export const deletePollMutation = defineMutation({
  name: 'deletePoll',
  payloadSchema: pollSchema,
  getOrderingKey: getPollPath,
  getLocalChanges: (poll) => [{ kind: 'delete', path: getPollPath(poll) }],
  getUserText: ({ question }) => question,
  sendMutation: ({ firestore }, poll) => deleteDoc(doc(firestore, getPollPath(poll))),
});

export const POLL_MUTATIONS: MutationDefinition[] = [createPollMutation, deletePollMutation];
