import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryErrorNotice } from '~/components/shared/QueryErrorNotice';
import { AppText } from '~/components/ui/AppText';
import { useMembers } from '~/hooks/useGroups';
import type { Voting } from '~/hooks/usePolls';
import { useIsOnline } from '~/hooks/useRuntime';
import { countEligibleVoters } from '~/lib/board/polls';

interface VotingStatusProps {
  groupId: string;
  voting: Voting;
  isClosed: boolean;
  isPollPending: boolean;
}

/** The turnout, followed by what the user can do or why they cannot vote. */
export function VotingStatus({
  groupId,
  voting,
  isClosed,
  isPollPending,
}: VotingStatusProps): ReactElement {
  const { votes, error, isSending, selectedIndexes } = voting;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: members = [] } = useMembers(groupId);

  function getHint(): string {
    if (isSending) {
      return t('board.poll.hints.sending');
    }
    if (!isOnline) {
      return t('board.poll.hints.offline');
    }
    return t(
      selectedIndexes.length > 0 ? 'board.poll.hints.canChange' : 'board.poll.hints.canVote'
    );
  }

  function getStatusText(): string {
    if (isPollPending) {
      return t('board.poll.unsent');
    }
    if (!votes) {
      return t(isOnline ? 'board.poll.loadingVotes' : 'board.poll.votesNeedNetwork');
    }
    const memberIds = members.map(({ userId }) => userId);
    const turnout = t('board.poll.turnout', {
      voterCount: votes.length,
      eligibleCount: countEligibleVoters(memberIds, votes),
    });
    return compact([turnout, !isClosed && getHint()]).join(' · ');
  }

  if (error) {
    return <QueryErrorNotice error={error} />;
  }
  return (
    <AppText variant="caption" color="muted">
      {getStatusText()}
    </AppText>
  );
}
