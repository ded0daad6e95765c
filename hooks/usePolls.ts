import { useEffect, useState } from 'react';

import type { Poll, PollInput, PollKey, Vote } from '~/api/model/poll';
import {
  createPollMutation,
  deletePollMutation,
  getPollQuery,
  getVotesQuery,
  writeVote,
} from '~/api/service/polls';

import { useNow } from './useNow';
import { type QueryResult, useEntity, useQuery } from './useQuery';
import { useSession } from './useSession';

/** A longer `setTimeout` delay overflows and fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface PollMutations {
  createPoll: (key: PollKey, input: PollInput) => Promise<void>;
  deletePoll: (poll: Poll) => Promise<void>;
}

export interface Voting extends Pick<QueryResult<Vote[]>, 'error'> {
  /** Includes the user's vote while it is being sent. */
  votes: Vote[] | undefined;
  selectedIndexes: number[];
  isSending: boolean;
  submitVote: (optionIndexes: number[]) => Promise<void>;
}

export function usePoll(key: PollKey): QueryResult<Poll | null> {
  return useEntity(getPollQuery(key));
}

export function useVotes({ groupId, id }: Poll): QueryResult<Vote[]> {
  return useQuery(getVotesQuery({ groupId, pollId: id }));
}

export function useVoting(poll: Poll): Voting {
  const { backend, userId } = useSession();
  const { data: storedVotes, error } = useVotes(poll);
  const [pendingVote, setPendingVote] = useState<Vote | null>(null);
  const votes =
    storedVotes && pendingVote
      ? [...storedVotes.filter(({ id }) => id !== userId), pendingVote]
      : storedVotes;

  return {
    votes,
    error,
    selectedIndexes: votes?.find(({ id }) => id === userId)?.optionIndexes ?? [],
    isSending: pendingVote !== null,
    async submitVote(optionIndexes) {
      const vote = { id: userId, pollId: poll.id, userId, optionIndexes };
      setPendingVote(vote);
      try {
        await writeVote(backend, poll.groupId, vote);
      } finally {
        setPendingVote((latestVote) => (latestVote === vote ? null : latestVote));
      }
    },
  };
}

/** Renders again at `closesAt`, which passes without a write to the poll. */
export function useIsPollClosed({ closed, closesAt }: Poll): boolean {
  const nowMs = useNow().getTime();
  const [lastTimeoutAtMs, setLastTimeoutAtMs] = useState(0);
  const closesAtMs = closesAt.getTime();
  const isClosed = closed || closesAtMs <= Math.max(nowMs, lastTimeoutAtMs);

  // `nowMs` restarts the timer, because timers do not advance while the app is suspended.
  useEffect(() => {
    const delayMs = closesAtMs - Date.now();
    if (isClosed || delayMs > MAX_TIMEOUT_MS) {
      return undefined;
    }
    const timer = setTimeout(() => setLastTimeoutAtMs(closesAtMs), delayMs);
    return () => clearTimeout(timer);
  }, [closesAtMs, isClosed, nowMs]);

  return isClosed;
}

export function usePollMutations(): PollMutations {
  const { outbox, userId } = useSession();
  return {
    createPoll: ({ groupId, pollId }, input) =>
      outbox.enqueueMutation(createPollMutation, {
        ...input,
        id: pollId,
        groupId,
        closed: false,
        createdBy: userId,
        createdAt: new Date(),
      }),
    deletePoll: (poll) => outbox.enqueueMutation(deletePollMutation, poll),
  };
}
