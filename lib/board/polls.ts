import { addDays, startOfDay } from 'date-fns';
import { xor } from 'es-toolkit';

import type { Poll, Vote } from '~/api/model/poll';

import { getDefaultDeadline } from '../tasks/defaultTimes';

export interface OptionResult {
  label: string;
  /** `null` stands for a deleted account. */
  voterIds: (string | null)[];
  /** The rounded share of voters, so the options of a multiple-choice poll can exceed 100 in sum. */
  percentage: number;
  /** Whether the option has votes and no other has more. */
  isLeading: boolean;
}

export function tallyVotes(options: string[], votes: Vote[]): OptionResult[] {
  const tallies = options.map((label, index) => ({
    label,
    voterIds: votes
      .filter(({ optionIndexes }) => optionIndexes.includes(index))
      .map(({ userId }) => userId),
  }));
  const maxVoteCount = Math.max(...tallies.map(({ voterIds }) => voterIds.length));
  return tallies.map(({ label, voterIds }) => ({
    label,
    voterIds,
    percentage: votes.length === 0 ? 0 : Math.round((100 * voterIds.length) / votes.length),
    isLeading: maxVoteCount > 0 && voterIds.length === maxVoteCount,
  }));
}

/** Counts the current members, and the former members who voted. */
export function countEligibleVoters(memberIds: string[], votes: Vote[]): number {
  const formerMemberVotes = votes.filter(({ userId }) => !userId || !memberIds.includes(userId));
  return memberIds.length + formerMemberVotes.length;
}

/** Returns the selection after a press on the option at `optionIndex`. */
export function getNextSelection(
  { multi }: Pick<Poll, 'multi'>,
  selectedIndexes: number[],
  optionIndex: number
): number[] {
  return multi ? xor(selectedIndexes, [optionIndex]) : [optionIndex];
}

/** Returns 18:00 tomorrow. */
export function getDefaultClosingTime(now: Date): Date {
  return getDefaultDeadline(addDays(startOfDay(now), 1));
}
