import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Poll } from '~/api/model/poll';
import { triggerHaptic } from '~/components/ui/haptics';
import { useToast } from '~/components/ui/useToast';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useVoting } from '~/hooks/usePolls';
import { useIsOnline } from '~/hooks/useRuntime';
import { getNextSelection, tallyVotes } from '~/lib/board/polls';
import { toAppError } from '~/platform/toAppError';

import { PollOptionRow } from './PollOptionRow';
import { PollOutcome } from './PollOutcome';
import { VotingStatus } from './VotingStatus';

interface PollOptionsProps {
  poll: Poll;
  isClosed: boolean;
  /** `true` until the server has the poll. */
  isPending: boolean;
}

/** The live results, in which a press on an option votes. */
export function PollOptions({ poll, isClosed, isPending }: PollOptionsProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const voting = useVoting(poll);
  const { votes, selectedIndexes } = voting;
  const results = tallyVotes(poll.options, votes ?? []);
  const hasVotes = votes !== undefined;
  const canVote = hasVotes && isOnline && !isClosed && !isPending;

  function showVoteError(error: unknown): void {
    const isRefused = toAppError(error).code === 'permission-denied';
    const message = isRefused ? t('board.poll.voteRefused') : getErrorMessage(error);
    showToast({ message, tone: 'error' });
  }

  function selectOption(optionIndex: number): void {
    const nextIndexes = getNextSelection(poll, selectedIndexes, optionIndex);
    if (nextIndexes.length === 0) {
      showToast({ message: t('board.poll.keepOneOption') });
    } else if (!isEqual(nextIndexes, selectedIndexes)) {
      triggerHaptic('selection');
      voting.submitVote(nextIndexes).catch(showVoteError);
    }
  }

  return (
    <View className="gap-3">
      <View role={poll.multi ? 'group' : 'radiogroup'} aria-label={poll.question} className="gap-2">
        {results.map((result, index) => (
          <PollOptionRow
            key={index}
            role={poll.multi ? 'checkbox' : 'radio'}
            result={result}
            hasCounts={hasVotes}
            isSelected={selectedIndexes.includes(index)}
            isClosed={isClosed}
            disabled={!canVote}
            onPress={() => selectOption(index)}
          />
        ))}
      </View>
      <View className="gap-1">
        {isClosed && hasVotes && <PollOutcome results={results} />}
        <VotingStatus
          groupId={poll.groupId}
          voting={voting}
          isClosed={isClosed}
          isPollPending={isPending}
        />
      </View>
    </View>
  );
}
